import * as z from 'zod';

import { MAX_IDS_PER_REQUEST, TEXT_LENGTHS, type LengthRange } from './limits';
import { findTextError, normalizeEmail, normalizeText } from './text';

export function createTextField(range: LengthRange): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .superRefine((text, refinement) => {
      const message = findTextError(text, range);
      if (message) refinement.addIssue({ code: 'custom', message });
    });
}

export function createIntegerField(min: number, max: number): z.ZodNumber {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

/** Lower-cased, so that ids compare in JavaScript as they do in PostgreSQL. */
export function createIdField(message = 'Expected a UUID.'): z.ZodGUID {
  return z.guid(message).toLowerCase();
}

export const idField = createIdField();
export const nameField = createTextField(TEXT_LENGTHS.name);

export const emailField = z
  .string()
  .max(254, 'Use at most 254 characters.')
  .overwrite(normalizeEmail)
  .pipe(z.email('Enter a complete e-mail address.'));

/** A calendar day as YYYY-MM-DD. */
export const dateField = z.iso
  .date('Choose a date.')
  .refine((date) => date >= '2000' && date < '2100', 'Choose a date from 2000 to 2099.');

/** A row sequence number; at most 15 digits, so it is a safe integer. */
export const cursorField = z
  .string()
  .regex(/^\d{1,15}$/, 'Expected a nextCursor value.')
  .optional();

export const userIdsField = z
  .array(idField)
  .min(1, 'Choose at least one student.')
  .max(MAX_IDS_PER_REQUEST, `Choose at most ${MAX_IDS_PER_REQUEST} students.`);

export const classQuerySchema = z.object({ classId: idField });
export const pageQuerySchema = z.object({ cursor: cursorField });
export const emailInputSchema = z.object({ email: emailField });
