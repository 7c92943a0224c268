import { createRace } from '../../../../test/factories/racing';
import { getSaddleClothColors } from '../entries';
import { formatCardDate, formatOrdinal } from '../raceText';
import { findNextRace, getMinutesToPost } from '../raceTiming';
import { createWagerUrl } from '../wagering';

const race = createRace({ date: '2027-05-01', postTime: '2027-05-01T20:30:00-04:00' });

function getTimeMs(timeOfDay: string) {
  return Date.parse(`2027-05-01T${timeOfDay}-04:00`);
}

describe('getMinutesToPost', () => {
  it.each([
    ['20:16:00', 14],
    ['20:29:30', 1],
    ['20:30:00', 0],
    ['20:45:00', 0],
  ])('at %s is %i, and never negative', (timeOfDay, expected) => {
    expect(getMinutesToPost(race, getTimeMs(timeOfDay))).toBe(expected);
  });
});

describe('findNextRace', () => {
  it('returns an upcoming race whose post time has passed', () => {
    expect(findNextRace([{ ...race, status: 'off' }, race], getTimeMs('20:40:00'))).toBe(race);
  });

  it('ignores an upcoming race in a card cached hours ago', () => {
    expect(findNextRace([race], getTimeMs('23:45:00'))).toBeUndefined();
  });
});

describe('venue date', () => {
  it('labels the card Today at 8:30 pm, when the UTC date has changed', () => {
    const calendar = { items: [race.date], currentDate: race.date, venueTime: race.postTime };

    expect(formatCardDate(race.date, calendar, getTimeMs('20:30:00'))).toBe('Today');
  });

  it('puts the card date of an 8:30 pm race in the partner URL', () => {
    expect(createWagerUrl('https://partner.example/{date}/{race}', race)).toBe(
      'https://partner.example/2027-05-01/7',
    );
  });
});

describe('getSaddleClothColors', () => {
  it('keys on the integer of a coupled program number', () => {
    expect(getSaddleClothColors('1A').cloth).toBe('#D0021B');
  });

  it.each(['21', 'AE1'])('is neutral for %s', (programNumber) => {
    expect(getSaddleClothColors(programNumber).cloth).toBe('#475569');
  });
});

it('formats ordinals, including the teens', () => {
  expect([1, 2, 3, 4, 10, 11, 13, 21].map(formatOrdinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 10th 11th 13th 21st',
  );
});
