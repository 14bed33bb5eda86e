import { getUserRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import { markUserRostersChanged } from '../classes/classVersions';

/**
 * The `suspensions` row outlives the account. Its copy on the user's row is what each write checks
 * under the row lock.
 */
export async function copySuspensionToUser(work: UnitOfWork, subjectHash: string): Promise<void> {
  const [user] = await work.query<{ id: string }>(
    `UPDATE users SET (suspended_until, suspension_reason) =
       (SELECT ends_at, reason FROM suspensions WHERE subject_hash = $subjectHash)
     WHERE subject_hash = $subjectHash AND suspended_until IS DISTINCT FROM
       (SELECT ends_at FROM suspensions WHERE subject_hash = $subjectHash)
     RETURNING id`,
    { subjectHash },
  );
  if (!user) return;
  await markUserRostersChanged(work, user.id);
  work.invalidate(getUserRoom(user.id), 'account');
}
