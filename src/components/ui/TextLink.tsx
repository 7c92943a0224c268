import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { AppText } from './AppText';

export interface TextLinkProps {
  label: string;
  onPress: () => void;
}

export function TextLink({ label, onPress }: TextLinkProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
    >
      <AppText variant="labelStrong" color="brand">
        {label}
      </AppText>
    </Pressable>
  );
}
