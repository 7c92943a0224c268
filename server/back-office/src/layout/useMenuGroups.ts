import type { LucideIcon } from 'lucide-react';
import { useStaffMember } from '../auth/useStaffMember';
import { getAllowedSections } from '../sections';
import { MENU_GROUPS } from './section';

export interface MenuEntry {
  label: string;
  path: string;
  icon: LucideIcon;
  description: string;
}

interface MenuGroup {
  name: string;
  entries: MenuEntry[];
}

export function useMenuGroups(): MenuGroup[] {
  const sections = getAllowedSections(useStaffMember().staffRoles);
  return MENU_GROUPS.map((name) => ({
    name,
    entries: sections.flatMap(({ label, resource, menu }) =>
      menu?.group === name ? [{ ...menu, label, path: `/${resource.name}` }] : [],
    ),
  })).filter(({ entries }) => entries.length > 0);
}
