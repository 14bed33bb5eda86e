import * as z from 'zod';

import type { Created, Page } from './common';
import { createTextField, dateField, nameField } from './fields';
import { TEXT_LENGTHS } from './limits';

const timeZoneField = z.string().min(1, 'Choose a time zone.').max(64);

export const termSchema = z
  .object({ name: nameField, startDate: dateField, endDate: dateField })
  .refine((term) => term.endDate >= term.startDate, {
    path: ['endDate'],
    message: "The term can't end before it starts.",
  });

export const newSchoolSchema = z.object({
  name: nameField,
  timeZone: timeZoneField,
  term: termSchema,
});

export const schoolChangesSchema = z
  .object({
    name: nameField,
    timeZone: timeZoneField,
    safeguardingContact: createTextField(TEXT_LENGTHS.safeguardingContact),
  })
  .partial();

export type TermInput = z.output<typeof termSchema>;
export type NewSchool = z.output<typeof newSchoolSchema>;
export type SchoolChanges = z.output<typeof schoolChangesSchema>;

export type School = { id: string; name: string; timeZone: string; safeguardingContact: string };
export type Term = TermInput & { id: string };
export type TermDetails = Term & { phase: 'past' | 'current' | 'future'; hasPoints: boolean };

export type MailStatus = 'ok' | 'not_configured' | 'failing';

export type SchoolOverview = {
  classCount: number;
  studentCount: number;
  teacherCount: number;
  moderatorCount: number;
  hasNextTerm: boolean;
  mailStatus: MailStatus;
};

export type SchoolRoutes = {
  'POST /schools': { body: typeof newSchoolSchema; response: Created };
  'GET /school': { response: SchoolOverview };
  'PATCH /school': { body: typeof schoolChangesSchema };
  'GET /time-zones': { response: Page<string> };
  'GET /terms': { response: Page<TermDetails> };
  'POST /terms': { body: typeof termSchema; response: Created };
  'PUT /terms/:id': { body: typeof termSchema };
  'DELETE /terms/:id': object;
};
