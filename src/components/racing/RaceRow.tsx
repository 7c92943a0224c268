import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { getFinishers } from '@/domain/racing/entries';
import { getRaceName } from '@/domain/racing/raceText';
import { joinFacts } from '@/domain/text';
import { formatTime } from '@/domain/venueTime';
import type { Race } from '@/types/racing';
import { RaceStatusBadge } from './RaceStatusBadge';
import { SaddleCloth } from './SaddleCloth';

export function RaceRow({ race }: { race: Race }): ReactElement {
  const router = useRouter();
  const winners = getFinishers(race).filter(({ finishPosition }) => finishPosition === 1);
  const isUpcoming = race.status === 'upcoming';
  const hasStatusBadge = race.status === 'off' || race.status === 'cancelled';
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/races/${race.id}`)}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <View
        className={`min-h-11 min-w-11 items-center justify-center rounded-input px-1 py-1 ${isUpcoming ? 'bg-tint' : 'bg-muted'}`}
      >
        <AppText variant="caption" color={isUpcoming ? 'brandPressed' : 'secondary'}>
          Race
        </AppText>
        <AppText
          variant="headline"
          color={isUpcoming ? 'brandPressed' : 'secondary'}
          className="-mt-0.5"
        >
          {race.number}
        </AppText>
      </View>
      <WrappingRow className="flex-1 gap-y-1">
        <View className="grow basis-[55%] gap-0.5">
          <AppText variant="bodyStrong">{getRaceName(race)}</AppText>
          {winners.map(({ id, programNumber, horseName }) => (
            <View key={id} className="flex-row items-center gap-1.5">
              <SaddleCloth programNumber={programNumber} size={20} />
              <AppText
                variant="label"
                color="secondary"
                className="shrink"
              >{`${horseName} won`}</AppText>
            </View>
          ))}
          {winners.length === 0 && (
            <AppText variant="label" color="tertiary">
              {joinFacts(hasStatusBadge && formatTime(race.postTime), race.distance, race.surface)}
            </AppText>
          )}
        </View>
        {hasStatusBadge ? (
          <RaceStatusBadge race={race} />
        ) : (
          <AppText
            variant={isUpcoming ? 'bodyStrong' : 'body'}
            color={isUpcoming ? 'primary' : 'tertiary'}
            isTabular
          >
            {formatTime(race.postTime)}
          </AppText>
        )}
      </WrappingRow>
    </Pressable>
  );
}
