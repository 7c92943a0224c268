import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/tokens';
import { AppText } from './AppText';

interface SuccessHeadingProps {
  title: string;
  message: string;
}

export function SuccessHeading({ title, message }: SuccessHeadingProps): ReactElement {
  return (
    <View className="items-center gap-1.5 px-2 py-5">
      <View className="mb-3 rounded-full bg-successTint p-4">
        <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-success">
          <Check size={36} strokeWidth={2.5} color={colors.inverse} />
        </View>
      </View>
      <AppText role="heading" variant="display" className="max-w-full text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="max-w-full text-center">
        {message}
      </AppText>
    </View>
  );
}
