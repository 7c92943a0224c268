import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IllustrationName } from '@/constants/illustrations';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Illustration } from './Illustration';

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-8">
      <View className="mb-3 h-28 w-28 items-center justify-center rounded-full bg-tintBorder/70">
        <Illustration name={illustration} size={68} />
      </View>
      <AppText role="heading" variant="title" className="max-w-full text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="max-w-full text-center">
        {message}
      </AppText>
      {action && <Button {...action} className="mt-4 min-w-44 max-w-full" />}
    </View>
  );
}
