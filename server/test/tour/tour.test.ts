import { beforeAll, describe, expect, it } from 'vitest';
import { addMilliseconds, MINUTE_MS } from '../../src/common/time.js';
import { createVisitor } from '../factories/users.js';
import { createLandmarkFeature, importFeatures } from '../factories/venue.js';
import { clock } from '../support/test-server.js';

function putVisit(visitor, poiId, visited, minutesFromNow = 0) {
  const changedAt = addMilliseconds(clock.getTime(), minutesFromNow * MINUTE_MS).toISOString();
  return visitor.api.put(`/tour/visits/${poiId}`).send({ visited, changedAt });
}

beforeAll(() => importFeatures(createLandmarkFeature('statue')));

describe('tour progress', () => {
  it('lists only the visits of the caller', async () => {
    const [visitor, otherVisitor] = [await createVisitor(), await createVisitor()];
    await putVisit(visitor, 'statue', true);

    expect((await visitor.api.get('/tour/visits')).body.items).toMatchObject([
      { landmarkPoiId: 'statue', visited: true },
    ]);
    expect((await otherVisitor.api.get('/tour/visits')).body.items).toEqual([]);
  });

  it('ignores a change older than the stored one', async () => {
    const visitor = await createVisitor();
    await putVisit(visitor, 'statue', false);

    const response = await putVisit(visitor, 'statue', true, -5);

    expect(response.body.items).toMatchObject([{ visited: false }]);
  });

  it('returns 404 for a POI that is no landmark', async () => {
    expect((await putVisit(await createVisitor(), 'gate', true)).status).toBe(404);
  });
});
