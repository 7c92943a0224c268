import type { StaffRole } from './api/types';
import { kitchenSection } from './kitchen/kitchenSection';
import type { Section } from './layout/section';
import { menuItemsSection, standsSection } from './menus/menuSections';
import { articlesSection } from './news/articlesSection';
import { racingSections } from './racing/racingSections';
import { requestsSection } from './requests/requestsSection';
import { staffSection } from './staff/staffSection';

/** In menu order within each group. */
const SECTIONS: Section[] = [
  kitchenSection,
  requestsSection,
  articlesSection,
  ...racingSections,
  menuItemsSection,
  standsSection,
  staffSection,
];

export function getAllowedSections(roles: StaffRole[]): Section[] {
  return SECTIONS.filter((section) =>
    roles.some((role) => role === 'admin' || section.roles.includes(role)),
  );
}
