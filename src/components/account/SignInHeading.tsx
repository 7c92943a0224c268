import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import type { IllustrationName } from '@/constants/illustrations';

interface SignInHeadingProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export function SignInHeading({ illustration, title, message }: SignInHeadingProps): ReactElement {
  return (
    <View className="mb-3 mt-2 gap-1.5">
      <View className="mb-2.5 h-[72px] w-[72px] items-center justify-center rounded-sheet bg-tintBorder/70">
        <Illustration name={illustration} size={48} />
      </View>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      <AppText color="secondary">{message}</AppText>
    </View>
  );
}
