import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTicketType } from '../factories/events.js';
import { createTickets } from '../factories/tickets.js';
import { createStaffMember, createVisitor } from '../factories/users.js';
import { createLandmarkFeature, importFeatures } from '../factories/venue.js';
import { guestApi } from '../support/api.js';
import { clock, database } from '../support/test-server.js';
import { createPathFeature, createPoiFeature } from './venue-file.factory.js';

const restroom = createPoiFeature('restroom', [50, 5]);
const section = createPoiFeature('section', [60, 5], { type: 'seat_section' });

async function getVenue() {
  return (await guestApi.get('/venue')).body;
}

async function createSectionTicket() {
  await importFeatures(section);
  const owner = await createVisitor();
  const ticketType = await createTicketType({ seatPoiId: 'section', gatePoiId: 'gate' });
  await createTickets(1, { ticketType, owner });
  return owner;
}

beforeEach(async () => {
  await database.execute(sql`truncate pois, paths, venue_maps cascade`);
});

describe('venue import', () => {
  it('publishes a landmark with its image', async () => {
    await importFeatures(createLandmarkFeature('statue'));

    const [landmark] = (await getVenue()).landmarks;

    expect((await guestApi.get(landmark.imageUrl)).type).toBe('image/webp');
  });

  it('reports an unreachable POI', async () => {
    const report = await importFeatures(
      restroom,
      createPathFeature('island', [0, 300], [50, 300]),
      createPoiFeature('isolated', [10, 305]),
    );

    expect(report).toContainEqual(expect.stringMatching(/"isolated".*not connected/));
  });

  it('reports a section without a step-free route', async () => {
    const report = await importFeatures(
      createPathFeature('steps', [100, 0], [100, 80], { type: 'steps' }),
      createPoiFeature('upper', [100, 85], { type: 'seat_section' }),
    );

    expect(report).toContainEqual(expect.stringMatching(/"upper".*no step-free route/));
  });

  it('keeps a ticket active when its section moves', async () => {
    const owner = await createSectionTicket();

    await importFeatures(createPoiFeature('section', [20, 5], { type: 'seat_section' }));

    const { body } = await owner.api.get('/tickets');
    expect(body.items).toMatchObject([{ state: 'active', seatPoiId: 'section' }]);
  });

  it('rejects a file that omits the section of an upcoming event', async () => {
    await createSectionTicket();

    await expect(importFeatures(restroom)).rejects.toThrow(/"section": is missing, but tickets/);
  });

  it('retires the section of an event that has ended', async () => {
    await createSectionTicket();
    clock.setTime(new Date('2100-01-01'));

    const report = await importFeatures(restroom);

    expect(report).toContain('POI "section" is not in the file, and was retired');
  });

  it('reopens a retired POI that returns', async () => {
    await importFeatures(restroom);
    await importFeatures();

    await importFeatures(restroom);

    expect((await guestApi.get('/venue/status')).body.closedPoiIds).toEqual([]);
  });

  it.each([
    ['a missing image', createLandmarkFeature('statue', { image: 'missing.png' })],
    ['a file that is no image', createLandmarkFeature('statue', { image: 'venue.geojson' })],
    ['a changed POI type', createPoiFeature('restroom', [50, 5], { type: 'atm' })],
    ['a NUL character', createPoiFeature('atm', [50, 5], { name: 'A\0' })],
  ])('changes nothing on %s', async (_name, feature) => {
    await importFeatures(restroom);
    const venue = await getVenue();

    await expect(importFeatures(section, feature)).rejects.toThrow('Invalid venue file');

    expect(await getVenue()).toEqual(venue);
  });

  it('keeps closures', async () => {
    await importFeatures(restroom);
    const { api } = await createStaffMember('guest_services');
    await api.put('/staff/pois/restroom').send({ open: false });
    await api.put('/staff/paths/main-walk').send({ open: false });

    await importFeatures(restroom, section);

    expect((await guestApi.get('/venue/status')).body).toMatchObject({
      closedPoiIds: ['restroom'],
      closedPathIds: ['main-walk'],
    });
  });

  it('keeps a landmark that staff edited', async () => {
    await importFeatures(createLandmarkFeature('statue'));
    const { api } = await createStaffMember('editor');
    const { body } = await api.get('/staff/landmarks/statue');
    await api.put('/staff/landmarks/statue').send({ ...body, story: 'Edited.' });

    await importFeatures(createLandmarkFeature('statue'));

    expect((await getVenue()).landmarks[0].story).toBe('Edited.');
  });
});
