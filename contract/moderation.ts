import * as z from 'zod';

import type { Created, Gif, Page, Person } from './common';
import {
  REPORT_REASONS,
  REPORT_TARGET_TYPES,
  type CaseAction,
  type PostKind,
  type ReportReason,
  type ReportTargetType,
} from './enums';
import { createIntegerField, createTextField, idField, type pageQuerySchema } from './fields';
import { SUSPENSION_DAYS, TEXT_LENGTHS } from './limits';

export const newReportSchema = z.object({
  classId: idField,
  targetType: z.enum(REPORT_TARGET_TYPES),
  /** For a profile, the id of its user. */
  targetId: idField,
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  text: createTextField(TEXT_LENGTHS.reportText).optional(),
});

export const caseDecisionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['hide', 'dismiss']) }),
  z.object({
    action: z.literal('suspend'),
    days: createIntegerField(SUSPENSION_DAYS.min, SUSPENSION_DAYS.max),
  }),
]);

export type NewReport = z.output<typeof newReportSchema>;
export type ReportTarget = Pick<NewReport, 'classId' | 'targetType' | 'targetId'>;
export type CaseDecision = z.output<typeof caseDecisionSchema>;

/** The reported content, as it was when the report was made. */
export type ContentCopy = {
  kind: 'public_note' | 'private_note' | PostKind | 'profile';
  authorName: string;
  title?: string;
  body: string;
  gif?: Gif | null;
};

export type CaseReport = {
  id: string;
  /** Null once the reporter's account is deleted. */
  reporterName: string | null;
  reporterDismissedCount: number;
  reason: ReportReason;
  text: string | null;
};

export type ReportCase = {
  id: string;
  targetType: ReportTargetType;
  targetId: string;
  classId: string;
  className: string;
  createdAt: string;
  /** Null once the author's account is deleted. */
  author: Person | null;
  authorUpheldCount: number;
  recipientName: string | null;
  isHidden: boolean;
  reporterCount: number;
  reports: CaseReport[];
  /** One per version that was reported. Empty once the retention period has passed. */
  copies: ContentCopy[];
  decision: {
    action: CaseAction;
    days: number | null;
    reviewerName: string | null;
    resolvedAt: string;
  } | null;
};

export type ActiveSuspension = {
  id: string;
  person: Person | null;
  reason: ReportReason;
  until: string;
};

export type ModerationRoutes = {
  'POST /reports': { body: typeof newReportSchema; response: Created };
  'GET /reports': { query: typeof pageQuerySchema; response: Page<ReportCase> };
  'GET /reports/history': { query: typeof pageQuerySchema; response: Page<ReportCase> };
  'POST /reports/:id/resolve': { body: typeof caseDecisionSchema };
  'GET /suspensions': { response: Page<ActiveSuspension> };
  'DELETE /suspensions/:id': object;
};
