import type { ReactElement } from 'react';
import { formatPedigree } from '@/domain/racing/raceText';
import { useReminder } from '@/hooks/racing/useReminder';
import type { Horse } from '@/types/racing';
import { ReminderHeading } from './ReminderHeading';

export function HorseHeading({ horse }: { horse: Horse }): ReactElement {
  const reminder = useReminder('horseIds', horse.id, 'each race');
  return (
    <ReminderHeading
      title={horse.name}
      subtitle={formatPedigree(horse.sire, horse.dam)}
      reminder={reminder}
      buttonLabel={reminder.isSet ? 'Following' : 'Follow'}
    />
  );
}
