import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import { raceDateSchema } from '../races.dto.js';
import { CardError } from './card-error.js';

dayjs.extend(customParseFormat);

// Matched after separators become spaces and leading zeros are removed.
const DATE_FORMATS = [
  'YYYY M D',
  'YYYYMMDD',
  ...['M D', 'D M', 'D MMM', 'D MMMM', 'MMM D', 'MMMM D'].flatMap((dayAndMonth) => [
    `${dayAndMonth} YYYY`,
    `${dayAndMonth} YY`,
  ]),
];

// A spreadsheet stores a date as a count of days, and a time as a fraction of a day.
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;
const SERIAL_TIME_PATTERN = /^(0|\d{5})[.,]\d+$/;

const TIME_PATTERN =
  /^(?<hour>\d{1,2})(?:[:.](?<minute>[0-5]\d)(?::[0-5]\d)?)? ?(?:(?<meridiem>[ap])\.?(?:m\.?)?)?$/i;

/** Returns YYYY-MM-DD. `cardDate` decides between the two readings of 5/1/2027. */
export function parseDateCell(text: string, cardDate?: string): string {
  if (SERIAL_DATE_PATTERN.test(text)) throw createSerialNumberError(text, 'date');
  const dates = findDateReadings(text);
  const [date] = dates;
  if (!date) throw new CardError(`“${text}” is not a date. Write it as 2027-05-01.`);
  if (cardDate) {
    if (dates.includes(cardDate)) return cardDate;
    throw new CardError(`“${text}” is not the chosen card date, ${cardDate}.`);
  }
  if (dates.length === 1) return date;
  throw new CardError(`“${text}” could be ${dates.join(' or ')}. Choose the card date.`);
}

function findDateReadings(text: string): string[] {
  const words = text
    .replace(/[ T]00:00(:00)?$/, '')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i, '')
    .split(/[-/., ]+/)
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1).toLowerCase())
    .map((word) => word.replace(/^0(?=\d$)/, ''));
  const dates = DATE_FORMATS.map((format) => dayjs(words.join(' '), format, true))
    .map((reading) => reading.format('YYYY-MM-DD'))
    .filter((date) => raceDateSchema.safeParse(date).success);
  return [...new Set(dates)].sort();
}

/** Returns HH:mm on a 24-hour clock. */
export function parseTimeCell(text: string): string {
  if (SERIAL_TIME_PATTERN.test(text)) throw createSerialNumberError(text, 'time');
  const { hour: hourText, minute, meridiem } = TIME_PATTERN.exec(text)?.groups ?? {};
  const hour = Number(hourText);
  const isValid = meridiem ? hour >= 1 && hour <= 12 : hour <= 23 && minute !== undefined;
  if (!isValid) throw new CardError(`“${text}” is not a time such as 1:05 PM or 13:05.`);
  if (!meridiem && hourText?.length === 1 && hour > 0) {
    throw new CardError(`“${text}” could be morning or afternoon. Add AM or PM.`);
  }
  const clockHour = meridiem ? (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : hour;
  return `${String(clockHour).padStart(2, '0')}:${minute ?? '00'}`;
}

function createSerialNumberError(text: string, cellFormat: 'date' | 'time'): CardError {
  return new CardError(
    `“${text}” is a spreadsheet’s number for a ${cellFormat}. Format the column as a ${cellFormat} and save the file again.`,
  );
}
