import type { ReactElement } from 'react';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found">
      <NotFoundState />
    </Screen>
  );
}
