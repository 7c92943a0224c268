import { DAY_MS } from '@/constants/time';
import type { InboxNotification } from '@/types/notifications';
import type { Transfer } from '@/types/transfers';
import { createEventSummary } from './events';
import { createTicket } from './tickets';
import { createTimestamp } from './time';

export const TRANSFER_ID = '0b9f3c1e-5d52-4a7e-9c11-7f2a6e8d4b30';

export function createTransfer(values: Partial<Transfer> = {}): Transfer {
  return {
    id: TRANSFER_ID,
    state: 'pending',
    viewerRole: 'recipient',
    senderName: 'Morgan Ellis',
    toEmail: 'sam@example.com',
    note: null,
    event: createEventSummary(),
    tickets: [createTicket()],
    url: `https://homestretch.example/accept/${TRANSFER_ID}`,
    createdAt: createTimestamp(),
    expiresAt: createTimestamp(3 * DAY_MS),
    ...values,
  };
}

export function createNotification(values: Partial<InboxNotification> = {}): InboxNotification {
  return {
    id: 'notification-1',
    title: 'Transfer accepted',
    body: 'sam@example.com accepted 1 ticket for Twilight Stakes.',
    path: '/tickets',
    createdAt: createTimestamp(),
    isRead: false,
    ...values,
  };
}
