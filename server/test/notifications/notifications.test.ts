import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/common/time.js';
import { NotificationsService } from '../../src/notifications/notifications.service.js';
import { createVisitor, type TestUser } from '../factories/users.js';
import { runJobs } from '../support/jobs.js';
import { app, clock, database, standIns } from '../support/test-server.js';

const { pushService } = standIns;

function notifyUser({ id: userId }: TestUser, title = 'Order ready', body = 'Come and get it.') {
  const notification = { userId, title, body, path: '/orders/1' };
  return app.get(NotificationsService).notifyUser(database, notification);
}

async function createVisitorWithDevice(token = `ExponentPushToken[${randomUUID()}]`) {
  const visitor = await createVisitor();
  await visitor.api.put('/notifications/push-token').send({ token }).expect(204);
  return { visitor, token };
}

beforeEach(() => {
  pushService.isAvailable = true;
});

describe('inbox', () => {
  it('lists only the notifications of the caller, newest first', async () => {
    const visitor = await createVisitor();
    await notifyUser(visitor, 'First');
    await notifyUser(visitor, 'Second');
    await notifyUser(await createVisitor());

    const { body } = await visitor.api.get('/notifications');

    expect(body.items).toMatchObject([{ title: 'Second' }, { title: 'First' }]);
  });

  it('marks a notification as read only for its owner', async () => {
    const visitor = await createVisitor();
    await notifyUser(visitor);
    const getNewest = async () => (await visitor.api.get('/notifications')).body.items[0];
    const request = { notificationIds: [(await getNewest()).id] };

    await (await createVisitor()).api.post('/notifications/read').send(request).expect(204);
    expect((await getNewest()).isRead).toBe(false);
    await visitor.api.post('/notifications/read').send(request).expect(204);
    expect((await getNewest()).isRead).toBe(true);
  });
});

describe('push', () => {
  it.each([10, 2000])('sends a body of %i characters with its path', async (bodyLength) => {
    const { visitor, token } = await createVisitorWithDevice();
    await notifyUser(visitor, 'Order ready', 'x'.repeat(bodyLength));

    await runJobs();

    expect(pushService.findMessages(token)).toMatchObject([
      { title: 'Order ready', data: { path: '/orders/1' } },
    ]);
  });

  it.each(['/auth/session', '/notifications/push-token'])(
    'drops a queued push after DELETE %s',
    async (path) => {
      const { visitor, token } = await createVisitorWithDevice();
      await notifyUser(visitor);
      await visitor.api.delete(path).expect(204);

      await runJobs();

      expect(pushService.findMessages(token)).toEqual([]);
    },
  );

  it('moves a token to the account that registered it last', async () => {
    const { visitor: previousOwner, token } = await createVisitorWithDevice();
    const { visitor: currentOwner } = await createVisitorWithDevice(token);
    await notifyUser(previousOwner, 'Previous');
    await notifyUser(currentOwner, 'Current');

    await runJobs();

    expect(pushService.findMessages(token)).toMatchObject([{ title: 'Current' }]);
  });

  it.each([
    { outageHours: 1, messageCount: 1 },
    { outageHours: 2, messageCount: 0 },
  ])('sends $messageCount after an outage of $outageHours h', async (expected) => {
    const { visitor, token } = await createVisitorWithDevice();
    await notifyUser(visitor);
    pushService.isAvailable = false;
    await runJobs();

    pushService.isAvailable = true;
    clock.advanceTime(expected.outageHours * HOUR_MS);
    await runJobs();

    expect(pushService.findMessages(token)).toHaveLength(expected.messageCount);
  });

  it.each(['ticket', 'receipt'])(
    'deletes a token on DeviceNotRegistered in the %s',
    async (source) => {
      const { visitor, token } = await createVisitorWithDevice();
      await notifyUser(visitor, 'Before');
      if (source === 'receipt') await runJobs();
      pushService.unregisteredTokens.add(token);
      await runJobs();

      pushService.unregisteredTokens.delete(token);
      await notifyUser(visitor, 'After');
      await runJobs();

      expect(pushService.findMessages(token).map(({ title }) => title)).not.toContain('After');
    },
  );

  it('returns 400 for a token that is not an Expo push token', async () => {
    const { api } = await createVisitor();

    expect((await api.put('/notifications/push-token').send({ token: 'abc' })).status).toBe(400);
  });
});
