import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { WrappingRow } from '@/components/ui/WrappingRow';
import type { ReturnEstimate } from '@/domain/food/stands';
import { getWalkingMinutes, type Walk } from '@/domain/routing';
import { joinFacts } from '@/domain/text';
import { useFormatDistance } from '@/hooks/map/useFormatDistance';
import type { Stand } from '@/types/food';
import { FoodPicture } from './FoodPicture';
import { ReturnEstimateStrip } from './ReturnEstimateStrip';
import { StandBadge } from './StandBadge';

interface StandCardProps {
  stand: Stand;
  walk: Walk | undefined;
  estimate: ReturnEstimate | null;
}

export function StandCard({ stand, walk, estimate }: StandCardProps): ReactElement {
  const router = useRouter();
  const formatDistance = useFormatDistance();
  const times = joinFacts(
    walk && `${getWalkingMinutes(walk)} min walk`,
    stand.open && `${stand.waitMinutes} min wait`,
  );
  return (
    <Card className="" onPress={() => router.push(`/food/stands/${stand.id}`)}>
      <View className="flex-row items-center gap-3 px-4 py-3">
        <FoodPicture path={stand.imageUrl} isDimmed={!stand.open} />
        <View className="flex-1">
          <WrappingRow className="mb-0.5 gap-y-0.5">
            <AppText
              variant="headline"
              color={stand.open ? 'primary' : 'secondary'}
              className="max-w-full"
            >
              {stand.name}
            </AppText>
            <StandBadge stand={stand} />
          </WrappingRow>
          {times ? (
            <AppText variant="label" color="secondary" isTabular>
              {times}
            </AppText>
          ) : null}
          <AppText variant="caption" color="tertiary" isTabular>
            {joinFacts(`Level ${stand.level}`, walk && formatDistance(walk.meters))}
          </AppText>
        </View>
      </View>
      {estimate && <ReturnEstimateStrip estimate={estimate} isInList />}
    </Card>
  );
}
