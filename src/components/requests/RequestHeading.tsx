import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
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
    <View className="flex-row items-center gap-3">
      <View className="h-12 w-12 items-center justify-center rounded-input bg-tint">
        <Illustration name={illustration} size={32} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="headline">{label}</AppText>
          <RequestStatusBadge status={entry.status} />
        </View>
        {detail ? (
          <AppText variant="label" color="tertiary">
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}
