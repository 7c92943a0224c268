import type { ExpoPushMessage } from 'expo-server-sdk';
import { MINUTE_MS, SECOND_MS } from '../../common/time.js';
import { ANDROID_CHANNEL_ID } from '../../notifications/push.service.js';
import type { RaceWithEntries } from '../races.repository.js';
import type { ReminderSubscription } from './reminders.table.js';

const nameListFormat = new Intl.ListFormat('en-US');

/** Undefined when the device has no reminder on the race and follows none of its runners. */
export function createReminderMessage(
  race: RaceWithEntries,
  subscription: ReminderSubscription,
  now: Date,
): ExpoPushMessage | undefined {
  const runnerNames = race.entries
    .filter(({ scratched, alsoEligible }) => !scratched && !alsoEligible)
    .filter(({ horseId }) => subscription.horseIds.includes(horseId))
    .map(({ horseName, programNumber }) => `${horseName} (No. ${programNumber})`);
  if (runnerNames.length === 0 && !subscription.raceIds.includes(race.id)) return undefined;

  const remainingMs = race.postTime.getTime() - now.getTime();
  const raceName = race.name || `Race ${race.number}`;
  return {
    to: subscription.pushToken,
    title: `Race ${race.number}: ${Math.ceil(remainingMs / MINUTE_MS)} min to post`,
    body:
      runnerNames.length > 0
        ? `Watch ${nameListFormat.format(runnerNames)} in ${raceName}.`
        : `${raceName} is coming up.`,
    data: { path: `/races/${race.id}` },
    // A phone that regains signal after the post time gets no stale reminder.
    ttl: Math.ceil(remainingMs / SECOND_MS),
    sound: 'default',
    priority: 'high',
    channelId: ANDROID_CHANNEL_ID,
  };
}
