import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ArtworkScreen } from '@/components/ui/ArtworkScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PageHeading } from '@/components/ui/PageHeading';
import { formatEmail } from '@/domain/email';
import { formatInvitation, formatTransferTime } from '@/domain/transfers';
import { useUser } from '@/hooks/account/useSession';
import { useAcceptTransferMutation } from '@/hooks/transfers/useTransferMutations';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { getErrorMessage } from '@/services/apiError';
import type { Transfer } from '@/types/transfers';
import { TransferFacts } from './TransferFacts';
import { TransferNote } from './TransferNote';

interface IncomingTransferProps {
  transfer: Transfer;
  banner: ReactNode;
}

/** A pending transfer as anyone but its sender sees it. */
export function IncomingTransfer({ transfer, banner }: IncomingTransferProps): ReactElement {
  const Actions = transfer.viewerRole === 'recipient' ? AcceptActions : SignInActions;
  return (
    <ArtworkScreen
      title={transfer.event.name}
      imagePath={transfer.event.imageUrl}
      actions={<Actions transfer={transfer} />}
    >
      <PageHeading
        title={formatInvitation(transfer)}
        subtitle={`Accept by ${formatTransferTime(transfer.expiresAt)}`}
      />
      {banner}
      <TransferNote note={transfer.note} />
      <TransferFacts transfer={transfer} />
    </ArtworkScreen>
  );
}

function AcceptActions({ transfer }: { transfer: Transfer }): ReactElement {
  const isOnline = useIsOnline();
  const mutation = useAcceptTransferMutation();
  const acceptTransfer = useSingleFlight(mutation.mutateAsync);
  return (
    <>
      {mutation.error && <Notice tone="danger" message={getErrorMessage(mutation.error)} />}
      <Button
        label="Accept"
        onPress={() => acceptTransfer(transfer.id)}
        isLoading={mutation.isPending}
        disabledReason={isOnline ? undefined : 'Accepting needs a connection'}
      />
    </>
  );
}

function SignInActions({ transfer }: { transfer: Transfer }): ReactElement {
  const router = useRouter();
  const user = useUser();
  return (
    <>
      {user ? (
        <Notice
          tone="warning"
          message={`This was sent to ${formatEmail(transfer.toEmail)}, but you’re signed in as ${formatEmail(user.email)}.`}
        />
      ) : (
        <Notice
          tone="brand"
          message={`Use the address it was sent to: ${formatEmail(transfer.toEmail)}`}
        />
      )}
      <Button
        label={user ? 'Switch account' : 'Sign in to accept'}
        onPress={() => router.push('/sign-in')}
      />
    </>
  );
}
