import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import type { Sheet as WorkbookSheet } from 'read-excel-file/node';

import { HttpError } from '../../http/httpError';
import { callInWorker } from './callInWorker';
import { parseEmail } from './cellValues';
import { createGradebookError } from './gradebookError';

const ZIP_SIGNATURE = 'PK\x03\x04';
const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 200_000;
const MAX_UNPACKED_MEGABYTES = 40;
const UNREADABLE_MESSAGE =
  "This isn't a CSV, TSV or XLSX file that Upnod can open. Save it as CSV and try again.";

export type Sheet = { name: string | null; rows: string[][] };

/** Turns a CSV, TSV or XLSX file into rows of trimmed text. */
export async function readSheets(content: Buffer): Promise<Sheet[]> {
  if (content.length === 0) throw createGradebookError('This file is empty.');
  try {
    const isWorkbook = content.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
    return isWorkbook
      ? await readWorkbook(content)
      : [{ name: null, rows: await readDelimitedText(content) }];
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY') {
      throw new HttpError(
        413,
        'too_large',
        'This workbook spans too many cells. Copy the table into a new one.',
      );
    }
    throw error instanceof HttpError ? error : createGradebookError(UNREADABLE_MESSAGE);
  }
}

async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  let unpackedBytes = 0;
  unzipSync(content, {
    filter: ({ originalSize }) => {
      unpackedBytes += originalSize;
      return false;
    },
  });
  if (unpackedBytes > MAX_UNPACKED_MEGABYTES * 2 ** 20) {
    throw new HttpError(
      413,
      'too_large',
      `This workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Save the sheet as CSV.`,
    );
  }

  const sheets = await callInWorker<WorkbookSheet[]>(
    'read-excel-file/node',
    'default',
    new Blob([new Uint8Array(content)]),
  );
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(formatCell)),
  }));
}

async function readDelimitedText(content: Buffer): Promise<string[][]> {
  const text = iconv
    .decode(content, await callInWorker<string>('chardet', 'detect', content))
    .replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw createGradebookError(UNREADABLE_MESSAGE);

  // Title rows mislead Papa's own guess. The right delimiter is the one that isolates addresses.
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const delimiter = maxBy(DELIMITERS, (candidate) => {
    const cells = Papa.parse<string[]>(sample, { delimiter: candidate }).data.flat();
    return cells.filter((cell) => parseEmail(formatCell(cell))).length;
  });

  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw createGradebookError(
      `Row ${(quoteError.row ?? 0) + 1} has a quotation mark that isn't closed. Save the file again.`,
    );
  }
  return data.map((row) => row.map(formatCell));
}

function formatCell(value: unknown): string {
  // A workbook's dates have no time zone, and a date with no time is stored as midnight.
  if (value instanceof Date) return value.toISOString().slice(0, 19).replace('T00:00:00', '');
  return String(value ?? '')
    .replace(/[\u200B\u200E\u200F]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}
