import type { StaffRole } from '../api/types';

export const ROLE_LABELS: Record<StaffRole, string> = {
  admin: 'Admin',
  gate: 'Gate',
  concessions: 'Concessions',
  guest_services: 'Guest services',
  editor: 'Editor',
};
