import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** A grey block whose classes give it the size of the content it stands for. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={`rounded-lg bg-divider ${className}`} />;
}

interface CardListSkeletonProps {
  count?: number;
  /** Where each card has a picture. */
  picture?: 'none' | 'left' | 'top';
}

export function CardListSkeleton({
  count = 4,
  picture = 'none',
}: CardListSkeletonProps): ReactElement {
  return (
    <View className="gap-2.5">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="">
          {picture === 'top' && <View className="h-36 bg-divider" />}
          <View className="flex-row items-center gap-3 p-4">
            {picture === 'left' && <Skeleton className="h-14 w-20" />}
            <View className="flex-1 gap-2">
              <Skeleton className="h-4 w-3/5" />
              <Skeleton className="h-3 w-2/5" />
            </View>
          </View>
        </Card>
      ))}
    </View>
  );
}
