import moment from 'moment-timezone';

import type { Suspension } from '../../../contract/accounts';
import { ROLES, type ReportReason, type Role } from '../../../contract/enums';
import { createForbiddenError, HttpError } from '../../http/httpError';
import type { ClassAccess } from '../classes/classAccess';

export type Caller = {
  id: string;
  role: Role;
  schoolId: string | null;
  isAgeVerified: boolean;
  /** An ISO 8601 time. */
  suspendedUntil: string | null;
  suspensionReason: ReportReason | null;
  /** For the class in the request's query. Reading it with the session saves a round trip. */
  classAccess?: ClassAccess | null;
};

export const CALLER_COLUMNS = `users.id, users.role, users.school_id AS "schoolId",
  users.birth_year IS NOT NULL AS "isAgeVerified", to_json(users.suspended_until) AS "suspendedUntil",
  users.suspension_reason AS "suspensionReason"`;

/** `session` is the only level that admits a user who has not passed the age check. */
export type AccessLevel = 'session' | 'user' | 'student' | 'staff' | 'moderator' | 'admin';

export type RoutePolicy = { access: AccessLevel; allowSuspended: boolean };

const ROLES_BY_ACCESS_LEVEL: Record<AccessLevel, readonly Role[]> = {
  session: ROLES,
  user: ROLES,
  student: ['student'],
  staff: ['teacher', 'moderator', 'admin'],
  moderator: ['moderator', 'admin'],
  admin: ['admin'],
};

export function hasAccess(caller: Caller, level: AccessLevel): boolean {
  return ROLES_BY_ACCESS_LEVEL[level].includes(caller.role);
}

export function authorizeCaller(caller: Caller, policy: RoutePolicy, now: Date): void {
  if (policy.access !== 'session' && !caller.isAgeVerified) {
    throw new HttpError(403, 'birth_year_needed', 'Enter your birth year first.');
  }
  if (!hasAccess(caller, policy.access)) throw createForbiddenError();
  if (!policy.allowSuspended) assertNotSuspended(caller, now);
}

export function getActiveSuspension(caller: Caller, now: Date): Suspension | null {
  if (!caller.suspendedUntil || !caller.suspensionReason) return null;
  const endTime = new Date(caller.suspendedUntil);
  return endTime > now ? { until: endTime.toISOString(), reason: caller.suspensionReason } : null;
}

export function assertNotSuspended(caller: Caller, now: Date): void {
  const suspension = getActiveSuspension(caller, now);
  if (!suspension) return;

  const endTime = moment.utc(suspension.until).format('YYYY-MM-DD HH:mm [UTC]');
  const message = `Your account is suspended until ${endTime}. Reason: ${suspension.reason}.`;
  throw new HttpError(403, 'suspended', message);
}

export function requireSchoolId(caller: Caller): string {
  if (!caller.schoolId) throw new HttpError(403, 'no_school', 'Join a class first.');
  return caller.schoolId;
}
