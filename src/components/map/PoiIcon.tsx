import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CLOSED_MARKER_COLOR, MARKER_STYLES } from '@/constants/mapStyle';
import { colors } from '@/constants/tokens';
import type { PoiType } from '@/domain/map/pois';
import { POI_ICONS } from './icons';

/** A disc in the colour of the type's markers. */
export function PoiIcon({
  type,
  isClosed = false,
}: {
  type: PoiType;
  isClosed?: boolean;
}): ReactElement {
  const Icon = POI_ICONS[type];
  return (
    <View
      style={{ backgroundColor: isClosed ? CLOSED_MARKER_COLOR : MARKER_STYLES[type].color }}
      className="h-9 w-9 items-center justify-center rounded-full"
    >
      <Icon size={18} color={colors.inverse} />
    </View>
  );
}
