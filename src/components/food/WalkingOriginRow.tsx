import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/tokens';
import { useWalkingOrigin } from '@/hooks/map/useWalkingOrigin';

const ORIGIN_TEXTS = {
  position: 'Nearest to you first',
  picked: 'Nearest to your start point first',
  seat: 'Nearest to your seat first',
};

export function WalkingOriginRow(): ReactElement {
  const { origin } = useWalkingOrigin();
  return (
    <View className="-my-2 min-h-11 flex-row items-center gap-2">
      <Footprints size={16} color={colors.secondary} />
      <AppText variant="label" color="secondary" className="flex-1">
        {origin ? ORIGIN_TEXTS[origin.source] : 'See which stand is nearest'}
      </AppText>
    </View>
  );
}
