import { HttpError } from 'react-admin';
import { getSessionToken } from './sessionToken';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 10_000;
const NO_ANSWER_MESSAGE = 'The server did not answer. Check the connection and try again.';

/**
 * Sends the session token. Throws an HttpError whose message can be shown and whose body is the
 * Problem; its status is 0 when no response arrived within `timeoutMs`.
 */
export async function fetchApi(
  request: Request,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Response> {
  const token = getSessionToken();
  if (token) request.headers.set('Authorization', `Bearer ${token}`);
  const signal = AbortSignal.any([request.signal, AbortSignal.timeout(timeoutMs)]);
  const response = await fetch(request, { signal }).catch(() => {
    throw new HttpError(NO_ANSWER_MESSAGE, 0);
  });
  if (response.ok) return response;

  // A proxy in front of the server answers with HTML.
  const problem: Schemas['Problem'] = await response.json().catch(() => {
    throw new HttpError(NO_ANSWER_MESSAGE, response.status);
  });
  const body = { ...problem, errors: getFormErrors(problem) };
  throw new HttpError(problem.detail, response.status, body);
}

/** Puts a "field: message" validation error beside its input, in react-admin's format. */
function getFormErrors({ status, detail }: Schemas['Problem']): object | undefined {
  const [, fieldName, message] = /^([\w.]+): (.+)$/.exec(detail) ?? [];
  if (status !== 400 || !fieldName) return undefined;
  return { [fieldName]: message, root: { serverError: `Not saved: ${message}` } };
}
