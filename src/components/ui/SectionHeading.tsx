import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { TextLink, type TextLinkProps } from './TextLink';

interface SectionHeadingProps {
  title: string;
  action?: TextLinkProps;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
  return (
    <View className="-mb-2 mt-1 min-h-11 flex-row items-center gap-3">
      <AppText role="heading" variant="headline" className="flex-1">
        {title}
      </AppText>
      {action && <TextLink {...action} />}
    </View>
  );
}
