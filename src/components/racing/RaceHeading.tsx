import type { ReactElement } from 'react';
import { formatShortMoney } from '@/domain/money';
import { formatSurface, getRaceName } from '@/domain/racing/raceText';
import { canSetReminder } from '@/domain/racing/raceTiming';
import { joinFacts } from '@/domain/text';
import { formatDay, formatTime } from '@/domain/venueTime';
import { useReminder } from '@/hooks/racing/useReminder';
import { useNow } from '@/hooks/useNow';
import type { Race } from '@/types/racing';
import { ReminderHeading } from './ReminderHeading';

export function RaceHeading({ race }: { race: Race }): ReactElement {
  const nowMs = useNow();
  const reminder = useReminder('raceIds', race.id, 'post time');
  const day = formatDay(race.postTime, nowMs);
  const purse = race.purseDollars
    ? `${formatShortMoney(race.purseDollars * 100)}\u00A0purse`
    : null;
  const factLines = [
    joinFacts(day !== 'Today' && day, formatTime(race.postTime), race.distance),
    joinFacts(formatSurface(race), purse),
  ];
  return (
    <ReminderHeading
      title={getRaceName(race)}
      subtitle={factLines.filter(Boolean).join('\n')}
      reminder={canSetReminder(race, nowMs) ? reminder : undefined}
      buttonLabel="Remind me"
    />
  );
}
