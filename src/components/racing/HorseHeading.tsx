import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PageHeading } from '@/components/ui/PageHeading';
import { formatPedigree } from '@/domain/racing/raceText';
import { useReminder } from '@/hooks/racing/useReminder';
import type { Horse } from '@/types/racing';
import { ReminderButton } from './ReminderButton';
import { ReminderStatus } from './ReminderStatus';

export function HorseHeading({ horse }: { horse: Horse }): ReactElement {
  const reminder = useReminder('horseIds', horse.id, `${horse.name} runs`);
  return (
    <>
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <PageHeading title={horse.name} subtitle={formatPedigree(horse.sire, horse.dam)} />
        </View>
        <ReminderButton reminder={reminder} label={reminder.isSet ? 'Following' : 'Follow'} />
      </View>
      <ReminderStatus reminder={reminder} />
    </>
  );
}
