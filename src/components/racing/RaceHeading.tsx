import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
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
  const purse = race.purseDollars ? formatShortMoney(race.purseDollars * 100) : null;
  const factLines = [
    joinFacts(day !== 'Today' && day, formatTime(race.postTime), race.distance),
    joinFacts(formatSurface(race), purse),
  ];
  return (
    <>
      <View className="mb-1 gap-0.5">
        <AppText role="heading" variant="display">
          {getRaceName(race)}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="label" color="secondary" className="shrink grow basis-1/2">
            {factLines.filter(Boolean).join('\n')}
          </AppText>
          {hasReminderControl && <ReminderButton reminder={reminder} label="Remind me" />}
        </View>
      </View>
      {hasReminderControl && <ReminderStatus reminder={reminder} />}
    </>
  );
}
