import { isAxiosError } from 'axios';
import type { Problem } from '@/types/api';

/** `refused`: the server answered and declined. `failed`: it answered with a fault of its own. */
type ApiErrorKind = 'unreachable' | 'timeout' | 'refused' | 'failed';

const STATUSES_WITH_VISITOR_DETAIL = [409, 413, 429, 503];

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    readonly status?: number,
    readonly problem?: Problem,
  ) {
    super(`API request ${kind}: ${status ?? 'no response'} ${problem?.code ?? ''}`.trim());
  }
}

export function toApiError(error: unknown): unknown {
  if (!isAxiosError<Problem | undefined>(error)) return error;
  if (error.code === 'ETIMEDOUT' || error.code === 'ECONNABORTED') return new ApiError('timeout');
  if (!error.response) return new ApiError('unreachable');

  const { status, data } = error.response;
  // A captive portal or a proxy answers without problem details; that is not the server's refusal.
  const problem = typeof data?.code === 'string' ? data : undefined;
  return new ApiError(problem && status < 500 ? 'refused' : 'failed', status, problem);
}

export function getErrorKind(error: unknown): ApiErrorKind {
  return error instanceof ApiError ? error.kind : 'failed';
}

export function getProblemCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.problem?.code : undefined;
}

/** For a request by id: the record does not exist, or the server rejects the id as malformed. */
export function isNotFoundError(error: unknown): boolean {
  const code = getProblemCode(error);
  return code === 'not_found' || code === 'invalid_request';
}

/** A sentence for the visitor. */
export function getErrorMessage(error: unknown): string {
  const problem = error instanceof ApiError ? error.problem : undefined;
  if (problem && STATUSES_WITH_VISITOR_DETAIL.includes(problem.status)) return problem.detail;
  if (problem?.status === 404) return 'This is no longer available.';
  if (problem?.status === 401) return 'Sign in again to continue.';
  return {
    unreachable: 'We can’t reach the track right now. Check your connection and try again.',
    timeout: 'This is taking longer than it should. Try again.',
    refused: 'The track couldn’t accept that. Check the details and try again.',
    failed: 'Something went wrong on our side. Try again in a moment.',
  }[getErrorKind(error)];
}
