import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { formatEmail } from '@/domain/email';
import { formatCount } from '@/domain/text';
import type { TransferFormValues } from '@/domain/transfers';

interface ConfirmTransferDialogProps {
  values: TransferFormValues;
  isSending: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmTransferDialog({
  values,
  isSending,
  onConfirm,
  onCancel,
}: ConfirmTransferDialogProps): ReactElement {
  return (
    <Dialog
      isVisible
      illustration="envelope"
      title={`Send ${formatCount(values.ticketIds.length, 'ticket')} to this address?`}
      action={{ label: 'Send', icon: Send, onPress: onConfirm, isLoading: isSending }}
      cancelLabel={isSending ? null : 'Edit'}
      onCancel={onCancel}
    >
      <View className="rounded-input bg-tint px-2 py-3">
        <AppText variant="headline" color="brandPressed" className="text-center">
          {formatEmail(values.toEmail)}
        </AppText>
      </View>
      <AppText color="secondary" className="text-center">
        You can cancel until they accept. After that, only they can get in.
      </AppText>
    </Dialog>
  );
}
