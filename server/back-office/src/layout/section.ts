import type { LucideIcon } from 'lucide-react';
import type { ResourceProps } from 'react-admin';
import type { StaffRole } from '../api/types';

export const MENU_GROUPS = ['Race day', 'Tickets', 'Content', 'Venue', 'Administration'] as const;

/** One resource of the back office, with its entry in the menu and on the landing screen. */
export interface Section {
  label: string;
  /** Any one role is enough, and admin always is. The server enforces access on its own. */
  roles: StaffRole[];
  /** `name` is the path after /staff/. A screen that is not a table goes in `list`. */
  resource: ResourceProps;
  /** Omitted for a resource that is only reached from another. */
  menu?: {
    group: (typeof MENU_GROUPS)[number];
    icon: LucideIcon;
    description: string;
  };
}
