import { Camera, CameraView } from 'expo-camera';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type PermissionSource, toPermissionStatus } from './permission';

export interface ViewfinderProps {
  /** Repeats about every 500 ms while a code is in view. */
  onScan: (text: string) => void;
  onError: () => void;
}

export interface QrScanner extends PermissionSource {
  /** Fills its parent, and runs the camera while it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

function CameraViewfinder({ onScan, onError }: ViewfinderProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const expoQrScanner: QrScanner = {
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  Viewfinder: CameraViewfinder,
};
