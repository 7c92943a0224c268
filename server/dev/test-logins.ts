import type { StaffRole } from '../src/users/users.table.js';

interface TestLogin {
  email: string;
  displayName: string;
  purpose: string;
  staffRoles?: StaffRole[];
  staffStandPoiId?: string;
}

export const TICKET_HOLDER_EMAIL = 'dana@example.com';
export const TRANSFER_SENDER_EMAIL = 'morgan@example.com';
export const TRANSFER_RECIPIENT_EMAIL = 'jo@example.com';

export const TEST_LOGINS: TestLogin[] = [
  {
    email: TICKET_HOLDER_EMAIL,
    displayName: 'Dana Whitfield',
    purpose: 'visitor with tickets for today and for a later event',
  },
  { email: 'sam@example.com', displayName: 'Sam Ortega', purpose: 'visitor with no tickets' },
  {
    email: TRANSFER_SENDER_EMAIL,
    displayName: 'Morgan Ellis',
    purpose: 'visitor who sent a transfer',
  },
  {
    email: TRANSFER_RECIPIENT_EMAIL,
    displayName: 'Jo Bennett',
    purpose: 'visitor with a transfer to accept',
  },
  {
    email: 'admin@example.com',
    displayName: 'Alex Marsh',
    purpose: 'staff',
    staffRoles: ['admin'],
  },
  { email: 'gate@example.com', displayName: 'Gil Novak', purpose: 'staff', staffRoles: ['gate'] },
  {
    email: 'kitchen@example.com',
    displayName: 'Kit Alvarez',
    purpose: 'staff',
    staffRoles: ['concessions'],
    staffStandPoiId: 'stand-paddock-grill',
  },
  {
    email: 'services@example.com',
    displayName: 'Gwen Ito',
    purpose: 'staff',
    staffRoles: ['guest_services'],
  },
  {
    email: 'editor@example.com',
    displayName: 'Eli Ward',
    purpose: 'staff',
    staffRoles: ['editor'],
  },
];
