import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { RowGroup } from '@/components/ui/RowGroup';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { formatCount, joinFacts } from '@/domain/text';
import type { HorseSummary } from '@/types/racing';

export function Leaderboard({ horses }: { horses: HorseSummary[] }): ReactElement {
  const router = useRouter();
  const [leader, ...otherHorses] = horses;
  if (!leader) {
    return (
      <EmptyState
        illustration="trophy"
        title="No points awarded yet"
        message="Contenders appear here once the first prep races are run."
        action={{ label: 'Read the news', onPress: () => router.dismissTo('/news') }}
      />
    );
  }
  return (
    <>
      <Card
        isFeatured
        className=""
        label={describeContender(leader)}
        onPress={() => router.push(`/horses/${leader.id}`)}
      >
        <RemoteImage path={leader.photoUrl} style={{ aspectRatio: 16 / 9 }} />
        <View className="flex-row items-center gap-3 p-4">
          <View className="flex-1 gap-0.5">
            <AppText variant="overline" color="accentText">
              Points leader
            </AppText>
            <AppText variant="title">{leader.name}</AppText>
            <AppText variant="label" color="tertiary">
              {joinFacts(leader.jockey, leader.trainer)}
            </AppText>
          </View>
          <Points points={leader.points} variant="display" />
        </View>
      </Card>
      {otherHorses.length > 0 && (
        <RowGroup>
          {otherHorses.map((horse) => (
            <ContenderRow key={horse.id} horse={horse} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function describeContender({ rank, name, points }: HorseSummary): string {
  return `Rank ${rank}, ${name}, ${formatCount(points, 'point')}`;
}

function ContenderRow({ horse }: { horse: HorseSummary }): ReactElement {
  const router = useRouter();
  return (
    <Pressable
      role="button"
      aria-label={describeContender(horse)}
      onPress={() => router.push(`/horses/${horse.id}`)}
      className="flex-row items-center gap-2.5 py-2.5 active:opacity-60"
    >
      <AppText variant="bodyStrong" color="secondary" isTabular className="min-w-5 text-center">
        {horse.rank}
      </AppText>
      <RemoteImage path={horse.photoUrl} style={{ width: 60, height: 44, borderRadius: 10 }} />
      <WrappingRow className="flex-1">
        <View className="grow basis-[65%]">
          <AppText variant="bodyStrong">{horse.name}</AppText>
          <AppText variant="caption" color="tertiary">
            {joinFacts(horse.jockey, horse.trainer)}
          </AppText>
        </View>
        <Points points={horse.points} variant="headline" />
      </WrappingRow>
    </Pressable>
  );
}

function Points({
  points,
  variant,
}: {
  points: number;
  variant: 'display' | 'headline';
}): ReactElement {
  return (
    <View className="ml-auto items-end">
      <AppText variant={variant} isTabular>
        {points.toLocaleString('en-US')}
      </AppText>
      <AppText variant="caption" color="tertiary">
        {points === 1 ? 'point' : 'points'}
      </AppText>
    </View>
  );
}
