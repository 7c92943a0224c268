import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { ILLUSTRATIONS } from '@/constants/illustrations';

const PICTURE_STYLE = { flex: 1, borderRadius: 8, backgroundColor: 'transparent' };

interface FoodPictureProps {
  path: string | null;
  isDimmed?: boolean;
}

export function FoodPicture({ path, isDimmed = false }: FoodPictureProps): ReactElement {
  return (
    <View
      className={`h-14 w-14 rounded-input p-1.5 ${isDimmed ? 'bg-muted opacity-50' : 'bg-accentTint'}`}
    >
      <RemoteImage path={path} fallback={ILLUSTRATIONS.shoppingBags} style={PICTURE_STYLE} />
    </View>
  );
}
