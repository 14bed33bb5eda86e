import maxBy from 'lodash/maxBy';

import { parseEmail } from './cellValues';
import { createGradebookError, quoteCell } from './gradebookError';

const EMAIL_HEADING = /mail|courriel|correo|login|user ?name/i;
const OTHER_PERSON_HEADING = /parent|guardian|carer|teacher|tutor|grader|marker/i;

export type StudentRow = { rowNumber: number; email: string; cells: string[] };
export type Table = { headings: string[]; emailIndex: number; rows: StudentRow[] };

/** Finds the header and the student rows by where the e-mail addresses are. Null if there are none. */
export function findTable(
  sheetRows: string[][],
  rosterEmails: ReadonlyMap<string, unknown>,
): Table | null {
  const rowsByColumn = new Map<number, StudentRow[]>();
  for (const [rowIndex, cells] of sheetRows.entries()) {
    for (const [columnIndex, cell] of cells.entries()) {
      const email = parseEmail(cell);
      if (!email) continue;
      const rows = rowsByColumn.get(columnIndex) ?? [];
      rows.push({ rowNumber: rowIndex + 1, email, cells });
      rowsByColumn.set(columnIndex, rows);
    }
  }

  const candidates = [...rowsByColumn].map(([emailIndex, rows]) =>
    buildTable(sheetRows, emailIndex, rows),
  );
  const table = maxBy(candidates, ({ headings, emailIndex, rows }) => {
    if (OTHER_PERSON_HEADING.test(headings[emailIndex] ?? '')) return -1;
    return new Set(rows.map(({ email }) => email).filter((email) => rosterEmails.has(email))).size;
  });
  if (!table) return null;

  if (table.headings.length === 0) {
    throw createGradebookError(
      'This file has no header row. Add one that names the columns, such as E-mail, Assignment and Status.',
    );
  }
  assertSingleTable(sheetRows, table);
  return table;
}

function buildTable(sheetRows: string[][], emailIndex: number, rows: StudentRow[]): Table {
  // A title can be an address too, so a row with a single cell is not a student's.
  const firstStudent = rows.find(({ cells }) => countFilledCells(cells) > 1) ?? rows[0];
  const rowsAbove = sheetRows.slice(0, (firstStudent?.rowNumber ?? 1) - 1);

  const headings =
    rowsAbove.findLast((cells) => isEmailHeading(cells[emailIndex])) ??
    rowsAbove.findLast((cells) => cells[emailIndex] && countFilledCells(cells) > 1) ??
    [];
  return {
    headings,
    emailIndex,
    rows: rows.filter(({ rowNumber }) => rowNumber > rowsAbove.length),
  };
}

/** A repeated header is harmless; a different one means that its rows have other columns. */
function assertSingleTable(sheetRows: string[][], { headings, emailIndex, rows }: Table): void {
  const formatHeadings = (cells: string[]): string =>
    cells.filter(Boolean).join(', ').toLowerCase();
  const [firstRowNumber = 0, lastRowNumber = 0] = [rows[0]?.rowNumber, rows.at(-1)?.rowNumber];
  const emailHeading = headings[emailIndex]?.toLowerCase();

  for (const [offset, cells] of sheetRows.slice(firstRowNumber, lastRowNumber).entries()) {
    if (
      cells[emailIndex]?.toLowerCase() !== emailHeading ||
      formatHeadings(cells) === formatHeadings(headings)
    )
      continue;
    throw createGradebookError(
      `A second table starts at row ${firstRowNumber + offset + 1} (${quoteCell(cells.join(', '))}). Upload one table at a time.`,
    );
  }
}

function isEmailHeading(cell = ''): boolean {
  return EMAIL_HEADING.test(cell) && !/@|^no /i.test(cell);
}

function countFilledCells(cells: string[]): number {
  return cells.filter(Boolean).length;
}
