import * as z from 'zod';

import type { Page } from './common';
import { createIntegerField, createTextField } from './fields';
import { MAX_GOAL_POINTS, TEXT_LENGTHS } from './limits';
import type { Note } from './notes';

export const goalSchema = z.object({
  targetPoints: createIntegerField(1, MAX_GOAL_POINTS),
  reward: createTextField(TEXT_LENGTHS.prize),
});

export const displayChoiceSchema = z.object({ isOnDisplay: z.boolean() });

export type GoalInput = z.output<typeof goalSchema>;

export type DisplayRoutes = {
  'PUT /classes/:id/goal': { body: typeof goalSchema };
  'DELETE /classes/:id/goal': object;
  'GET /classes/:id/display': { response: Page<Note> };
  'PUT /notes/:id/display': { body: typeof displayChoiceSchema };
};
