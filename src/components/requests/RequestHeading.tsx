import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { REQUEST_CATEGORIES } from '@/constants/requests';
import type { RequestEntry } from '@/domain/requests';
import { RequestStatusBadge } from './RequestStatusBadge';

interface RequestHeadingProps {
  entry: RequestEntry;
  detail: string;
}

export function RequestHeading({ entry, detail }: RequestHeadingProps): ReactElement {
  const { label, illustration } = REQUEST_CATEGORIES[entry.category];
  return (
    <View className="flex-row items-start gap-3">
      <View className="h-12 w-12 items-center justify-center rounded-input bg-tint">
        <Illustration name={illustration} size={32} />
      </View>
      <View className="min-h-12 flex-1 justify-center gap-1">
        <WrappingRow className="gap-y-1">
          <AppText variant="headline">{label}</AppText>
          <RequestStatusBadge status={entry.status} />
        </WrappingRow>
        {detail ? (
          <AppText variant="label" color="tertiary">
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}
