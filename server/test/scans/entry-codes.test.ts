import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { SECOND_MS } from '../../src/common/time.js';
import { createEntryCode, createEntrySecret } from '../../src/tickets/entry-code.js';
import { createEvent } from '../factories/events.js';
import { createPoi } from '../factories/pois.js';
import { createTicket, scanEntryCode } from '../factories/tickets.js';
import { createStaffMember, createVisitor } from '../factories/users.js';
import { clock } from '../support/test-server.js';

async function createCurrentCode(options) {
  const ticket = await createTicket(options);
  return { ticket, code: createEntryCode(ticket, clock.getTime()), eventId: ticket.eventId };
}

async function getScanResult(code, eventId) {
  const { body } = await scanEntryCode(code, eventId);
  return body.result;
}

describe('POST /staff/scans', () => {
  it.each([
    [-6, 'expired_code'],
    [-5, 'admitted'],
    [34, 'admitted'],
    [35, 'expired_code'],
  ])('at %i s from the window start returns %s', async (offsetSeconds, expectedResult) => {
    const { code, eventId } = await createCurrentCode();

    clock.advanceTime(offsetSeconds * SECOND_MS);

    expect(await getScanResult(code, eventId)).toBe(expectedResult);
  });

  it('admits exactly one of 6 concurrent scans', async () => {
    const { code, eventId } = await createCurrentCode();

    const results = await Promise.all(
      Array.from({ length: 6 }, () => getScanResult(code, eventId)),
    );

    expect(results.sort()).toEqual(['admitted', ...Array(5).fill('already_admitted')]);
  });

  it('returns the first answer to a retry, also after the code expired', async () => {
    const { code, eventId } = await createCurrentCode();
    const { api } = await createStaffMember('gate');
    const body = { code, eventId, gatePoiId: (await createPoi({ type: 'gate' })).id };
    const key = randomUUID();
    const firstResponse = await api.post('/staff/scans').set('Idempotency-Key', key).send(body);
    clock.advanceTime(60 * SECOND_MS);

    const retryResponse = await api.post('/staff/scans').set('Idempotency-Key', key).send(body);

    expect(retryResponse.body).toMatchObject({ id: firstResponse.body.id, result: 'admitted' });
  });

  it('refuses a ticket for another event with wrong_event, and leaves it usable', async () => {
    const { code, eventId } = await createCurrentCode();
    const otherEvent = await createEvent();

    expect(await getScanResult(code, otherEvent.id)).toBe('wrong_event');
    expect(await getScanResult(code, eventId)).toBe('admitted');
  });

  it('refuses a code signed with another secret', async () => {
    const ticket = await createTicket();
    const code = createEntryCode({ ...ticket, entrySecret: createEntrySecret() }, clock.getTime());

    expect(await getScanResult(code, ticket.eventId)).toBe('invalid_signature');
  });

  it('admits a code whose letter case a scanner inverted', async () => {
    const { code, eventId } = await createCurrentCode();

    expect(await getScanResult(code.toUpperCase(), eventId)).toBe('admitted');
  });

  it.each(['', 'https://example.com', 'hs1.\0'])('returns unknown_ticket for %j', async (code) => {
    const event = await createEvent();

    expect(await getScanResult(code, event.id)).toBe('unknown_ticket');
  });

  it('keeps an admitted ticket’s seat and withholds its secret', async () => {
    const owner = await createVisitor();
    const { code, eventId } = await createCurrentCode({ owner });
    await scanEntryCode(code, eventId);

    const { body } = await owner.api.get('/tickets');

    expect(body.items).toMatchObject([{ state: 'used', row: 'A', seat: '1', entrySecret: null }]);
  });
});
