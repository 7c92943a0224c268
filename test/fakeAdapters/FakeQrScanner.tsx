import { View } from 'react-native';
import type { QrScanner, ViewfinderProps } from '@/adapters/qrScanner';
import { FakePermission } from './FakePermission';

export class FakeQrScanner extends FakePermission implements QrScanner {
  /** A test fires `scan` or `error` on it. */
  Viewfinder = (props: ViewfinderProps) => <View testID="viewfinder" {...props} />;
}
