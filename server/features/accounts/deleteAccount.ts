import { HttpError } from '../../http/httpError';
import { getClassRoom, getModeratorsRoom, getUserRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import { markUserRostersChanged } from '../classes/classVersions';
import { anonymizePointEvents } from '../points/ledger';
import { assertNotLastAdmin } from '../staff/lastAdmin';
import { requireSchoolId, type Caller } from './caller';
import { lockUser, type LockedUser } from './lockUsers';

/**
 * Foreign keys cascade to the profile, notes, posts, memberships, items and notifications. Cases,
 * a suspension and other users' blocks refer to the subject hash, and remain.
 */
export async function deleteAccount(work: UnitOfWork, user: LockedUser): Promise<void> {
  const { models, transaction } = work;
  await assertNotLastAdmin(work, user);

  for (const classId of await markUserRostersChanged(work, user.id)) {
    work.changedClasses.feed.add(classId);
    work.invalidate(getClassRoom(classId), 'inbox', 'notifications', 'awards', 'account', 'posts');
  }
  await anonymizePointEvents(work, user.id);
  await models.Report.update({ text: null }, { where: { reporterId: user.id }, transaction });
  await models.StaffInvitation.destroy({ where: { email: user.email }, transaction });
  await work.query(
    `UPDATE sync_logs SET unmatched_emails = array_remove(unmatched_emails, $email)
     WHERE unmatched_emails @> ARRAY[$email::text]`,
    { email: user.email },
  );
  await models.User.destroy({ where: { id: user.id }, transaction });

  work.refreshAccess(getUserRoom(user.id));
  if (user.schoolId) work.invalidate(getModeratorsRoom(user.schoolId), 'reports', 'school');
}

export async function deleteAccountByEmail(
  work: UnitOfWork,
  admin: Caller,
  email: string,
): Promise<void> {
  // If the school has reassigned the address, the leaver has the older account.
  const match = await work.models.User.findOne({
    where: { email, schoolId: requireSchoolId(admin) },
    order: [['seq', 'ASC']],
    transaction: work.transaction,
  });
  const user = match && (await lockUser(work, match.id));
  if (!user) throw new HttpError(404, 'not_found', 'No one at your school has that address.');
  if (user.id === admin.id)
    throw new HttpError(409, 'own_account', 'Delete your own account in Settings.');
  await deleteAccount(work, user);
}
