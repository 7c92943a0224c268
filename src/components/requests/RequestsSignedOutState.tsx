import type { ReactElement } from 'react';
import { SignedOutState } from '@/components/ui/SignedOutState';

export function RequestsSignedOutState(): ReactElement {
  return (
    <SignedOutState
      illustration="bellhopBell"
      title="Track staff are here to help"
      message="Sign in to report an issue and read their replies."
    />
  );
}
