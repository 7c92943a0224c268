import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { Dialog } from './Dialog';

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
  message: string;
}

/** Asks before the back button or gesture removes a screen with typed text. */
export function DiscardGuard({ hasUnsavedInput, message }: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  function discardInput(): void {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      isVisible={blockedAction !== undefined}
      title="Discard what you wrote?"
      message={message}
      action={{ label: 'Discard', variant: 'danger', onPress: discardInput }}
      cancelLabel="Keep writing"
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
