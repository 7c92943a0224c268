import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { getTicketStatus, type TicketStatus } from '@/domain/tickets';
import { useNow } from '@/hooks/useNow';
import type { Ticket } from '@/types/tickets';

const BADGE_BY_STATUS: Record<TicketStatus, BadgeProps> = {
  active: { label: 'Active', tone: 'success' },
  transfer_pending: { label: 'Transfer pending', tone: 'warning' },
  used: { label: 'Admitted', tone: 'brand' },
  void: { label: 'Refunded', tone: 'danger' },
  ended: { label: 'Ended', tone: 'neutral' },
};

export function TicketStatusBadge({ ticket }: { ticket: Ticket }): ReactElement {
  return <Badge {...BADGE_BY_STATUS[getTicketStatus(ticket, useNow())]} />;
}
