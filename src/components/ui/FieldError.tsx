import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <AppText role="alert" variant="label" color="danger">
      {message}
    </AppText>
  );
}
