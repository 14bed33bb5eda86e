import type { RouteResponse } from '../../../contract/api';
import { WORDING } from '../../../contract/wording';
import type { ServerContext } from '../../context';
import { HttpError } from '../../http/httpError';
import { getTeachersRoom, getUserRoom } from '../../realtime/rooms';
import { runTransaction, type UnitOfWork } from '../../unitOfWork';
import { authorizeCaller, type Caller } from '../accounts/caller';
import { lockCaller, lockUsers } from '../accounts/lockUsers';
import { requireClassAccess } from './classAccess';
import { findClassByCode } from './classCodes';

type JoinResult = RouteResponse<'POST /classes/join'>;
type RequestFilter = { userId: string | string[]; classId?: string | string[] };

export async function requestToJoin(
  context: ServerContext,
  userId: string,
  code: string,
): Promise<JoinResult> {
  const result = await runTransaction(context, async (work): Promise<JoinResult | null> => {
    const student = await lockCaller(work, userId);
    authorizeCaller(student, { access: 'student', allowSuspended: false }, work.now);
    const classId = (await findClassByCode(work, student, code))?.id;
    if (!classId) return null;

    const pendingRows = await work.query(
      `INSERT INTO memberships (class_id, user_id, status) VALUES ($classId, $userId, 'pending')
       ON CONFLICT (class_id, user_id)
         DO UPDATE SET status = 'pending' WHERE memberships.status <> 'active'
       RETURNING status`,
      { classId, userId },
    );
    work.invalidate(getTeachersRoom(classId), 'roster', 'account');
    return { classId, status: pendingRows.length > 0 ? 'pending' : 'active' };
  });

  // Thrown after the commit, so that the failure counts towards the hourly limit.
  if (!result) throw new HttpError(404, 'code_not_found', WORDING.codeNotFound);
  return result;
}

export async function rejectJoinRequests(
  work: UnitOfWork,
  teacher: Caller,
  classId: string,
  userIds: string[],
): Promise<void> {
  await requireClassAccess(work, teacher, classId, 'teacher');
  await lockUsers(work, userIds);
  await closeJoinRequests(work, { classId, userId: userIds });
}

/** Deletes the pending requests of locked users. A former member's row returns to `removed`. */
export async function closeJoinRequests(work: UnitOfWork, filter: RequestFilter): Promise<void> {
  const { models, transaction } = work;
  const where = { ...filter, status: 'pending' };
  const requests = await models.Membership.findAll({ where, transaction });
  if (requests.length === 0) return;

  await models.Membership.destroy({ where: { ...where, joinedAt: null }, transaction });
  await models.Membership.update({ status: 'removed' }, { where, transaction });
  for (const { classId, userId } of requests) {
    work.invalidate(getTeachersRoom(classId), 'roster', 'account');
    work.invalidate(getUserRoom(userId), 'account');
  }
}
