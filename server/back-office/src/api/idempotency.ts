import { HttpError } from 'react-admin';
import { v4 as createUuid } from 'uuid';

const keysByOperation = new Map<string, string>();

/**
 * Calls `send` with an Idempotency-Key header. While the outcome is unknown (no response, or a 5xx),
 * an equal `operation` gets the same key, so that trying again cannot create a second record.
 */
export async function sendIdempotently<Result>(
  operation: unknown,
  send: (header: { 'Idempotency-Key': string }) => Promise<Result>,
): Promise<Result> {
  const operationId = JSON.stringify(operation);
  const key = keysByOperation.get(operationId) ?? createUuid();
  keysByOperation.set(operationId, key);
  try {
    const result = await send({ 'Idempotency-Key': key });
    keysByOperation.delete(operationId);
    return result;
  } catch (error) {
    const isRefusal = error instanceof HttpError && error.status >= 400 && error.status < 500;
    if (isRefusal) keysByOperation.delete(operationId);
    throw error;
  }
}
