import type { HandInStatus, HomeworkPreview } from '../../../contract/homework';
import { getAssignmentKey } from '../homework/assignmentKey';
import { findAssignments } from './findAssignments';
import { findTable, type StudentRow, type Table } from './findTable';
import { createGradebookError, quoteCell } from './gradebookError';
import { readSheets } from './readSheets';
import { createStatusReader } from './rowStatus';

const FALLBACK_ASSIGNMENT_NAME = 'Homework';
const MAX_TABLE_CELLS = 2_000_000;
// Moodle names a grading worksheet "Grades-<course>-<assignment>-<id>".
const MOODLE_FILE_NAME = /^Grades-[^-]+-(.+?)-+\d+$/i;

type Entry = { status: HandInStatus; rowNumber: number };
type Assignment = { name: string; entriesByUserId: Map<string, Entry> };

/** Reads who handed in what from a gradebook file, or throws a 400 that names the cause. */
export async function readGradebook(
  file: { name: string; content: Buffer },
  userIdsByEmail: ReadonlyMap<string, string>,
): Promise<HomeworkPreview> {
  const sheets = await readSheets(file.content);
  const tables = sheets.flatMap(({ name, rows }) => {
    const table = findTable(rows, userIdsByEmail);
    return table ? { sheetName: name, table } : [];
  });
  if (tables.length === 0) {
    throw createGradebookError(
      'This file has no column of e-mail addresses. Students are matched by the address that they sign in with.',
    );
  }

  const assignments = new Map<string, Assignment>();
  for (const { sheetName, table } of tables) {
    const defaultName = (tables.length > 1 && sheetName) || extractAssignmentName(file.name);
    collectEntries(table, defaultName, userIdsByEmail, assignments);
  }

  const emails = new Set(tables.flatMap(({ table }) => table.rows.map(({ email }) => email)));
  return {
    assignments: [...assignments.values()].map(({ name, entriesByUserId }) => ({
      name,
      students: [...entriesByUserId].map(([userId, { status }]) => ({ userId, status })),
    })),
    unmatched: [...emails].filter((email) => !userIdsByEmail.has(email)),
  };
}

function collectEntries(
  table: Table,
  defaultName: string,
  userIdsByEmail: ReadonlyMap<string, string>,
  assignments: Map<string, Assignment>,
): void {
  if (table.rows.length * table.headings.length > MAX_TABLE_CELLS) {
    throw createGradebookError(
      `This table has more than ${MAX_TABLE_CELLS.toLocaleString('en')} cells. Upload part of it.`,
    );
  }

  for (const { columns, getName } of findAssignments(table, defaultName)) {
    const readStatus = createStatusReader(columns, table.rows);
    for (const row of table.rows) {
      const name = getName(row);
      const key = getAssignmentKey(name.normalize('NFKC').replace(/\.$/, ''));
      const assignment = assignments.get(key) ?? { name, entriesByUserId: new Map() };
      assignments.set(key, assignment);

      const userId = userIdsByEmail.get(row.email);
      if (userId) addEntry(assignment, userId, row, readStatus(row));
    }
  }
}

function addEntry(
  { name, entriesByUserId }: Assignment,
  userId: string,
  { rowNumber, email }: StudentRow,
  status: HandInStatus,
): void {
  const earlier = entriesByUserId.get(userId);
  if (earlier && earlier.status !== status) {
    const location =
      earlier.rowNumber === rowNumber
        ? `Row ${rowNumber} gives`
        : `Rows ${earlier.rowNumber} and ${rowNumber} give`;
    throw createGradebookError(
      `${location} ${email} different results for ${quoteCell(name)}. Keep only the right one.`,
    );
  }
  entriesByUserId.set(userId, { status, rowNumber });
}

function extractAssignmentName(fileName: string): string {
  // A browser adds " (1)" to a repeated download.
  const baseName = fileName.replace(/( ?\(\d+\))?\.\w{2,4}$/, '').trim();
  return MOODLE_FILE_NAME.exec(baseName)?.[1] ?? (baseName || FALLBACK_ASSIGNMENT_NAME);
}
