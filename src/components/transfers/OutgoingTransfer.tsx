import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { formatEmail } from '@/domain/email';
import { formatTransferTime } from '@/domain/transfers';
import { useAdapters } from '@/hooks/useDependencies';
import { useToast } from '@/hooks/useToast';
import type { Transfer } from '@/types/transfers';
import { CancelTransferButton } from './CancelTransferButton';
import { TransferFacts } from './TransferFacts';
import { TransferNote } from './TransferNote';

const QR_CODE_SIZE = 156;

interface OutgoingTransferProps {
  transfer: Transfer;
  banner: ReactNode;
}

/** A pending transfer as its sender sees it. */
export function OutgoingTransfer({ transfer, banner }: OutgoingTransferProps): ReactElement {
  const { shareSheet } = useAdapters();
  const showToast = useToast();

  function shareLink(): void {
    shareSheet
      .shareLink(`See you at ${transfer.event.name}! Accept my transfer:`, transfer.url)
      .catch(() => showToast('The link couldn’t be shared.', 'danger'));
  }

  return (
    <Screen
      title="Transfer"
      actions={
        <View className="flex-row flex-wrap gap-2.5">
          <CancelTransferButton transfer={transfer} className="grow" />
          <Button label="Share link" icon={ShareIcon} onPress={shareLink} className="grow" />
        </View>
      }
    >
      {banner}
      <Card isFeatured className="gap-4 px-4 py-5">
        <View className="items-center gap-1.5">
          <Badge tone="warning" label="Transfer pending" />
          <AppText role="heading" variant="headline" className="max-w-full text-center">
            {formatEmail(transfer.toEmail)}
          </AppText>
          <AppText variant="label" color="secondary" className="text-center">
            Their emailed link works until {formatTransferTime(transfer.expiresAt)}.
          </AppText>
        </View>
        <Divider />
        <View
          accessible
          role="img"
          aria-label="QR code of the transfer link"
          className="self-center"
        >
          <QRCode value={transfer.url} size={QR_CODE_SIZE} />
        </View>
        <AppText variant="label" color="secondary" className="text-center">
          Together right now? They can scan this to accept. It is not an entry code.
        </AppText>
      </Card>
      <NotificationPrompt reason="Get an alert when they accept." />
      <TransferFacts transfer={transfer} />
      <TransferNote note={transfer.note} />
    </Screen>
  );
}
