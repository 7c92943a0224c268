import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { describePoi, isAvailable, type PoiWithStatus } from '@/domain/map/pois';
import { joinFacts } from '@/domain/text';
import { formatSeat } from '@/domain/tickets';
import { useMySeat } from '@/hooks/map/useMySeat';
import { useWalkingOrigin } from '@/hooks/map/useWalkingOrigin';
import { useWalks } from '@/hooks/map/useWalks';
import { MarkerSummary } from './MarkerSummary';
import { PoiStatusBadge } from './PoiStatusBadge';

interface PoiSummaryProps {
  poi: PoiWithStatus;
  isNearest: boolean;
  onClose: () => void;
}

export function PoiSummary({ poi, isNearest, onClose }: PoiSummaryProps): ReactElement {
  const router = useRouter();
  const seat = useMySeat();
  const ticket = seat?.poi.id === poi.id ? seat.ticket : undefined;
  const isFromSeat = useWalkingOrigin().origin?.source === 'seat';
  const walk = useWalks().get(poi.id);
  const shownWalk = ticket && isFromSeat ? undefined : walk;

  function renderBadge(): ReactElement | null {
    if (!isAvailable(poi)) return <PoiStatusBadge poi={poi} />;
    if (isNearest) return <Badge label="Nearest one open" tone="success" />;
    return ticket ? <Badge label={`Your seat for ${ticket.event.name}`} tone="brand" /> : null;
  }

  return (
    <MarkerSummary
      title={poi.name}
      subtitle={joinFacts(
        describePoi(poi),
        ticket && formatSeat(ticket),
        shownWalk && isFromSeat && 'Walk from your seat',
      )}
      badge={renderBadge()}
      walk={shownWalk}
      onRoute={() =>
        router.push({
          pathname: '/map/route',
          params: { poiId: poi.id, ...(ticket && { ticketId: ticket.id }) },
        })
      }
      onClose={onClose}
    />
  );
}
