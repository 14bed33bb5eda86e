import type { NotificationKind } from '../../../contract/enums';
import { createUnauthorizedError } from '../../http/httpError';
import type { UnitOfWork } from '../../unitOfWork';
import { CALLER_COLUMNS, type Caller } from './caller';

export type LockedUser = Caller & {
  subjectHash: string;
  email: string;
  displayName: string;
  mutedNotifications: NotificationKind[];
};

/**
 * Locks users in id order, which prevents deadlocks, and returns every user that the transaction
 * has locked. Facts that depend on the lock must be read in a later statement.
 */
export async function lockUsers(
  work: UnitOfWork,
  userIds: string[],
): Promise<ReadonlyMap<string, LockedUser>> {
  const unlockedIds = [...new Set(userIds)].filter((id) => !work.lockedUsers.has(id));
  if (unlockedIds.length === 0) return work.lockedUsers;

  const users = await work.query<LockedUser>(
    `SELECT ${CALLER_COLUMNS}, subject_hash AS "subjectHash", email,
            display_name AS "displayName", muted_notifications AS "mutedNotifications"
     FROM users WHERE id = ANY($unlockedIds) ORDER BY id FOR NO KEY UPDATE`,
    { unlockedIds },
  );
  for (const user of users) work.lockedUsers.set(user.id, user);
  return work.lockedUsers;
}

export async function lockUser(work: UnitOfWork, userId: string): Promise<LockedUser | undefined> {
  return (await lockUsers(work, [userId])).get(userId);
}

/** Throws 401 if the account was deleted after the request was authenticated. */
export async function lockCaller(work: UnitOfWork, userId: string): Promise<LockedUser> {
  const caller = await lockUser(work, userId);
  if (!caller) throw createUnauthorizedError();
  return caller;
}
