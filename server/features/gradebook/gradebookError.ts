import truncate from 'lodash/truncate';

import { HttpError } from '../../http/httpError';

/** `message` names the cause and what the teacher can do about it. */
export function createGradebookError(message: string): HttpError {
  return new HttpError(400, 'unusable_file', message);
}

export function quoteCell(cell: string): string {
  return `“${truncate(cell, { length: 60, omission: '…' })}”`;
}
