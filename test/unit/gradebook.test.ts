import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { readGradebook } from '../../server/features/gradebook/readGradebook';
import EXPECTED from '../fixtures/gradebooks/expected.json';

const ROSTER = new Map(['s1', 's2', 's3', 's4'].map((id) => [`${id}@school.example`, id]));

/** Returns the preview in the shape of `expected.json`. */
async function readSummary(content, name = 'Cells.csv') {
  const { assignments, unmatched } = await readGradebook(
    { name, content: Buffer.from(content) },
    ROSTER,
  );
  const summary = {};
  for (const assignment of assignments) {
    const idsByStatus = (summary[assignment.name] = {});
    for (const { userId, status } of assignment.students) (idsByStatus[status] ??= []).push(userId);
  }
  return { assignments: summary, unmatched };
}

/** In `lines`, "s1@" stands for s1's whole address. */
async function readLines(...lines) {
  return (await readSummary(lines.join('\n').replace(/(s\d@)/g, '$1school.example'))).assignments;
}

function writeWorkbook(rows) {
  const convertCell = (cell) => (/^[\d.]+$/.test(cell) ? Number(cell) : cell || null);
  return writeExcelFile(rows.map((row) => row.map(convertCell))).toBuffer();
}

describe.each(Object.keys(EXPECTED))('%s', (fileName) => {
  const content = readFileSync(`test/fixtures/gradebooks/${fileName}`);
  const rows = Papa.parse(content.toString(), { skipEmptyLines: true }).data;

  test.each([
    ['as it is', () => content],
    ['with tabs', () => Papa.unparse(rows, { delimiter: '\t' })],
    ['with semicolons and a sep= line', () => `sep=;\n${Papa.unparse(rows, { delimiter: ';' })}`],
    ['in UTF-16', () => iconv.encode(Papa.unparse(rows, { delimiter: '\t' }), 'utf16')],
    [
      'below a title, with empty rows',
      () => Papa.unparse([['Class 9B, spring; homework'], [], ...rows.flatMap((row) => [row, []])]),
    ],
    ['with its columns reversed', () => Papa.unparse(rows.map((row) => row.toReversed()))],
    ['as a workbook', () => writeWorkbook(rows)],
  ])('is read %s', async (_, buildVariant) => {
    expect(await readSummary(await buildVariant(), fileName)).toEqual(EXPECTED[fileName]);
  });
});

test.each(['utf8', 'windows-1252'])(
  'an assignment name survives %s with no BOM',
  async (encoding) => {
    const content = iconv.encode(
      'Email;Assignment;Status\ns1@school.example;Zoë’s café – part 1;Done',
      encoding,
    );
    expect(Object.keys((await readSummary(content)).assignments)).toEqual(['Zoë’s café – part 1']);
  },
);

describe.each([
  [
    'on_time',
    [
      'Submitted',
      'DONE',
      'Complete',
      'On time',
      'Yes',
      '✓',
      '1',
      'Submitted - not graded',
      'Turned in (not late)',
    ],
  ],
  ['late', ['Late', 'Handed in late', 'Submitted - 2 days overdue', 'Not on time', 'turnedInLate']],
  [
    'missing',
    [
      '',
      '-',
      'No',
      'Missing',
      'Incomplete',
      "Didn't hand in",
      'No submission',
      'Overdue',
      'Excused',
      'NOT_SUBMITTED',
    ],
  ],
  ['marked', ['Graded', '8/10']],
])('the status %s', (status, values) => {
  test.each(values)('is read from %j', async (value) => {
    expect(await readLines('Email,Status', `s1@,${value}`)).toEqual({
      Cells: { [status]: ['s1'] },
    });
  });
});

test.each([
  [
    'unknown headings',
    ['Pupil login,Piece,How it went', 's1@,Cells,Done', 's1@,Osmosis,Late'],
    { Cells: { on_time: ['s1'] }, Osmosis: { late: ['s1'] } },
  ],
  [
    'a column of words per assignment',
    ['Email,Student ID,A,B,Total', 's1@,1041,done,late,2'],
    { A: { on_time: ['s1'] }, B: { late: ['s1'] } },
  ],
  [
    'several columns per assignment',
    [
      'Email,A,A - Max Points,A - Lateness (H:M:S)',
      's1@,9,10,00:00:00',
      's2@,8,10,02:10:00',
      's3@,,10,00:00:00',
    ],
    { A: { on_time: ['s1'], late: ['s2'], missing: ['s3'] } },
  ],
  [
    'assignments named like roles',
    ['Email,Changes of state,Key points', 's1@,7,8'],
    { 'Changes of state': { marked: ['s1'] }, 'Key points': { marked: ['s1'] } },
  ],
  [
    'an "On time?" column',
    ['Email,On time?', 's1@,yes', 's2@,no', 's3@,'],
    { Cells: { on_time: ['s1'], late: ['s2'], missing: ['s3'] } },
  ],
  [
    'hand-in and due dates',
    [
      'Email,Status,Submitted at,Due date',
      's1@,Submitted,15/01/2027 23:10,15/01/2027',
      's2@,Submitted,02/02/2027 08:00,15/01/2027',
    ],
    { Cells: { on_time: ['s1'], late: ['s2'] } },
  ],
  [
    "a guardian's address first",
    ['Parent email,Student email,Status', 's2@,s1@,Done'],
    { Cells: { on_time: ['s1'] } },
  ],
  [
    'a repeated header and row',
    ['Email,Status', 's1@,Done', 'Email,Status', 's1@,Done'],
    { Cells: { on_time: ['s1'] } },
  ],
])('a gradebook with %s is read', async (_, lines, expected) => {
  expect(await readLines(...lines)).toEqual(expected);
});

test.each([
  ['no content', [], 'empty'],
  ['no addresses', ['Name,Status', 'Sam,Done'], 'no column of e-mail addresses'],
  ['no header', ['s1@,Cells,Done'], 'no header row'],
  ['only a late column', ['Email,Assignment,Late', 's1@,Cells,no'], 'No column says whether'],
  [
    'an unknown state',
    ['Email,Status', 's1@,Done', 's2@,Maybe'],
    "Row 3: Upnod can't tell what “Maybe”",
  ],
  ['an x, which can be a tick or a cross', ['Email,Cells', 's1@,x'], '“x”'],
  ['two results for one student', ['Email,Status', 's1@,Done', 's1@,Late'], 'Rows 2 and 3'],
  [
    'dates that depend on their order',
    ['Email,Submitted on,Due', 's1@,01/02/2027,02/01/2027'],
    'day or the month first',
  ],
  ['a second table', ['Email,A', 's1@,5', 'Email,B', 's2@,5'], 'second table starts at row 3'],
  ['an unclosed quotation mark', ['Email,Status', 's1@,"Done', 's2@,Done'], 'quotation mark'],
  ['binary content', ['%PDF\0\0\x01'], "isn't a CSV, TSV or XLSX"],
])('a file with %s is rejected with its cause', async (_, lines, cause) => {
  await expect(readLines(...lines)).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining(cause),
  });
});

test('a workbook that unpacks to more than the limit gets 413', async () => {
  const archive = zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(41 * 2 ** 20) });
  await expect(readSummary(archive)).rejects.toMatchObject({ status: 413 });
});

test('a workbook with a stray cell far from its table is rejected, and does not end the process', async () => {
  const files = unzipSync(await writeWorkbook([['Email'], ['s1@school.example']]));
  const strayRow = '<row r="20000"><c r="XFD20000"><v>1</v></c></row></sheetData>';
  const sheetPath = 'xl/worksheets/sheet1.xml';
  files[sheetPath] = strToU8(strFromU8(files[sheetPath]).replace('</sheetData>', strayRow));
  await expect(readSummary(zipSync(files))).rejects.toMatchObject({ status: 413 });
});
