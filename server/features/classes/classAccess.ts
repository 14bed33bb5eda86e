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

export async function requireClassAccess(
  scope: DatabaseScope,
  caller: Caller,
  classId: string,
  permission: ClassPermission,
): Promise<ClassAccess> {
  const access = await scope.load(queryClassAccess, { classId, userId: caller.id });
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

export async function queryClassAccess(
  scope: DatabaseScope,
  keys: readonly AccessKey[],
): Promise<(ClassAccess | undefined)[]> {
  const rows = await scope.query<ClassAccess & { index: number }>(
    `SELECT requested.position::int - 1 AS index, classes.id AS "classId",
            classes.name AS "className", school_id AS "schoolId", is_archived AS "isArchived",
            (SELECT calendar_version FROM schools WHERE id = school_id) AS "calendarVersion",
            roster AS "rosterVersion", scores AS "scoresVersion", feed AS "feedVersion",
            (SELECT status FROM memberships
             WHERE class_id = classes.id AND user_id = requested.user_id) AS "membershipStatus",
            EXISTS (SELECT FROM class_teachers
                    WHERE class_id = classes.id AND user_id = requested.user_id) AS "isTeacher"
     FROM unnest($classIds::uuid[], $userIds::uuid[])
       WITH ORDINALITY AS requested (class_id, user_id, position)
     JOIN classes ON classes.id = requested.class_id
     JOIN class_versions ON class_versions.class_id = classes.id`,
    { classIds: keys.map((key) => key.classId), userIds: keys.map((key) => key.userId) },
  );
  const rowsByIndex = new Map(rows.map((row) => [row.index, row]));
  return keys.map((_, index) => rowsByIndex.get(index));
}
