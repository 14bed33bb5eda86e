import * as z from 'zod';

import type { SyncResult } from './enums';
import { createTextField, idField, userIdsField } from './fields';
import { TEXT_LENGTHS } from './limits';

const assignmentNameField = createTextField(TEXT_LENGTHS.assignment);

export const tickListSchema = z.object({ assignment: assignmentNameField, userIds: userIdsField });
export const assignmentQuerySchema = z.object({ name: assignmentNameField });
export const previewQuerySchema = z.object({
  fileName: createTextField({ min: 0, max: 255 }).default(''),
});
export const exportQuerySchema = z.object({ termId: idField.optional() });

export type TickList = z.output<typeof tickListSchema>;

/** `marked`: the file has a mark, but does not say when the work came in. */
export type HandInStatus = 'on_time' | 'late' | 'missing' | 'marked';

export type PreviewAssignment = {
  name: string;
  students: { userId: string; status: HandInStatus }[];
};

/** `unmatched` lists the file's e-mail addresses that belong to no active student of the class. */
export type HomeworkPreview = { assignments: PreviewAssignment[]; unmatched: string[] };

/** An assignment that was paid from a tick-list. */
export type PaidAssignment = { id: string; name: string; paidAt: string; paidUserIds: string[] };

export type SyncOutcome = { result: SyncResult; message: string };

/** A running sync has the result `failed` until it finishes, so that a crash needs no clean-up. */
export type SyncLogEntry = SyncOutcome & { id: string; startedAt: string; isRunning: boolean };

export type HomeworkOverview = {
  hasClassroomService: boolean;
  classroomCourseId: string | null;
  lastSyncAt: string | null;
  wasPaidByHandThisTerm: boolean;
  syncLog: SyncLogEntry[];
  recentAssignments: PaidAssignment[];
};

export type HomeworkRoutes = {
  'GET /classes/:id/homework': { response: HomeworkOverview };
  'POST /classes/:id/homework': { body: typeof tickListSchema; response: { paidCount: number } };
  'POST /classes/:id/homework/preview': {
    upload: true;
    query: typeof previewQuerySchema;
    response: HomeworkPreview;
  };
  'GET /classes/:id/assignment': {
    query: typeof assignmentQuerySchema;
    response: { assignment: PaidAssignment | null };
  };
  'DELETE /assignments/:id/students/:userId': object;
  'POST /classes/:id/sync': { response: SyncOutcome };
  /** The `Sheet-Result` response header is `appended`, `failed` or `not_connected`. */
  'POST /classes/:id/export': { query: typeof exportQuerySchema; response: ArrayBuffer };
};
