import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface PageHeadingProps {
  title: string;
  subtitle?: string;
}

export function PageHeading({ title, subtitle }: PageHeadingProps): ReactElement {
  return (
    <View className="mb-1 gap-0.5">
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="label" color="secondary">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}
