import { type ReactElement, useEffect } from 'react';
import { TextInput } from 'react-native';
import type { QrScanner, ViewfinderProps } from '@/adapters/qrScanner';
import { colors, fonts } from '@/constants/tokens';
import { createBrowserPermission } from './createBrowserPermission';

/** Setting `dev.cameraError` in localStorage simulates a camera that fails to start. */
function TextViewfinder({ onScan, onError }: ViewfinderProps): ReactElement {
  useEffect(() => {
    if (localStorage.getItem('dev.cameraError')) onError();
  }, [onError]);

  return (
    <TextInput
      aria-label="Text of the QR code"
      placeholder="Paste a link, then Enter"
      placeholderTextColor={colors.borderStrong}
      onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
      style={{ flex: 1, textAlign: 'center', color: colors.inverse, fontFamily: fonts.regular }}
    />
  );
}

export const browserQrScanner: QrScanner = {
  ...createBrowserPermission('dev.cameraPermission'),
  Viewfinder: TextViewfinder,
};
