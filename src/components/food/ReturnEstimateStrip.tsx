import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors, tones } from '@/constants/tokens';
import type { ReturnEstimate } from '@/domain/food/stands';

interface ReturnEstimateStripProps {
  estimate: ReturnEstimate;
  /** In a list only a warning is tinted, so that it stands out. */
  isInList?: boolean;
}

/** The bottom edge of a card. */
export function ReturnEstimateStrip({
  estimate,
  isInList,
}: ReturnEstimateStripProps): ReactElement {
  const { text, fill } = tones[estimate.isInTime ? 'success' : 'warning'];
  const Icon = estimate.isInTime ? Timer : TriangleAlert;
  const isTinted = !isInList || !estimate.isInTime;
  return (
    <View
      style={
        isTinted
          ? { backgroundColor: colors[fill] }
          : { borderTopWidth: 1, borderTopColor: colors.divider }
      }
      className="flex-row items-center gap-2 px-4 py-2"
    >
      <Icon size={16} color={colors[text]} />
      <AppText variant="label" color={text} isTabular className="flex-1">
        {estimate.message}
      </AppText>
    </View>
  );
}
