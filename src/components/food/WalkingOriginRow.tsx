import { useRouter } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TextLink } from '@/components/ui/TextLink';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { colors } from '@/constants/tokens';
import { useLocationPermission } from '@/hooks/map/useLocationPermission';
import { useWalkingOrigin } from '@/hooks/map/useWalkingOrigin';

const ORIGIN_TEXTS = {
  position: 'Nearest to you first',
  picked: 'Nearest to your start point first',
  seat: 'Nearest to your seat first',
};

export function WalkingOriginRow(): ReactElement {
  const router = useRouter();
  const { origin } = useWalkingOrigin();
  const { permission, requestPermission } = useLocationPermission();
  const action =
    !origin && permission === 'undetermined'
      ? { label: 'Use my location', onPress: requestPermission }
      : {
          label: origin ? 'Change' : 'Pick a start point',
          onPress: () => router.push('/map/pick'),
        };
  return (
    <View className="-my-1 min-h-11 flex-row items-center gap-2">
      <Footprints size={16} color={colors.secondary} />
      <WrappingRow className="flex-1">
        <AppText variant="label" color="secondary" className="max-w-full">
          {origin ? ORIGIN_TEXTS[origin.source] : 'Sort by distance'}
        </AppText>
        {origin?.source !== 'position' && <TextLink {...action} />}
      </WrappingRow>
    </View>
  );
}
