import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { RemindersService } from '../../src/racing/reminders/reminders.service.js';
import { reminderSubscriptions } from '../../src/racing/reminders/reminders.table.js';
import { createEntry, createHorse, createRace, deleteRacingData } from '../factories/racing.js';
import { createStaffMember } from '../factories/users.js';
import { guestApi } from '../support/api.js';
import { runJobs } from '../support/jobs.js';
import { app, clock, database, standIns } from '../support/test-server.js';

const { api: editorApi } = await createStaffMember('editor');

beforeEach(async () => {
  await deleteRacingData();
  await database.delete(reminderSubscriptions);
});

async function createSubscription(values, pushToken = `ExponentPushToken[${randomUUID()}]`) {
  await guestApi
    .put('/race-reminders')
    .send({ pushToken, raceIds: [], horseIds: [], ...values })
    .expect(204);
  return pushToken;
}

/** Runs the recurring job at `timeOfDay`. A race from createRace posts at 13:00. */
async function receiveMessages(pushToken, timeOfDay) {
  clock.setTime(`2027-05-01T${timeOfDay}:00-04:00`);
  await app.get(RemindersService).enqueueDueReminders();
  await runJobs();
  return standIns.pushService.findMessages(pushToken);
}

function setPostTime(race, timeOfDay) {
  return editorApi
    .put(`/staff/races/${race.id}`)
    .send({ ...race, postTime: `2027-05-01T${timeOfDay}:00-04:00` })
    .expect(200);
}

describe('race reminders', () => {
  it('sends a guest one push, 10 minutes before the post time', async () => {
    const race = await createRace();
    const pushToken = await createSubscription({ raceIds: [race.id] });

    expect(await receiveMessages(pushToken, '12:49')).toEqual([]);
    await receiveMessages(pushToken, '12:50');
    expect(await receiveMessages(pushToken, '12:51')).toMatchObject([
      { title: 'Race 1: 10 min to post', data: { path: `/races/${race.id}` }, ttl: 600 },
    ]);
  });

  it('moves with the post time', async () => {
    const race = await createRace();
    const pushToken = await createSubscription({ raceIds: [race.id] });

    await setPostTime(race, '13:15');

    expect(await receiveMessages(pushToken, '12:50')).toHaveLength(0);
    expect(await receiveMessages(pushToken, '13:05')).toHaveLength(1);
  });

  it('sends again when an announced race is delayed by an hour', async () => {
    const race = await createRace();
    const pushToken = await createSubscription({ raceIds: [race.id] });
    await receiveMessages(pushToken, '12:50');

    await setPostTime(race, '14:00');

    expect(await receiveMessages(pushToken, '13:50')).toHaveLength(2);
  });

  it('names a followed horse that was entered after the subscription', async () => {
    const { id: horseId } = await createHorse({ name: 'Night Ferry' });
    const pushToken = await createSubscription({ horseIds: [horseId] });
    await createEntry(await createRace(), '5', { horseId });

    expect(await receiveMessages(pushToken, '12:50')).toMatchObject([
      { body: 'Watch Night Ferry (No. 5) in Bluegrass Sprint.' },
    ]);
  });

  it('is withdrawn when the followed horse is scratched', async () => {
    const entry = await createEntry(await createRace(), '5');
    const pushToken = await createSubscription({ horseIds: [entry.horseId] });

    await editorApi.post(`/staff/entries/${entry.id}/scratch`);

    expect(await receiveMessages(pushToken, '12:50')).toEqual([]);
  });

  it('is withdrawn when the race is cancelled', async () => {
    const race = await createRace();
    const pushToken = await createSubscription({ raceIds: [race.id] });

    await editorApi.post(`/staff/races/${race.id}/set-status`).send({ status: 'cancelled' });

    expect(await receiveMessages(pushToken, '12:50')).toEqual([]);
  });

  it('deletes the subscription when both lists are empty', async () => {
    await createSubscription({}, await createSubscription({ raceIds: [randomUUID()] }));

    expect(await database.$count(reminderSubscriptions)).toBe(0);
  });

  it('deletes the subscription on a DeviceNotRegistered receipt', async () => {
    const pushToken = await createSubscription({ raceIds: [(await createRace()).id] });
    await receiveMessages(pushToken, '12:50');
    standIns.pushService.unregisteredTokens.add(pushToken);

    await runJobs();

    expect(await database.$count(reminderSubscriptions)).toBe(0);
  });

  it('reaches more devices than one Expo batch holds', async () => {
    const race = await createRace();
    const pushTokens = await Promise.all(
      Array.from({ length: 101 }, () => createSubscription({ raceIds: [race.id] })),
    );

    await receiveMessages(pushTokens[0], '12:50');

    expect(pushTokens.flatMap((token) => standIns.pushService.findMessages(token))).toHaveLength(
      101,
    );
  });
});
