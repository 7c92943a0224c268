import { useRouter } from 'expo-router';
import Receipt from 'lucide-react-native/icons/receipt';
import Ticket from 'lucide-react-native/icons/ticket';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { DeletionRefusalDialog } from '@/components/account/DeletionRefusalDialog';
import { SignInHeading } from '@/components/account/SignInHeading';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SignedOutState } from '@/components/ui/SignedOutState';
import { formatEmail } from '@/domain/email';
import { useDeleteAccountMutation } from '@/hooks/account/useAccount';
import { useUser } from '@/hooks/account/useSession';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useToast } from '@/hooks/useToast';
import { getErrorKind, getErrorMessage } from '@/services/apiError';

export default function DeleteAccountScreen(): ReactElement {
  const router = useRouter();
  const user = useUser();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const deletion = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteAccount = useSingleFlight(async (accountId: string) => {
    setIsConfirming(false);
    await deletion.mutateAsync(accountId);
    router.dismissTo('/');
    showToast('Your account has been deleted');
  });

  if (!user) {
    return (
      <Screen title="Delete account">
        {deletion.isIdle || deletion.isError ? (
          <SignedOutState
            illustration="key"
            title="Sign in first"
            message="We need to know which account is yours."
          />
        ) : null}
      </Screen>
    );
  }

  const isRefused = getErrorKind(deletion.error) === 'refused';
  const actions = (
    <>
      {deletion.error && !isRefused && (
        <Notice tone="danger" message={getErrorMessage(deletion.error)} />
      )}
      <Button
        variant="danger"
        label="Delete my account"
        isLoading={deletion.isPending}
        disabledReason={isOnline ? undefined : 'You need a connection to delete your account'}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
  return (
    <Screen title="Delete account" actions={actions}>
      <SignInHeading
        illustration="warning"
        title="This can’t be undone"
        message="You can delete your account once you have no upcoming tickets, and no order or payment in progress."
      />
      <RowGroup>
        <ListRow
          icon={UserX}
          title="Your details are erased"
          subtitle="Name, email, orders, requests and their photos, car pin and tour progress"
        />
        <ListRow
          icon={Ticket}
          title="Tickets you gave away still work"
          subtitle="Transfers you haven’t accepted go back to their sender"
        />
        <ListRow
          icon={Receipt}
          title="The track keeps sales totals"
          subtitle="They are no longer linked to you"
        />
      </RowGroup>
      <Dialog
        isVisible={isConfirming}
        title="Delete your account?"
        message={`${formatEmail(user.email)} will be erased and signed out on every phone.`}
        action={{
          label: 'Delete forever',
          variant: 'danger',
          onPress: () => deleteAccount(user.id),
        }}
        cancelLabel="Keep my account"
        onCancel={() => setIsConfirming(false)}
      />
      {deletion.error && isRefused && (
        <DeletionRefusalDialog error={deletion.error} onClose={deletion.reset} />
      )}
    </Screen>
  );
}
