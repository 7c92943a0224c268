import { describeCurrentSeat, type RequestLocation } from '@/domain/requestForm';
import { isAccuracyPoor } from '@/domain/routing';
import { useMySeat } from '../map/useMySeat';
import { usePosition, usePositionDescription } from '../map/usePosition';
import { useNow } from '../useNow';

interface SuggestedLocations {
  /** Absent when the fix is poor or away from the venue, where it would misdirect staff. */
  position?: RequestLocation;
  seat?: RequestLocation;
}

export function useSuggestedLocations(): SuggestedLocations {
  const { position } = usePosition();
  const positionText = usePositionDescription();
  const ticket = useMySeat()?.ticket;
  const nowMs = useNow();
  const seatText = ticket && describeCurrentSeat(ticket, nowMs);
  const isPositionUsable = position && positionText && !isAccuracyPoor(position.accuracyMeters);
  return {
    position: isPositionUsable
      ? { locationText: positionText, lat: position.lat, lng: position.lng }
      : undefined,
    seat: seatText ? { locationText: seatText } : undefined,
  };
}
