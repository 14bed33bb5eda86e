import memoize from 'lodash/memoize';

import type { HandInStatus } from '../../../contract/homework';
import {
  isBlank,
  parseBoolean,
  parseHandedIn,
  parseLateness,
  parseResult,
  parseStateWords,
} from './cellValues';
import type { Column, ColumnRole } from './classifyColumns';
import type { StudentRow } from './findTable';
import { createGradebookError, quoteCell } from './gradebookError';
import { createLatenessCheck } from './handInTimes';

/** What one cell says. `state` is a statement of the outcome; the other fields are evidence. */
type Reading = { state?: HandInStatus; hasWork?: boolean; isLate?: boolean };

/** Each returns undefined for a value that it does not understand. */
const CELL_READERS: Record<ColumnRole, (cell: string) => Reading | undefined> = {
  state: (cell) => buildStateReading(parseHandedIn(cell) ?? parseResult(cell)),
  result: (cell) => buildStateReading(parseResult(cell)),
  mark: (cell) => buildStateReading(parseStateWords(cell) ?? 'marked'),
  late: (cell) => {
    const isLate = parseLateness(cell);
    return isLate === undefined ? undefined : { isLate };
  },
  onTime: (cell) => {
    const isOnTime = parseBoolean(cell);
    return isOnTime === undefined
      ? buildStateReading(parseStateWords(cell))
      : { hasWork: true, isLate: !isOnTime };
  },
  submittedAt: (cell) =>
    isDateCell(cell) ? { hasWork: true } : buildStateReading(parseStateWords(cell)),
  dueAt: () => ({}),
};

function buildStateReading(status: HandInStatus | undefined): Reading | undefined {
  if (status === undefined) return undefined;
  return status === 'marked' ? { hasWork: true } : { state: status };
}

function isDateCell(cell: string): boolean {
  return /\d/.test(cell);
}

/** Returns a function that combines what `columns` say about a row into one status. */
export function createStatusReader(
  columns: Column[],
  rows: StudentRow[],
): (row: StudentRow) => HandInStatus {
  const readers = columns.map((column) => ({
    ...column,
    readCell: memoize(CELL_READERS[column.role]),
  }));
  const compareDates = createDateComparison(columns, rows);

  return (row) => {
    const readings: Reading[] = [];
    for (const { index, heading, readCell } of readers) {
      const cell = row.cells[index] ?? '';
      const reading = isBlank(cell) ? {} : readCell(cell);
      if (!reading) {
        throw createGradebookError(
          `Row ${row.rowNumber}: Upnod can't tell what ${quoteCell(cell)} under ${quoteCell(heading)} means. Use words such as “on time”, “late” or “missing”.`,
        );
      }
      readings.push(reading);
    }

    const states = new Set(readings.flatMap(({ state }) => state ?? []));
    if (states.has('missing') && states.has('on_time')) {
      throw createGradebookError(
        `Row ${row.rowNumber} says both that the work is in and that it is missing. Keep one status column.`,
      );
    }
    // An explicit flag overrides the dates, because a student can have an extension.
    const flags = readings.flatMap(({ isLate }) => isLate ?? []);
    const isLate = flags.length > 0 ? flags.includes(true) : compareDates(row);
    const hasWork = readings.some((reading) => reading.hasWork);
    return decideStatus(states, hasWork, isLate);
  };
}

function decideStatus(
  states: Set<HandInStatus>,
  hasWork: boolean,
  isLate: boolean | undefined,
): HandInStatus {
  if (states.has('missing') || (states.size === 0 && !hasWork)) return 'missing';
  if (states.has('late') || isLate) return 'late';
  return states.has('on_time') || isLate === false ? 'on_time' : 'marked';
}

function createDateComparison(
  columns: Column[],
  rows: StudentRow[],
): (row: StudentRow) => boolean | undefined {
  const submittedColumn = columns.find(({ role }) => role === 'submittedAt');
  const dueColumn = columns.find(({ role }) => role === 'dueAt');
  if (!submittedColumn || !dueColumn) return () => undefined;

  const getDates = ({ cells }: StudentRow): [string, string] => [
    cells[submittedColumn.index] ?? '',
    cells[dueColumn.index] ?? '',
  ];
  const checkLateness = createLatenessCheck(
    [...new Set(rows.flatMap(getDates))].filter(isDateCell),
  );
  return (row) =>
    getDates(row).every(isDateCell) ? checkLateness(...getDates(row), row) : undefined;
}
