import { useRouter } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { createWagerUrl, isOpenForWagers } from '@/domain/racing/wagering';
import { useUser } from '@/hooks/account/useSession';
import { useWagerHandoff } from '@/hooks/racing/useWagerHandoff';
import { useIsOnline } from '@/hooks/useAppStatus';
import type { Race } from '@/types/racing';

interface WagerActionsProps {
  race: Race;
  urlTemplate: string;
  partnerName: string;
  opensOnMount: boolean;
}

export function WagerActions({
  race,
  urlTemplate,
  partnerName,
  opensOnMount,
}: WagerActionsProps): ReactElement {
  const router = useRouter();
  const user = useUser();
  const isOnline = useIsOnline();
  const isOpen = isOpenForWagers(race);
  const { openPartner, status } = useWagerHandoff(
    createWagerUrl(urlTemplate, race),
    opensOnMount && isOpen,
  );

  if (!isOpen) {
    return (
      <>
        <Notice tone="warning" message="Wagering on this race has closed." />
        <Button label="Go to the next race" onPress={() => router.replace('/races/wager')} />
      </>
    );
  }
  if (!user) return <Button label="Sign in to continue" onPress={() => router.push('/sign-in')} />;
  return (
    <>
      {status === 'failed' && <Notice tone="danger" message="The partner’s page didn’t open." />}
      {status === 'opened' && isOnline && (
        <Notice tone="brand" message="If the page didn’t load, open it again." />
      )}
      <Button
        label={status === 'ready' ? `Continue to ${partnerName}` : `Open ${partnerName} again`}
        trailingIcon={ArrowUpRight}
        disabledReason={isOnline ? undefined : 'You’re offline. Wagering needs a connection.'}
        onPress={openPartner}
      />
    </>
  );
}
