import { formatDay, formatTime } from '../venueTime';

describe('venue time on a phone in Tokyo', () => {
  it('runs in the Tokyo zone', () => {
    expect(new Date('2027-05-01T00:00:00Z').getHours()).toBe(9);
  });

  it.each([
    ['2027-05-01T20:30:00-04:00', '8:30\u00a0pm'],
    ['2027-03-14T01:30:00-05:00', '1:30\u00a0am'],
    ['2027-03-14T03:30:00-04:00', '3:30\u00a0am'],
    ['2027-11-07T01:30:00-04:00', '1:30\u00a0am'],
    ['2027-11-07T13:00:00-05:00', '1:00\u00a0pm'],
  ])('formats %s as %s', (timestamp, expectedTime) => {
    expect(formatTime(timestamp)).toBe(expectedTime);
  });

  it('compares days on the venue calendar', () => {
    const nowMs = Date.parse('2027-05-01T09:00:00-04:00');

    expect(formatDay('2027-05-01T20:30:00-04:00', nowMs)).toBe('Today');
  });
});
