import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { formatEmail } from '@/domain/email';
import { formatCount } from '@/domain/text';
import { useCancelTransferMutation } from '@/hooks/transfers/useTransferMutations';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useToast } from '@/hooks/useToast';
import { getErrorMessage } from '@/services/apiError';
import type { Transfer } from '@/types/transfers';

interface CancelTransferButtonProps {
  transfer: Transfer;
  className?: string;
}

export function CancelTransferButton({
  transfer,
  className,
}: CancelTransferButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const isOnline = useIsOnline();
  const showToast = useToast();
  const mutation = useCancelTransferMutation();
  const cancelTransfer = useSingleFlight(async (transferId: string) => {
    await mutation
      .mutateAsync(transferId)
      .catch((error) => showToast(getErrorMessage(error), 'danger'));
    setIsConfirming(false);
  });

  return (
    <>
      <Button
        variant="outline"
        label="Cancel transfer"
        onPress={() => setIsConfirming(true)}
        disabledReason={isOnline ? undefined : 'Needs a connection'}
        className={className}
      />
      <Dialog
        isVisible={isConfirming}
        title="Cancel this transfer?"
        message={`You get ${formatCount(transfer.tickets.length, 'ticket')} back, and the link sent to ${formatEmail(transfer.toEmail)} stops working.`}
        action={{
          label: 'Yes, cancel it',
          variant: 'danger',
          isLoading: mutation.isPending,
          onPress: () => cancelTransfer(transfer.id),
        }}
        cancelLabel="Keep waiting"
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
