import type { MembershipStatus } from '../../../contract/enums';
import type { DatabaseScope } from '../../db/scope';
import { createForbiddenError, createNotFoundError } from '../../http/httpError';
import type { Caller } from '../accounts/caller';

/** A class, one user's relation to it, and the versions of its cached data. */
export type ClassAccess = {
  classId: string;
  className: string;
  schoolId: string;
  calendarVersion: string;
  isArchived: boolean;
  rosterVersion: number;
  scoresVersion: number;
  feedVersion: number;
  membershipStatus: MembershipStatus | null;
  isTeacher: boolean;
};

/** A `viewer` is a `student` or a `teacher`. Admins are teachers of all their school's classes. */
export type ClassPermission = 'viewer' | 'student' | 'teacher';

type AccessKey = { classId: string; userId: string | null };

const CLASS_ACCESS_QUERY = `
  SELECT (SELECT to_json(access)
          FROM (${buildClassAccessSql('requested.class_id', 'requested.user_id')}) AS access) AS access
  FROM unnest($classIds::uuid[], $userIds::uuid[])
    WITH ORDINALITY AS requested (class_id, user_id, position)
  ORDER BY position`;

export async function requireClassAccess(
  scope: DatabaseScope,
  caller: Caller,
  classId: string,
  permission: ClassPermission,
): Promise<ClassAccess> {
  const access =
    caller.classAccess?.classId === classId
      ? caller.classAccess
      : await scope.load(queryClassAccess, { classId, userId: caller.id });
  return authorizeClassAccess(access, caller, permission);
}

export function authorizeClassAccess(
  access: ClassAccess | undefined,
  caller: Caller,
  permission: ClassPermission,
): ClassAccess {
  if (!access || (access.schoolId !== caller.schoolId && !access.membershipStatus)) {
    throw createNotFoundError();
  }
  if (!hasClassPermission(access, caller, permission)) throw createForbiddenError();
  return access;
}

export function hasClassPermission(
  access: ClassAccess | undefined,
  caller: Caller,
  permission: ClassPermission,
): boolean {
  if (!access || access.schoolId !== caller.schoolId) return false;
  const isStudent = access.membershipStatus === 'active' && !access.isArchived;
  const isTeacher = access.isTeacher || caller.role === 'admin';
  if (permission === 'viewer') return isStudent || isTeacher;
  return permission === 'student' ? isStudent : isTeacher;
}

/** Returns SQL that selects the ClassAccess columns for the given SQL expressions. */
export function buildClassAccessSql(classId: string, userId: string): string {
  const isOwnRow = `class_id = classes.id AND user_id = ${userId}`;
  return `SELECT id AS "classId", name AS "className", school_id AS "schoolId",
            is_archived AS "isArchived",
            (SELECT calendar_version FROM schools WHERE id = classes.school_id) AS "calendarVersion",
            roster AS "rosterVersion", scores AS "scoresVersion", feed AS "feedVersion",
            (SELECT status FROM memberships WHERE ${isOwnRow}) AS "membershipStatus",
            (SELECT true FROM class_teachers WHERE ${isOwnRow}) IS TRUE AS "isTeacher"
          FROM classes JOIN class_versions ON class_id = id WHERE id = ${classId}`;
}

export async function queryClassAccess(
  scope: DatabaseScope,
  keys: readonly AccessKey[],
): Promise<(ClassAccess | undefined)[]> {
  const rows = await scope.query<{ access: ClassAccess | null }>(CLASS_ACCESS_QUERY, {
    classIds: keys.map((key) => key.classId),
    userIds: keys.map((key) => key.userId),
  });
  return rows.map(({ access }) => access ?? undefined);
}
