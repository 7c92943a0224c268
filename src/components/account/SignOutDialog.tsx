import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { useSignOut } from '@/hooks/account/useSession';
import { useUnsentWork } from '@/hooks/account/useUnsentWork';
import { useIsOnline } from '@/hooks/useAppStatus';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const unsentWork = useUnsentWork();
  const isOnline = useIsOnline();
  const signOut = useMutation({ mutationFn: useSignOut() });

  return (
    <Dialog
      isVisible
      title="Sign out?"
      message={
        isOnline
          ? 'Your tickets leave this phone until you sign in again.'
          : 'Your tickets leave this phone, and you need a connection to sign in again.'
      }
      action={{
        label: unsentWork ? 'Discard and sign out' : 'Yes, sign out',
        variant: unsentWork ? 'danger' : 'primary',
        isLoading: signOut.isPending,
        onPress: signOut.mutate,
      }}
      cancelLabel="Stay signed in"
      onCancel={onClose}
    >
      {unsentWork ? (
        <Notice
          tone="warning"
          message={`You will lose what hasn’t been sent yet: ${unsentWork}.`}
        />
      ) : null}
    </Dialog>
  );
}
