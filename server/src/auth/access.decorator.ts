import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';
import type { StaffRole } from '../users/users.table.js';

/** `guest_or_visitor` is open to all, and identifies the caller when a token is sent. */
export type AccessLevel = 'public' | 'guest_or_visitor' | 'visitor' | StaffRole;

export const ACCESS_LEVELS = Symbol('ACCESS_LEVELS');

/** Declares who may call a route. Any one of the staff roles is enough, and admin always is. */
export function Access(...levels: [AccessLevel, ...StaffRole[]]): MethodDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_LEVELS, levels),
    ApiExtension('x-access', levels),
    ...(levels.includes('public') ? [] : [ApiBearerAuth()]),
  );
}
