import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { WrappingRow } from './WrappingRow';

interface FactRowProps {
  label: string;
  value: string;
}

export function FactRow({ label, value }: FactRowProps): ReactElement {
  return (
    <WrappingRow accessible className="min-h-11 py-2.5">
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      <AppText variant="bodyStrong" isTabular className="max-w-full">
        {value}
      </AppText>
    </WrappingRow>
  );
}
