import { createEventSummary } from '../../../test/factories/events';
import { createRace } from '../../../test/factories/racing';
import { getVisitPhase } from '../visitPhase';

const event = createEventSummary({
  gatesOpenAt: '2027-05-01T10:30:00-04:00',
  startsAt: '2027-05-01T12:00:00-04:00',
  endsAt: '2027-05-01T19:00:00-04:00',
});

describe('getVisitPhase', () => {
  it.each([
    ['2027-04-30T23:59:00-04:00', 'off_season'],
    ['2027-05-01T10:29:00-04:00', 'before_gates'],
    ['2027-05-01T10:30:00-04:00', 'racing'],
    ['2027-05-01T19:00:00-04:00', 'after_racing'],
    ['2027-05-01T23:00:00-04:00', 'off_season'],
  ])('at %s returns %s', (time, expectedPhase) => {
    expect(getVisitPhase([event], undefined, Date.parse(time))).toBe(expectedPhase);
  });

  it('returns after_racing once the last race is official', () => {
    const card = { date: '2027-05-01', items: [createRace({ status: 'official' })] };

    expect(getVisitPhase([event], card, Date.parse('2027-05-01T18:00:00-04:00'))).toBe(
      'after_racing',
    );
  });
});
