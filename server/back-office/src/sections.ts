import type { StaffRole } from './api/types';
import { auditSection } from './audit/auditSection';
import { eventsSection, ticketTypesSection } from './events/eventSections';
import { gateSection } from './gate/gateSection';
import { kitchenSection } from './kitchen/kitchenSection';
import type { Section } from './layout/section';
import { menuItemsSection, standsSection } from './menus/menuSections';
import { articlesSection } from './news/articlesSection';
import { purchasesSection } from './purchases/purchasesSection';
import { racingSections } from './racing/racingSections';
import { requestsSection } from './requests/requestsSection';
import { settingsSection } from './settings/settingsSection';
import { staffSection } from './staff/staffSection';
import { landmarksSection, pathsSection, poisSection } from './venue/venueSections';

/** In menu order within each group. */
const SECTIONS: Section[] = [
  gateSection,
  kitchenSection,
  requestsSection,
  articlesSection,
  ...racingSections,
  menuItemsSection,
  standsSection,
  landmarksSection,
  eventsSection,
  ticketTypesSection,
  purchasesSection,
  poisSection,
  pathsSection,
  staffSection,
  settingsSection,
  auditSection,
];

export function getAllowedSections(roles: StaffRole[]): Section[] {
  return SECTIONS.filter((section) =>
    roles.some((role) => role === 'admin' || section.roles.includes(role)),
  );
}
