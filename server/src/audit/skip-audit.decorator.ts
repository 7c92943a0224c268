import { SetMetadata } from '@nestjs/common';

export const IS_AUDIT_SKIPPED = Symbol('IS_AUDIT_SKIPPED');

/** For a staff POST that changes nothing, or that stores who and when in its own table. */
export function SkipAudit(): MethodDecorator {
  return SetMetadata(IS_AUDIT_SKIPPED, true);
}
