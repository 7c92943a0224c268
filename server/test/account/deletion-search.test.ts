import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/common/time.js';
import { media } from '../../src/media/media.table.js';
import { tourVisits } from '../../src/tour/tour.table.js';
import { createFoodOrder } from '../factories/food.js';
import { createImage } from '../factories/media.js';
import { createPoi } from '../factories/pois.js';
import { createHorse } from '../factories/racing.js';
import { createRequest } from '../factories/requests.js';
import { createGrantProof, exchangeGrant } from '../factories/social-sign-in.js';
import { createTicket } from '../factories/tickets.js';
import { acceptTransfer, sendTickets } from '../factories/transfers.js';
import { createStaffMember, createVisitor } from '../factories/users.js';
import { guestApi } from '../support/api.js';
import { runJobs } from '../support/jobs.js';
import { searchDatabase } from '../support/search-database.js';
import { clock, database } from '../support/test-server.js';

// Each function stores one area's data for `visitor`, and returns the texts that identify it.

async function storeSignInData({ email }) {
  await guestApi.post('/auth/code').send({ email }).expect(200);
  await exchangeGrant(await createGrantProof('apple', { email }, { sub: 'apple-subject' }));
  await createGrantProof('google', { email }, { sub: 'google-subject' });
  return ['apple-subject', 'google-subject'];
}

async function storeTransferData(visitor) {
  const friend = await createVisitor();
  const ownTicket = await createTicket({ owner: visitor });
  const outgoing = await sendTickets(visitor, [ownTicket], friend.email, 'outgoing-note');
  await acceptTransfer(friend, outgoing.body).expect(200);
  await sendTickets(friend, [ownTicket], visitor.email, 'incoming-note').expect(201);
  return ['outgoing-note', 'incoming-note'];
}

async function storePushData(visitor) {
  const token = 'ExponentPushToken[visitor-phone]';
  await visitor.api.put('/notifications/push-token').send({ token }).expect(204);
  const reminders = { pushToken: token, raceIds: [], horseIds: [(await createHorse()).id] };
  await guestApi.put('/race-reminders').send(reminders).expect(204);
  return [token];
}

async function storeOrderData(visitor) {
  const { id } = await createFoodOrder({ owner: visitor });
  await visitor.api.post(`/orders/${id}/cancel`).expect(200);
  await runJobs();
  return [];
}

async function storeRefundData(visitor) {
  const { purchaseId } = await createTicket({ owner: visitor });
  const admin = await createStaffMember('admin');
  const reason = 'Called from 502-555-0142 about a hospital stay.';
  await admin.api.post(`/staff/purchases/${purchaseId}/refund`).send({ reason }).expect(200);
  await runJobs();
  return [reason];
}

async function storeRequestData(visitor) {
  const fields = { description: 'I lost my monogrammed scarf.', locationText: 'request-location' };
  const { id: requestId } = await createRequest({
    visitor,
    fields,
    photo: await createImage().jpeg().toBuffer(),
  });
  // A staff action also writes to the audit log.
  const staffMember = await createStaffMember('guest_services');
  const reply = { text: 'We found it, Marisol.' };
  await staffMember.api.post(`/staff/requests/${requestId}/reply`).send(reply).expect(200);
  const photos = await database.select({ id: media.id }).from(media);
  return [...Object.values(fields), ...photos.map(({ id }) => id)];
}

async function storeMapData(visitor) {
  const now = clock.getTime();
  const pin = { lat: 38.1654321, lng: -84.62, note: 'car-pin-note', level: null, pinnedAt: now };
  await visitor.api.put('/car-pin').send({ pin, changedAt: now }).expect(200);
  const { id: landmarkPoiId } = await createPoi({ type: 'landmark' });
  await database
    .insert(tourVisits)
    .values({ userId: visitor.id, landmarkPoiId, visited: true, changedAt: now });
  return [pin.note, String(pin.lat)];
}

describe('account deletion', () => {
  it('leaves no personal data in any table, job or stored photo', async () => {
    const visitor = await createVisitor({ displayName: 'Marisol Quennell' });
    await createTicket({ owner: visitor });
    clock.advanceTime(8 * DAY_MS);
    const personalData = [
      visitor.id,
      visitor.email,
      'Marisol',
      ...(await storeOrderData(visitor)),
      ...(await storeRefundData(visitor)),
      ...(await storeSignInData(visitor)),
      ...(await storePushData(visitor)),
      ...(await storeTransferData(visitor)),
      ...(await storeRequestData(visitor)),
      ...(await storeMapData(visitor)),
    ];
    for (const text of personalData) expect(await searchDatabase([text])).not.toEqual([]);

    await visitor.api.delete('/account').expect(204);

    expect(await searchDatabase(personalData)).toEqual([]);
  });
});
