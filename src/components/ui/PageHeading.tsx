import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

// A longer title takes a smaller style, or it would fill a small screen.
const MAX_DISPLAY_TITLE_LENGTH = 40;

interface PageHeadingProps {
  title: string;
  subtitle?: string;
}

export function PageHeading({ title, subtitle }: PageHeadingProps): ReactElement {
  return (
    <View className="mb-1 gap-0.5">
      <AppText
        role="heading"
        variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'instruction' : 'display'}
      >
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
