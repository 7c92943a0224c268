import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';

export function RowsSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-3">
          <Skeleton className="h-9 w-9" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
          <Skeleton className="h-4 w-10" />
        </View>
      ))}
    </RowGroup>
  );
}

export function RaceListSkeleton(): ReactElement {
  return (
    <View className="gap-6">
      <View className="h-48 rounded-sheet bg-divider" />
      <RowsSkeleton rowCount={4} />
    </View>
  );
}

export function RaceDetailSkeleton(): ReactElement {
  return (
    <View className="gap-2.5">
      <Skeleton className="h-7 w-3/5" />
      <Skeleton className="mb-1 h-4 w-4/5" />
      <RowsSkeleton rowCount={6} />
    </View>
  );
}
