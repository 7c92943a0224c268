import { ProblemException } from '../http/problem.js';
import type { User } from '../users/users.table.js';

/** The one stand that a staff member is limited to, or undefined when they work every stand. */
export function getAssignedStandId({ staffRoles, staffStandPoiId }: User): string | undefined {
  return staffRoles.includes('admin') ? undefined : (staffStandPoiId ?? undefined);
}

export function assertStandAccess(staffMember: User, standPoiId: string): void {
  const assignedStandId = getAssignedStandId(staffMember);
  if (assignedStandId === undefined || assignedStandId === standPoiId) return;
  throw new ProblemException(403, 'other_stand', 'You are assigned to another stand.');
}

/** The stand filter of a staff list: the requested stand, else the assigned one. */
export function getStandFilter(staffMember: User, requestedStandId?: string): string | undefined {
  if (requestedStandId) assertStandAccess(staffMember, requestedStandId);
  return requestedStandId ?? getAssignedStandId(staffMember);
}
