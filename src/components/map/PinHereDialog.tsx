import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import type { PinHere } from '@/hooks/map/usePinHere';

/** Both steps use one Dialog, because iOS cannot open a modal while another is closing. */
export function PinHereDialog({ pinHere }: { pinHere: PinHere }): ReactElement {
  const { step, allowLocation, confirmReplace, pickOnMap, cancel } = pinHere;
  if (step === 'primer') {
    return (
      <Dialog
        isVisible
        illustration="roundPushpin"
        title="Pin your car where you stand"
        message="Homestretch uses your location only while the app is open."
        action={{ label: 'Use my location', onPress: allowLocation }}
        cancelLabel="Pick on the map instead"
        onCancel={pickOnMap}
        onDismiss={cancel}
      />
    );
  }
  return (
    <Dialog
      isVisible={step === 'confirm_replace'}
      title="Replace your pin?"
      message="The new pin replaces the old one and its note."
      action={{ label: 'Replace pin', onPress: confirmReplace }}
      onCancel={cancel}
    />
  );
}
