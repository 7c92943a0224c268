import { Injectable, type StreamableFile } from '@nestjs/common';
import { UnauthorizedProblem } from '../auth/unauthorized.problem.js';
import { createPage, type Page, type PageQuery } from '../common/cursor.js';
import { addMilliseconds, HOUR_MS } from '../common/time.js';
import { Clock } from '../config/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { NotFoundProblem, ProblemException } from '../http/problem.js';
import { encodeImage } from '../media/encode-image.js';
import { MediaRepository } from '../media/media.repository.js';
import { MediaService } from '../media/media.service.js';
import type { UploadedContent } from '../media/upload.js';
import { UsersRepository } from '../users/users.repository.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import type { ServiceRequestInput, ServiceRequestResponse } from './requests.dto.js';
import { toRequestResponse } from './requests.mapper.js';
import { type RequestDetails, RequestsRepository } from './requests.repository.js';

const MAX_REQUESTS_PER_HOUR = 20;
const RETRY_AFTER_SECONDS = 600;

@Injectable()
export class RequestsService {
  constructor(
    private readonly database: Database,
    private readonly requests: RequestsRepository,
    private readonly users: UsersRepository,
    private readonly media: MediaService,
    private readonly mediaRepository: MediaRepository,
    private readonly venueSettings: VenueSettingsService,
    private readonly clock: Clock,
  ) {}

  async createRequest(
    userId: string,
    idempotencyKey: string,
    input: ServiceRequestInput,
    photo?: UploadedContent,
  ): Promise<ServiceRequestResponse> {
    // Checked before the photo is decoded, which is the costly step, and again under the lock.
    const repeatedId = await this.findRepeatedIdOrCheckLimit(this.database, userId, idempotencyKey);
    if (repeatedId) return this.getRequest(userId, repeatedId);

    const encodedPhoto = photo && (await encodeImage(photo));
    const requestId = await this.database.transaction(async (transaction) => {
      if (!(await this.users.lockUser(transaction, userId))) throw new UnauthorizedProblem();
      const racingId = await this.findRepeatedIdOrCheckLimit(transaction, userId, idempotencyKey);
      if (racingId) return racingId;

      const photoId =
        encodedPhoto &&
        (await this.mediaRepository.insertMedia(transaction, { ...encodedPhoto, ownerId: userId }));
      const createdAt = this.clock.getTime();
      const values = { ...input, userId, idempotencyKey, photoId, createdAt };
      return this.requests.insertRequest(transaction, values);
    });
    return this.getRequest(userId, requestId);
  }

  async listRequests(userId: string, query: PageQuery): Promise<Page<ServiceRequestResponse>> {
    const { timeZone } = await this.venueSettings.getSettings();
    const rows = await this.requests.findOwnedRequests(this.database, userId, query);
    const page = createPage(rows, query.limit, ({ request }) => ({
      time: request.createdAt,
      id: request.id,
    }));
    return { ...page, items: page.items.map((details) => toRequestResponse(details, timeZone)) };
  }

  async getRequest(userId: string, requestId: string): Promise<ServiceRequestResponse> {
    const { timeZone } = await this.venueSettings.getSettings();
    return toRequestResponse(await this.getOwnedRequest(userId, requestId), timeZone);
  }

  async openPhoto(userId: string, requestId: string): Promise<StreamableFile> {
    const { request } = await this.getOwnedRequest(userId, requestId);
    return this.media.openOwnedMedia(request.photoId, userId);
  }

  private async getOwnedRequest(userId: string, requestId: string): Promise<RequestDetails> {
    const details = await this.requests.findRequest(this.database, requestId);
    if (details?.request.userId !== userId) throw new NotFoundProblem('Request');
    return details;
  }

  /** A repeat creates nothing, so MAX_REQUESTS_PER_HOUR does not apply to it. */
  private async findRepeatedIdOrCheckLimit(
    transaction: Transaction,
    userId: string,
    idempotencyKey: string,
  ): Promise<string | undefined> {
    const id = await this.requests.findIdByIdempotencyKey(transaction, userId, idempotencyKey);
    if (id) return id;
    const since = addMilliseconds(this.clock.getTime(), -HOUR_MS);
    const recentCount = await this.requests.countRequestsSince(transaction, userId, since);
    if (recentCount < MAX_REQUESTS_PER_HOUR) return undefined;
    const detail = `You can send ${MAX_REQUESTS_PER_HOUR} requests an hour. Try again later, or ask a staff member.`;
    throw new ProblemException(429, 'too_many_requests', detail, RETRY_AFTER_SECONDS);
  }
}
