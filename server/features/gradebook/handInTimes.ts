import memoize from 'lodash/memoize';
import moment from 'moment';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time';
import type { StudentRow } from './findTable';
import { createGradebookError, quoteCell } from './gradebookError';

const MAX_DATE_LENGTH = 60;
const TIME_OF_DAY =
  /(?:T|\b)(\d{1,2}):(\d\d)(?::(\d\d))?(?:\.\d+)? ?([ap]m)? ?(?:Z|UTC|GMT)?([+-]\d\d:?\d\d)?/i;
const FILLER_WORDS = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b|\bat\b|(?<=\d)(st|nd|rd|th)\b/gi;

// A spreadsheet saves an unformatted date as the number of days since its epoch.
const DATE_SERIAL = /^[45]\d{4}([.,]\d+)?$/;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);

const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'D MMM YYYY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
  'D MMM YY',
];
const DAY_FIRST_FORMATS = [...UNAMBIGUOUS_FORMATS, 'D M YYYY', 'D M YY'];
const MONTH_FIRST_FORMATS = [...UNAMBIGUOUS_FORMATS, 'M D YYYY', 'M D YY'];

/** The first and last millisecond that a cell can mean. They differ for a date with no time. */
type TimeRange = { start: number; end: number };
type DateParser = (cell: string) => TimeRange | undefined;

function createDateParser(formats: string[]): DateParser {
  const parseDay = memoize((text: string) => moment.utc(text, formats, true).valueOf());

  return (cell) => {
    if (DATE_SERIAL.test(cell)) return convertDateSerial(Number(cell.replace(',', '.')));
    if (cell.length > MAX_DATE_LENGTH || !/\d\D+\d/.test(cell)) return undefined;
    const dayText = cell
      .replace(TIME_OF_DAY, ' ')
      .replace(FILLER_WORDS, ' ')
      .replace(/\b0(?=\d\b)/g, '');
    const dayStart = parseDay(dayText.replace(/[\s,./-]+/g, ' ').trim());
    if (Number.isNaN(dayStart)) return undefined;

    const time = TIME_OF_DAY.exec(cell);
    if (!time) return { start: dayStart, end: dayStart + DAY_MS - 1 };
    const instant = dayStart + convertToMilliseconds(time);
    return { start: instant, end: instant };
  };
}

function convertDateSerial(serial: number): TimeRange {
  const start = SERIAL_EPOCH + Math.round((serial * DAY_MS) / 1000) * 1000;
  return { start, end: Number.isInteger(serial) ? start + DAY_MS - 1 : start };
}

function convertToMilliseconds([
  ,
  hours,
  minutes,
  seconds = '0',
  meridiem,
  utcOffset,
]: RegExpExecArray): number {
  const hour = meridiem
    ? (Number(hours) % 12) + (meridiem.toLowerCase() === 'pm' ? 12 : 0)
    : Number(hours);
  const offsetMinutes = utcOffset ? moment.utc(0).utcOffset(utcOffset).utcOffset() : 0;
  return hour * HOUR_MS + (Number(minutes) - offsetMinutes) * MINUTE_MS + Number(seconds) * 1000;
}

export function looksLikeDate(cell: string): boolean {
  return createDateParser([...DAY_FIRST_FORMATS, 'M D YYYY', 'M D YY'])(cell) !== undefined;
}

/**
 * Returns a function that compares a row's hand-in and due dates. `allDates` settles whether the
 * file puts the day or the month first; if it cannot and the answer depends on it, the row fails.
 */
export function createLatenessCheck(
  allDates: string[],
): (submitted: string, due: string, row: StudentRow) => boolean {
  const allParsers = [DAY_FIRST_FORMATS, MONTH_FIRST_FORMATS].map(createDateParser);
  const consistentParsers = allParsers.filter((parseDate) => allDates.every(parseDate));
  const parsers = consistentParsers.length > 0 ? consistentParsers : allParsers;

  return (submitted, due, { rowNumber }) => {
    const answers = new Set<boolean>();
    for (const parseDate of parsers) {
      const [submittedRange, dueRange] = [parseDate(submitted), parseDate(due)];
      if (submittedRange && dueRange) answers.add(submittedRange.start > dueRange.end);
    }
    if (answers.size === 1) return answers.has(true);

    const problem =
      answers.size === 0 ? "can't both be read as dates" : 'could have the day or the month first';
    throw createGradebookError(
      `Row ${rowNumber}: ${quoteCell(submitted)} and ${quoteCell(due)} ${problem}. Write dates as 2027-01-31.`,
    );
  };
}
