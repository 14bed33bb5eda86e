import * as z from 'zod';

import type { MembershipStatus, NotificationKind, ReportReason, Role } from './enums';
import { createIntegerField, type emailInputSchema } from './fields';
import type { Balance } from './points';
import type { School, Term } from './schools';

// The message gives no hint of the age limit.
export const INVALID_BIRTH_YEAR = 'Enter the year you were born, as four digits.';

export const birthYearSchema = z.object({
  birthYear: z.int(INVALID_BIRTH_YEAR).min(1900, INVALID_BIRTH_YEAR).max(9999, INVALID_BIRTH_YEAR),
  birthMonth: createIntegerField(1, 12).optional(),
});

export type BirthDate = z.output<typeof birthYearSchema>;

export type Suspension = { until: string; reason: ReportReason };

export type AccountClass = {
  id: string;
  name: string;
  status: MembershipStatus;
  /** Always 0 for students. */
  joinRequestCount: number;
};

export type BadgeCounts = {
  unreadNotes: number;
  unreadNotifications: number;
  pendingPosts: number;
  openCases: number;
};

export type Account = {
  user: {
    id: string;
    displayName: string;
    email: string;
    role: Role;
    avatarUrl: string;
    frameUrl: string | null;
    isAgeVerified: boolean;
    canCreateSchool: boolean;
    suspension: Suspension | null;
    mutedNotifications: NotificationKind[];
  };
  school: School | null;
  term: Term | null;
  balance: Balance;
  classes: AccountClass[];
  counts: BadgeCounts;
};

export type AccountRoutes = {
  'GET /me': { response: Account };
  'DELETE /me': object;
  'GET /me/export': { response: ArrayBuffer };
  'POST /account-deletions': { body: typeof emailInputSchema };
  'POST /auth/birth-year': { body: typeof birthYearSchema };
  'POST /age-resets': { body: typeof emailInputSchema };
};
