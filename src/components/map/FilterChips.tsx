import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { POI_TYPE_NAMES } from '@/domain/map/pois';
import type { MapFilter } from '@/hooks/map/useMapSelection';
import { POI_ICONS } from './icons';

const POI_FILTERS = [
  'restroom',
  'concession',
  'atm',
  'wager_window',
  'parking',
  'landmark',
] as const;

const CHIPS: { filter: MapFilter; label: string; icon: LucideIcon }[] = [
  ...POI_FILTERS.map((filter) => ({
    filter,
    label: POI_TYPE_NAMES[filter].plural,
    icon: POI_ICONS[filter],
  })),
  { filter: 'seat', label: 'My seat', icon: POI_ICONS.seat_section },
  { filter: 'car', label: 'My car', icon: CarFront },
];

interface FilterChipsProps {
  filters: MapFilter[];
  onToggle: (filter: MapFilter) => void;
}

export function FilterChips({ filters, onToggle }: FilterChipsProps): ReactElement {
  return (
    <ChipRow>
      {CHIPS.map(({ filter, label, icon }) => (
        <Chip
          key={filter}
          role="checkbox"
          label={label}
          icon={icon}
          isSelected={filters.includes(filter)}
          onPress={() => onToggle(filter)}
        />
      ))}
    </ChipRow>
  );
}
