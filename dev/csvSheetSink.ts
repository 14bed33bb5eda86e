import { appendFileSync, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { CSV_HEADER, formatCsvRows } from '../server/features/homework/scoreExport';
import type { SheetSink } from '../server/outside/sheetSink';

/** Appends to a local CSV file. */
export function createCsvSheetSink(filePath: string): SheetSink {
  return {
    async appendRows(rows) {
      mkdirSync(path.dirname(filePath), { recursive: true });
      appendFileSync(filePath, (existsSync(filePath) ? '' : CSV_HEADER) + formatCsvRows(rows));
    },
  };
}
