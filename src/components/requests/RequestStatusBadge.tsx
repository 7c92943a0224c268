import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import type { RequestStatus } from '@/domain/requests';

const BADGE_BY_STATUS: Record<RequestStatus, BadgeProps> = {
  waiting: { label: 'Waiting to send', tone: 'warning', icon: Clock },
  refused: { label: 'Not sent', tone: 'danger', icon: CircleAlert },
  open: { label: 'Open', tone: 'neutral' },
  in_progress: { label: 'In progress', tone: 'brand' },
  resolved: { label: 'Resolved', tone: 'success', icon: Check },
};

export function RequestStatusBadge({ status }: { status: RequestStatus }): ReactElement {
  return <Badge {...BADGE_BY_STATUS[status]} />;
}
