import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SuccessHeading } from '@/components/ui/SuccessHeading';
import { formatEmail } from '@/domain/email';
import type { Transfer } from '@/types/transfers';
import { TransferFacts } from './TransferFacts';

const REASON_BY_STATE = {
  accepted: 'This transfer has already been accepted.',
  cancelled: 'This transfer was cancelled. If you expected tickets, ask the sender.',
  expired: 'This transfer expired before it was accepted. If you expected tickets, ask the sender.',
};

interface ClosedTransferProps {
  transfer: Transfer;
  state: keyof typeof REASON_BY_STATE;
}

export function ClosedTransfer({ transfer, state }: ClosedTransferProps): ReactElement {
  const { viewerRole, toEmail, tickets } = transfer;
  const action = useMyTicketsAction();

  if (state === 'accepted' && viewerRole !== 'other') {
    return (
      <Screen title="Transfer" actions={<Button {...action} />}>
        {viewerRole === 'sender' ? (
          <SuccessHeading
            title="Transfer accepted"
            message={`${formatEmail(toEmail)} is all set for race day.`}
          />
        ) : (
          <SuccessHeading
            title={tickets.length === 1 ? 'The ticket is yours' : 'The tickets are yours'}
            message="Show your entry code at the gate."
          />
        )}
        <TransferFacts transfer={transfer} />
      </Screen>
    );
  }
  if (viewerRole !== 'sender') return <UnavailableTransfer reason={REASON_BY_STATE[state]} />;
  return (
    <Screen title="Transfer">
      <EmptyState
        illustration={state === 'expired' ? 'hourglass' : 'ticket'}
        title={`Transfer ${state}`}
        message={`Nothing went to ${formatEmail(toEmail)}, and their link no longer works.`}
        action={action}
      />
    </Screen>
  );
}

export function UnavailableTransfer({ reason }: { reason: string }): ReactElement {
  const action = useMyTicketsAction();
  return (
    <Screen title="Transfer">
      <EmptyState
        illustration="hourglass"
        title="No longer available"
        message={reason}
        action={action}
      />
    </Screen>
  );
}

function useMyTicketsAction(): ButtonProps {
  const router = useRouter();
  return { label: 'View my tickets', onPress: () => router.dismissTo('/tickets') };
}
