import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PageHeading } from '@/components/ui/PageHeading';
import { formatShortMoney } from '@/domain/money';
import { formatSurface, getRaceName } from '@/domain/racing/raceText';
import { canSetReminder } from '@/domain/racing/raceTiming';
import { joinFacts } from '@/domain/text';
import { formatDay, formatTime } from '@/domain/venueTime';
import { useReminder } from '@/hooks/racing/useReminder';
import { useNow } from '@/hooks/useNow';
import type { Race } from '@/types/racing';
import { ReminderButton } from './ReminderButton';
import { ReminderStatus } from './ReminderStatus';

export function RaceHeading({ race }: { race: Race }): ReactElement {
  const nowMs = useNow();
  const reminder = useReminder('raceIds', race.id, 'post time');
  const hasReminderControl = canSetReminder(race, nowMs);
  const day = formatDay(race.postTime, nowMs);
  const purse = race.purseDollars ? `${formatShortMoney(race.purseDollars * 100)} purse` : null;
  const factLines = [
    joinFacts(day !== 'Today' && day, formatTime(race.postTime), race.distance),
    joinFacts(formatSurface(race), purse),
  ];
  return (
    <>
      <View className="flex-row flex-wrap items-start gap-x-2">
        <View className="shrink grow basis-1/2">
          <PageHeading title={getRaceName(race)} subtitle={factLines.filter(Boolean).join('\n')} />
        </View>
        {hasReminderControl && <ReminderButton reminder={reminder} label="Remind me" />}
      </View>
      {hasReminderControl && <ReminderStatus reminder={reminder} />}
    </>
  );
}
