import type { Test } from 'supertest';
import type { ServiceRequestResponse } from '../../src/requests/requests.dto.js';
import { createVisitor, type TestUser } from './users.js';

interface RequestOptions {
  visitor?: TestUser;
  fields?: Record<string, string>;
  photo?: Buffer;
}

/** Sends the multipart form that the app sends. */
export function sendRequest(visitor: TestUser, { fields, photo }: RequestOptions = {}): Test {
  const request = visitor.api
    .post('/requests')
    .field({ category: 'spill', description: 'A drink is spilled on the steps.', ...fields });
  return photo ? request.attach('photo', photo, 'photo.jpg') : request;
}

export async function createRequest(options: RequestOptions = {}): Promise<ServiceRequestResponse> {
  const visitor = options.visitor ?? (await createVisitor());
  const { body } = await sendRequest(visitor, options).expect(201);
  return body;
}
