import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactElement } from 'react';
import { isAvailable } from '@/domain/map/pois';
import { formatCount } from '@/domain/text';
import { useVenue } from '@/hooks/map/useVenue';
import { HomeRow } from './HomeRow';

export function ParkingRow(): ReactElement {
  const { pois, statusQuery } = useVenue();
  const lots = pois.filter(({ type }) => type === 'parking');
  const openLotCount = lots.filter(isAvailable).length;
  const detail = statusQuery.isSuccess
    ? `${openLotCount} of ${formatCount(lots.length, 'lot')} open`
    : undefined;
  return <HomeRow icon={SquareParking} title="Parking" detail={detail} href="/map/parking" />;
}
