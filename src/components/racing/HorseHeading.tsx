import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PageHeading } from '@/components/ui/PageHeading';
import { formatPedigree } from '@/domain/racing/raceText';
import { useReminder } from '@/hooks/racing/useReminder';
import type { Horse } from '@/types/racing';
import { ReminderButton } from './ReminderButton';
import { ReminderStatus } from './ReminderStatus';

export function HorseHeading({ horse }: { horse: Horse }): ReactElement {
  const reminder = useReminder('horseIds', horse.id, 'each race');
  return (
    <>
      <View className="flex-row flex-wrap items-start gap-x-2">
        <View className="shrink grow basis-1/2">
          <PageHeading title={horse.name} subtitle={formatPedigree(horse.sire, horse.dam)} />
        </View>
        <ReminderButton reminder={reminder} label={reminder.isSet ? 'Following' : 'Follow'} />
      </View>
      <ReminderStatus reminder={reminder} />
    </>
  );
}
