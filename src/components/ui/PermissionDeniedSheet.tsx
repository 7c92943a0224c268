import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { ModalSheet } from './ModalSheet';

interface PermissionDeniedSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  /** The way to continue without the permission. */
  alternative?: ButtonProps;
  onClose: () => void;
}

export function PermissionDeniedSheet({
  alternative,
  ...sheetProps
}: PermissionDeniedSheetProps): ReactElement {
  return (
    <ModalSheet {...sheetProps}>
      {alternative && <Button {...alternative} />}
      <Button
        variant={alternative ? 'outline' : 'primary'}
        label="Open Settings"
        onPress={() => {
          sheetProps.onClose();
          void Linking.openSettings();
        }}
      />
    </ModalSheet>
  );
}
