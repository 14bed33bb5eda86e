import Papa from 'papaparse';

import type { Term } from '../../../contract/schools';
import type { ServerContext } from '../../context';
import { computeHash } from '../../hash';
import type { ResponseWriter } from '../../http/route';
import type { ScoreRow } from '../../outside/sheetSink';
import { runWithTimeout } from '../../time';
import type { Caller } from '../accounts/caller';
import { requireClassAccess } from '../classes/classAccess';
import { queryActiveMembers } from '../classes/roster';
import { loadCalendar } from '../schools/calendar';
import { requireTerm } from '../schools/terms';

const SINK_TIMEOUT_MS = 20_000;
const COLUMNS: (keyof ScoreRow)[] = [
  'term',
  'class',
  'name',
  'kudos',
  'props',
  'total',
  'timestamp',
];
const FORMULA_START = /^[=+\-@\t\r]/;

/** The byte order mark makes Excel read the file as UTF-8. */
export const CSV_HEADER = `\uFEFF${COLUMNS.join(',')}\r\n`;

type SheetResult = 'appended' | 'failed' | 'not_connected';

/** Appends the scores to the sheet, if there is one, and always responds with the CSV file. */
export async function exportScores(
  context: ServerContext,
  teacher: Caller,
  classId: string,
  termId: string | undefined,
): Promise<ResponseWriter> {
  const access = await requireClassAccess(context, teacher, classId, 'teacher');
  const calendar = await loadCalendar(context, access, context.now());
  const term = termId ? requireTerm(calendar, termId) : calendar.currentTerm;

  const rows = await buildScoreRows(context, { id: classId, name: access.className }, term);
  const sheetResult = await appendToSheet(context, classId, rows);
  return (response) =>
    response
      .attachment('scores.csv')
      .set('Sheet-Result', sheetResult)
      .end(CSV_HEADER + formatCsvRows(rows));
}

export function formatCsvRows(rows: ScoreRow[]): string {
  if (rows.length === 0) return '';
  return `${Papa.unparse(rows, { columns: COLUMNS, header: false, escapeFormulae: FORMULA_START })}\r\n`;
}

export async function buildScoreRows(
  context: ServerContext,
  schoolClass: { id: string; name: string },
  term: Term,
): Promise<ScoreRow[]> {
  const timestamp = context.now().toISOString();
  const students = await queryActiveMembers(context, schoolClass.id, term.id);
  return students.map(({ displayName, kudos, props, total }) => ({
    term: term.name,
    class: schoolClass.name,
    name: displayName,
    kudos,
    props,
    total,
    timestamp,
  }));
}

export function computeScoreDigest(rows: ScoreRow[]): string {
  return computeHash(
    JSON.stringify(rows.map(({ term, name, kudos, props }) => [term, name, kudos, props])),
  );
}

export async function appendToSheet(
  context: ServerContext,
  classId: string,
  rows: ScoreRow[],
): Promise<SheetResult> {
  const { sheetSink } = context;
  if (!sheetSink) return 'not_connected';
  try {
    await runWithTimeout(() => sheetSink.appendRows(rows), SINK_TIMEOUT_MS);
  } catch (error) {
    context.logger.warn({ err: error, classId }, 'sheet sink failed');
    return 'failed';
  }
  await context.models.Class.update(
    { sheetDigest: computeScoreDigest(rows) },
    { where: { id: classId } },
  );
  return 'appended';
}
