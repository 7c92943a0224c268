import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { Dialog } from '@/components/ui/Dialog';

/** Asks before the screen is left, by its Back button, Android's back gesture or a swipe. */
export function DiscardDialog({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactElement {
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
      message="It hasn’t been sent to track staff."
      action={{ label: 'Discard', variant: 'danger', onPress: discardInput }}
      cancelLabel="Keep writing"
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
