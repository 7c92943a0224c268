import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { TransferScanner } from '@/components/transfers/TransferScanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { usePermission } from '@/hooks/usePermission';

export default function ScanTransferScreen(): ReactElement {
  const { status, requestPermission } = usePermission('qrScanner');
  return (
    <Screen title="Scan a transfer code">
      {status === 'granted' && <TransferScanner />}
      {status === 'undetermined' && (
        <EmptyState
          illustration="camera"
          title="Accept tickets in person"
          message="The camera reads the code on the sender’s phone. Nothing is recorded."
          action={{ label: 'Continue', onPress: requestPermission }}
        />
      )}
      {status === 'denied' && (
        <EmptyState
          illustration="camera"
          title="The camera is off"
          message="Allow it in Settings, or accept from the link in your email or from your inbox on Home."
          action={{ label: 'Open Settings', onPress: () => Linking.openSettings() }}
        />
      )}
    </Screen>
  );
}
