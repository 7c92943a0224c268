import { describe, expect, it } from 'vitest';
import { formatVenueTime, getVenueDate, parseVenueTime } from '../../src/common/venue-time.js';
import { createEvent } from '../factories/events.js';
import { guestApi } from '../support/api.js';

const TIME_ZONE = 'America/New_York';

describe('venue time', () => {
  it.each([
    ['2028-03-12T06:30:00Z', '2028-03-12T01:30:00-05:00', '2028-03-12T03:30:00-04:00'],
    ['2027-11-07T05:30:00Z', '2027-11-07T01:30:00-04:00', '2027-11-07T01:30:00-05:00'],
  ])('sends each offset across the transition after %s', async (time, gatesOpenAt, startsAt) => {
    const event = await createEvent({ gatesOpenAt: new Date(time) });

    const { body } = await guestApi.get(`/events/${event.id}`);

    expect(body).toMatchObject({ gatesOpenAt, startsAt });
  });

  it.each([
    ['2027-03-14', '01:30', '2027-03-14T06:30:00.000Z'],
    ['2027-03-14', '13:05', '2027-03-14T17:05:00.000Z'],
    ['2027-11-07', '00:30', '2027-11-07T04:30:00.000Z'],
    ['2027-11-07', '13:05', '2027-11-07T18:05:00.000Z'],
  ])('parses %s %s on a daylight-saving day', (date, timeOfDay, expectedTime) => {
    expect(parseVenueTime(date, timeOfDay, TIME_ZONE).toISOString()).toBe(expectedTime);
  });

  it.each([
    ['UTC', '2027-05-01T16:00:00+00:00'],
    ['Asia/Kolkata', '2027-05-01T21:30:00+05:30'],
    ['America/St_Johns', '2027-05-01T13:30:00-02:30'],
  ])('formats the offset of %s', (timeZone, expectedText) => {
    expect(formatVenueTime(new Date('2027-05-01T16:00:00Z'), timeZone)).toBe(expectedText);
  });

  it('keeps the venue date after midnight UTC', () => {
    expect(getVenueDate(new Date('2027-05-02T02:00:00Z'), TIME_ZONE)).toBe('2027-05-01');
  });
});
