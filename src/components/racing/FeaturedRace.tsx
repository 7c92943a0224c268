import { Image } from 'expo-image';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { Card } from '@/components/ui/Card';
import { RACEHORSE_SILHOUETTE } from '@/constants/illustrations';
import { colors } from '@/constants/tokens';
import { countRunners } from '@/domain/racing/entries';
import { formatSurface, getRaceName } from '@/domain/racing/raceText';
import { getMinutesToPost, MAX_COUNTDOWN_MINUTES } from '@/domain/racing/raceTiming';
import { formatCount, joinFacts } from '@/domain/text';
import { formatDay, formatTime } from '@/domain/venueTime';
import { useNow } from '@/hooks/useNow';
import type { Race } from '@/types/racing';

const SILHOUETTE_STYLE = {
  position: 'absolute',
  right: 8,
  bottom: 10,
  width: 150,
  height: 92,
  opacity: 0.18,
} as const;

export function FeaturedRace({ race }: { race: Race }): ReactElement {
  const router = useRouter();
  const nowMs = useNow();
  const minutesToPost = getMinutesToPost(race, nowMs);
  const [figure, unit] =
    minutesToPost <= MAX_COUNTDOWN_MINUTES
      ? [String(minutesToPost), 'min to post']
      : [formatTime(race.postTime), formatDay(race.postTime, nowMs)];
  const runnerCount = countRunners(race);
  const scratchCount = race.entries.filter(({ scratched }) => scratched).length;

  return (
    <Card isFeatured className="" onPress={() => router.push(`/races/${race.id}`)}>
      <View className="gap-1 bg-brand p-4">
        <BrandGradient />
        <Image
          source={RACEHORSE_SILHOUETTE}
          accessibilityLabel=""
          contentFit="contain"
          tintColor={colors.inverse}
          style={SILHOUETTE_STYLE}
        />
        <AppText variant="overline" color="inverse">{`Next up · Race ${race.number}`}</AppText>
        <AppText variant="title" color="inverse">
          {getRaceName(race)}
        </AppText>
        <AppText variant="label" color="inverse">
          {joinFacts(race.distance, formatSurface(race))}
        </AppText>
        <View className="mt-2 flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="display" color="inverse" style={{ fontSize: 40, lineHeight: 46 }}>
            {figure}
          </AppText>
          <AppText variant="bodyStrong" color="inverse">
            {unit}
          </AppText>
        </View>
      </View>
      <View className="min-h-12 flex-row items-center gap-1 px-4 py-2">
        <AppText variant="label" color="secondary" className="flex-1">
          {joinFacts(
            runnerCount > 0 && formatCount(runnerCount, 'runner'),
            scratchCount > 0 && `${scratchCount}\u00A0scratched`,
          )}
        </AppText>
        <AppText variant="labelStrong" color="brand">
          Entries
        </AppText>
        <ChevronRight size={16} color={colors.brand} />
      </View>
    </Card>
  );
}
