import { useRouter } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { isOpenForWagers } from '@/domain/racing/wagering';
import { useIsWageringOffered } from '@/hooks/racing/useIsWageringOffered';
import type { Race } from '@/types/racing';

interface RaceActionsProps {
  race: Race;
  /** The whole card, in running order. */
  races: Race[];
}

export function RaceActions({ race, races }: RaceActionsProps): ReactElement {
  const router = useRouter();
  const isWageringOffered = useIsWageringOffered();
  const raceIndex = races.indexOf(race);
  return (
    <View className="-mx-2 min-h-12 flex-row items-center gap-1">
      <AdjacentRaceButton direction="Previous" race={races[raceIndex - 1]} />
      {isWageringOffered && isOpenForWagers(race) ? (
        <Button
          label="Wager on this race"
          trailingIcon={ArrowUpRight}
          className="flex-1"
          onPress={() => router.push({ pathname: '/races/wager', params: { raceId: race.id } })}
        />
      ) : (
        <AppText variant="label" color="secondary" className="flex-1 text-center">
          {isWageringOffered ? 'Wagering has closed' : `${raceIndex + 1} of ${races.length}`}
        </AppText>
      )}
      <AdjacentRaceButton direction="Next" race={races[raceIndex + 1]} />
    </View>
  );
}

interface AdjacentRaceButtonProps {
  direction: 'Previous' | 'Next';
  race: Race | undefined;
}

function AdjacentRaceButton({ direction, race }: AdjacentRaceButtonProps): ReactElement {
  const router = useRouter();
  if (!race) return <View className="w-11" />;
  return (
    <IconButton
      icon={direction === 'Next' ? ChevronRight : ChevronLeft}
      label={`${direction} race`}
      onPress={() => router.setParams({ id: race.id })}
    />
  );
}
