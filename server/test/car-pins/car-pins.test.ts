import { describe, expect, it } from 'vitest';
import { addMilliseconds, MINUTE_MS } from '../../src/common/time.js';
import { createVisitor } from '../factories/users.js';
import { clock } from '../support/test-server.js';

const pin = {
  lat: 38.16,
  lng: -84.62,
  note: 'Row 4',
  level: '2',
  pinnedAt: '2027-01-01T10:00:00Z',
};

function putPin(visitor, newPin, minutesFromNow = 0) {
  const changedAt = addMilliseconds(clock.getTime(), minutesFromNow * MINUTE_MS).toISOString();
  return visitor.api.put('/car-pin').send({ pin: newPin, changedAt });
}

describe('car pin', () => {
  it('replaces the pin with a newer one', async () => {
    const visitor = await createVisitor();
    await putPin(visitor, { ...pin, note: 'Old' }, -5);

    await putPin(visitor, pin);

    expect((await visitor.api.get('/car-pin')).body.pin).toEqual(pin);
  });

  it('does not restore a cleared pin from an older change', async () => {
    const visitor = await createVisitor();
    await putPin(visitor, null, -1);

    expect((await putPin(visitor, pin, -5)).body.pin).toBeNull();
  });

  it('caps a future changedAt so that later changes still apply', async () => {
    const visitor = await createVisitor();
    await putPin(visitor, pin, 600);

    expect((await putPin(visitor, null)).body.pin).toBeNull();
  });

  it('does not expose the pin to another visitor', async () => {
    await putPin(await createVisitor(), pin);
    const { api } = await createVisitor();

    expect((await api.get('/car-pin')).body).toEqual({ pin: null, changedAt: null });
  });

  it('stores a note that ends in an unpaired surrogate', async () => {
    const response = await putPin(await createVisitor(), { ...pin, note: 'Row \ud83d' });

    expect(response.body.pin.note).toBe('Row \ufffd');
  });

  it.each([{ lat: 91 }, { note: 'a\0' }, { level: 'x'.repeat(21) }])(
    'rejects %j',
    async (values) => {
      expect((await putPin(await createVisitor(), { ...pin, ...values })).status).toBe(400);
    },
  );
});
