import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { getRaceName } from '@/domain/racing/raceText';
import { joinFacts } from '@/domain/text';
import { formatDate, formatDay, formatTime } from '@/domain/venueTime';
import { useNow } from '@/hooks/useNow';
import type { Horse } from '@/types/racing';
import { PositionDisc } from './PositionDisc';
import { SaddleCloth } from './SaddleCloth';

export function HorseRaces({ horse }: { horse: Horse }): ReactElement {
  const router = useRouter();
  const nowMs = useNow();
  return (
    <>
      {horse.upcomingRaces.length > 0 && (
        <>
          <SectionHeading title="Entered in" />
          <RowGroup>
            {horse.upcomingRaces.map((race) => (
              <ListRow
                key={race.id}
                leading={
                  <SaddleCloth
                    programNumber={race.programNumber}
                    isScratched={race.scratched}
                    size={40}
                  />
                }
                title={getRaceName(race)}
                subtitle={joinFacts(formatDay(race.postTime, nowMs), formatTime(race.postTime))}
                trailing={race.scratched && <Badge label="Scratched" tone="danger" />}
                onPress={() => router.push(`/races/${race.id}`)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeading title="Recent races" />
      {horse.recentRaces.length === 0 ? (
        <AppText color="secondary">No results at this track yet.</AppText>
      ) : (
        <RowGroup>
          {horse.recentRaces.map((race) => (
            <ListRow
              key={race.id}
              leading={<PositionDisc position={race.finishPosition} />}
              title={getRaceName(race)}
              subtitle={joinFacts(
                formatDate(race.date, 'MMM D, YYYY'),
                race.distance,
                race.surface,
              )}
              onPress={() => router.push(`/races/${race.id}`)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
