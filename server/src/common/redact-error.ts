import { DrizzleQueryError } from 'drizzle-orm';

const EMAIL_ADDRESS_PATTERN = /[^\s<>"'@/]+@[\w-]+(\.[\w-]+)+/g;

/** A copy that is safe to log: Drizzle quotes bound parameters, and SMTP errors quote addresses. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`A value of type ${typeof error} was thrown`);
  const message =
    error instanceof DrizzleQueryError
      ? `Query failed (${error.cause?.message}): ${error.query}`
      : error.message;
  const redactedError = new Error(message.replace(EMAIL_ADDRESS_PATTERN, '[address]'));
  const stackFrames = error.stack?.split(error.message).at(-1) ?? '';
  redactedError.stack = `${error.name}: ${redactedError.message}${stackFrames}`;
  return redactedError;
}
