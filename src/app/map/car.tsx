import type { ReactElement } from 'react';
import { MyCar } from '@/components/map/MyCar';
import { Screen } from '@/components/ui/Screen';
import { SignedOutState } from '@/components/ui/SignedOutState';
import { useUser } from '@/hooks/account/useSession';

export default function MyCarScreen(): ReactElement {
  if (useUser()) return <MyCar />;
  return (
    <Screen title="My car">
      <SignedOutState
        illustration="car"
        title="Never lose your car"
        message="Sign in to pin where you parked. We’ll walk you back, even with no signal."
      />
    </Screen>
  );
}
