import groupBy from 'lodash/groupBy';

import { getAssignmentKey } from '../homework/assignmentKey';
import { parseStateWords, splitIntoWords } from './cellValues';
import { classifyColumns, sampleValues, type Column } from './classifyColumns';
import type { StudentRow, Table } from './findTable';
import { createGradebookError, quoteCell } from './gradebookError';
import { looksLikeDate } from './handInTimes';

// In order of preference.
const ASSIGNMENT_HEADINGS = [
  /^(assignment|home ?work|hw|task|course ?work|activity|assessment|exercise|work|item)s?( name| title)?$/,
  /^(title|topic|lesson)$/,
  /^(assignment|course ?work) ?id$/,
];

/** The columns that describe a piece of work, and how to get its name for a row. */
export type AssignmentSource = { columns: Column[]; getName(row: StudentRow): string };

/** Recognizes a row per student and assignment, a column per assignment, or a single assignment. */
export function findAssignments(table: Table, defaultName: string): AssignmentSource[] {
  const columns = classifyColumns(table);
  const nameIndex = findNameColumn(table, columns);

  const sources =
    nameIndex === undefined
      ? groupColumnsByAssignment(table, columns, defaultName)
      : [buildNamedRowSource(table, columns, nameIndex)];

  const isUsable = sources.some((source) =>
    source.columns.some(
      ({ role, index }) =>
        role !== 'dueAt' &&
        role !== 'late' &&
        (role !== 'result' || sampleValues(table, index).length > 0),
    ),
  );
  if (!isUsable) {
    throw createGradebookError(
      'No column says whether the work was handed in. Add a Status column, or a column of marks for each assignment.',
    );
  }
  return sources;
}

function findNameColumn(table: Table, columns: Column[]): number | undefined {
  const { headings, rows, emailIndex } = table;
  const holdsResults = (index: number): boolean => columns.some((column) => column.index === index);
  const hasUnnamedColumns = columns.some(({ assignmentName }) => assignmentName === '');

  for (const pattern of ASSIGNMENT_HEADINGS) {
    const index = headings.findIndex((heading) => pattern.test(splitIntoWords(heading)));
    // A column headed "Homework" can hold the results themselves.
    if (index !== -1 && (hasUnnamedColumns || !holdsResults(index))) return index;
  }

  // With an unknown heading, it is the text column that tells one student's rows apart.
  const studentCount = new Set(rows.map(({ email }) => email)).size;
  if (studentCount === rows.length) return undefined;
  const candidates = [...headings.keys()].filter((index) => {
    if (
      index === emailIndex ||
      holdsResults(index) ||
      sampleValues(table, index).some(looksLikeDate)
    )
      return false;
    const pairs = new Set(rows.map(({ email, cells }) => `${email} ${cells[index]}`));
    return pairs.size > studentCount && rows.every(({ cells }) => cells[index]);
  });
  if (candidates.length > 1) {
    const names = candidates
      .map((index) => quoteCell(headings[index] ?? ''))
      .slice(0, 5)
      .join(' or ');
    throw createGradebookError(
      `The assignment's name could be in ${names}. Give its column the heading “Assignment”.`,
    );
  }
  return candidates[0];
}

function buildNamedRowSource(table: Table, columns: Column[], nameIndex: number): AssignmentSource {
  const otherColumns = columns.filter(({ index }) => index !== nameIndex);
  const knownColumns = otherColumns.filter(({ role }) => role !== 'result');
  const unknownColumns = otherColumns.filter(({ role }) => role === 'result');
  const stateLikeColumns = unknownColumns.filter(({ index }) =>
    sampleValues(table, index).some(parseStateWords),
  );

  const hasStateColumn = knownColumns.some(({ role }) => role === 'state');
  const fallbackColumns = stateLikeColumns.length > 0 ? stateLikeColumns : unknownColumns;
  return {
    columns: hasStateColumn ? knownColumns : [...knownColumns, ...fallbackColumns],
    getName: ({ cells, rowNumber }) => {
      const name = cells[nameIndex];
      if (!name) throw createGradebookError(`Row ${rowNumber} has no assignment name. Fill it in.`);
      return name;
    },
  };
}

function groupColumnsByAssignment(
  table: Table,
  columns: Column[],
  defaultName: string,
): AssignmentSource[] {
  const unnamedColumns = columns.filter(({ assignmentName }) => assignmentName === '');
  const namedColumns = columns.filter(({ assignmentName }) => assignmentName !== '');

  const hasOwnStatus = unnamedColumns.some(({ role }) => role !== 'mark' && role !== 'dueAt');
  const hasNamedValues = namedColumns.some(({ index }) => sampleValues(table, index).length > 0);
  if (hasOwnStatus || !hasNamedValues)
    return [{ columns: unnamedColumns, getName: () => defaultName }];

  // The prefix keeps numeric names in file order.
  const groups = groupBy(
    namedColumns,
    ({ assignmentName }) => `:${getAssignmentKey(assignmentName)}`,
  );
  return Object.values(groups).flatMap(([first, ...others]): AssignmentSource | [] => {
    if (!first) return [];
    // On its own, a heading such as "Changes of state" or "Key points" is a name in full.
    const isWholeName = others.length === 0 && (first.role === 'state' || first.role === 'mark');
    const name =
      isWholeName && !/[:(–—-]|status$/i.test(first.heading.slice(first.assignmentName.length))
        ? first.heading
        : first.assignmentName;
    return { columns: [first, ...others], getName: () => name };
  });
}
