import * as z from 'zod';

import type { Created, Page, Person } from './common';
import { createIdField, createTextField, cursorField, idField } from './fields';
import { TEXT_LENGTHS } from './limits';
import type { PointSources } from './points';

/** Without `classId`, an admin gets the whole school's awards. */
export const awardsQuerySchema = z.object({ classId: idField.optional(), cursor: cursorField });

export const candidatesQuerySchema = z.object({
  termId: createIdField('Choose a term.'),
  classId: createIdField('Choose a class.'),
});

export const newAwardSchema = candidatesQuerySchema.extend({
  userId: createIdField('Choose a winner.'),
  prize: createTextField(TEXT_LENGTHS.prize),
});

export type AwardsQuery = z.output<typeof awardsQuerySchema>;
export type CandidatesQuery = z.output<typeof candidatesQuerySchema>;
export type NewAward = z.output<typeof newAwardSchema>;

export type AwardCandidate = Person & { rank: number; total: number; sources: PointSources };

export type Award = {
  id: string;
  classId: string;
  className: string;
  termName: string;
  /** Null once the winner's account is deleted. */
  userId: string | null;
  displayName: string;
  rank: number;
  prize: string;
};

export type AwardRoutes = {
  'GET /awards': { query: typeof awardsQuerySchema; response: Page<Award> };
  'GET /awards/candidates': { query: typeof candidatesQuerySchema; response: Page<AwardCandidate> };
  'POST /awards': { body: typeof newAwardSchema; response: Created };
  'DELETE /awards/:id': object;
};
