import { createNotFoundError } from '../../http/httpError';
import { getUserRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import type { Caller } from '../accounts/caller';
import { lockUsers } from '../accounts/lockUsers';
import { requireClassAccess } from './classAccess';
import { closeJoinRequests } from './joinRequests';

/** Approves pending students and restores removed ones, who keep their joining order. */
export async function approveMembers(
  work: UnitOfWork,
  teacher: Caller,
  classId: string,
  userIds: string[],
): Promise<void> {
  const { schoolId } = await requireClassAccess(work, teacher, classId, 'teacher');
  await lockUsers(work, userIds);

  const approved = await work.query<{ userId: string }>(
    `UPDATE memberships
     SET status = 'active', joined_at = coalesce(joined_at, $now),
         approval_seq = coalesce(approval_seq, (SELECT nextval('membership_approvals')))
     FROM users
     WHERE users.id = user_id AND class_id = $classId AND user_id = ANY($userIds)
       AND role = 'student' AND coalesce(school_id, $schoolId) = $schoolId
     RETURNING user_id AS "userId"`,
    { classId, userIds, schoolId, now: work.now },
  );
  if (approved.length === 0) throw createNotFoundError();

  const approvedIds = approved.map((row) => row.userId);
  await assignSchool(work, approvedIds, schoolId);
  announceMembershipChange(work, classId, approvedIds);
}

export async function removeMember(
  work: UnitOfWork,
  teacher: Caller,
  classId: string,
  userId: string,
): Promise<void> {
  const { models, transaction } = work;
  await requireClassAccess(work, teacher, classId, 'teacher');
  await lockUsers(work, [userId]);

  const membership = await models.Membership.findOne({ where: { classId, userId }, transaction });
  if (!membership) throw createNotFoundError();
  if (membership.status === 'pending') return closeJoinRequests(work, { classId, userId });

  await membership.update({ status: 'removed' }, { transaction });
  announceMembershipChange(work, classId, [userId]);
}

/** A student belongs to the school that approves them first; requests elsewhere are closed. */
async function assignSchool(work: UnitOfWork, userIds: string[], schoolId: string): Promise<void> {
  await work.models.User.update(
    { schoolId },
    { where: { id: userIds, schoolId: null }, transaction: work.transaction },
  );
  const otherClasses = await work.query<{ id: string }>(
    `SELECT id FROM memberships JOIN classes ON id = class_id
     WHERE user_id = ANY($userIds) AND school_id <> $schoolId`,
    { userIds, schoolId },
  );
  await closeJoinRequests(work, { userId: userIds, classId: otherClasses.map(({ id }) => id) });
}

function announceMembershipChange(work: UnitOfWork, classId: string, userIds: string[]): void {
  work.changedClasses.roster.add(classId);
  for (const userId of userIds) {
    work.refreshAccess(getUserRoom(userId));
    work.invalidate(getUserRoom(userId), 'account');
  }
}
