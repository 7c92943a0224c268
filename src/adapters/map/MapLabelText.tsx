import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { MAP_COLORS } from '@/constants/mapStyle';
import { fonts } from '@/constants/tokens';
import type { LabelAnnotation } from '@/domain/map/annotations';

// Wider than the estimate that the layout used, so that wide letters are never cut off.
const WIDTH_FACTOR = 1.6;

export function getLabelBoxWidth(label: LabelAnnotation): number {
  return Math.ceil(label.width * WIDTH_FACTOR);
}

export function MapLabelText({ label }: { label: LabelAnnotation }): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      selectable={false}
      style={{
        width: getLabelBoxWidth(label),
        fontFamily: fonts.medium,
        fontSize: label.fontSize,
        lineHeight: label.height,
        color: MAP_COLORS.label,
        textAlign: 'center',
        textShadowColor: MAP_COLORS.path,
        textShadowRadius: 3,
      }}
    >
      {label.text}
    </Text>
  );
}
