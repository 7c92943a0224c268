import type { StaffRole } from './api/types';
import type { Section } from './layout/section';
import { staffSection } from './staff/staffSection';

/** In menu order within each group. */
const SECTIONS: Section[] = [staffSection];

export function getAllowedSections(roles: StaffRole[]): Section[] {
  return SECTIONS.filter((section) =>
    roles.some((role) => role === 'admin' || section.roles.includes(role)),
  );
}
