import type { Role } from '../../../contract/enums';
import type { Appointment } from '../../../contract/staff';
import { HttpError } from '../../http/httpError';
import { getModeratorsRoom, getUserRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import { requireSchoolId, type Caller } from '../accounts/caller';
import { lockCaller, lockUser, type LockedUser } from '../accounts/lockUsers';
import { closeJoinRequests } from '../classes/joinRequests';
import { assertNotLastAdmin } from './lastAdmin';

function createOtherSchoolError(): HttpError {
  return new HttpError(409, 'other_school', 'That address belongs to another school.');
}

/** Sets the role of an existing user, or stores it as an invitation until their first sign-in. */
export async function appointStaff(
  work: UnitOfWork,
  admin: Caller,
  { email, role }: Appointment,
): Promise<void> {
  const schoolId = requireSchoolId(admin);
  // If the school has reassigned the address, its current holder has the newer account.
  const match = await work.models.User.findOne({
    where: { email },
    order: [['seq', 'DESC']],
    transaction: work.transaction,
  });
  const user = match && (await lockUser(work, match.id));

  if (user) await appointUser(work, user, schoolId, role);
  else await saveInvitation(work, email, schoolId, role);
  work.invalidate(getModeratorsRoom(schoolId), 'school', 'classes');
}

export async function acceptStaffInvitation(
  work: UnitOfWork,
  userId: string,
  email: string,
): Promise<void> {
  const { models, transaction } = work;
  const invitation = await models.StaffInvitation.findOne({
    where: { email, acceptedBy: null },
    transaction,
  });
  if (!invitation) return;

  const user = await lockCaller(work, userId);
  if (user.role !== 'student' || (await findConflict(work, user, invitation.schoolId))) return;
  await assignRole(work, user, invitation.schoolId, invitation.role);
  // The row remains, so that its e-mail is still sent if the job has not run yet.
  await invitation.update({ acceptedBy: userId }, { transaction });
  work.invalidate(getModeratorsRoom(invitation.schoolId), 'school');
}

async function appointUser(
  work: UnitOfWork,
  user: LockedUser,
  schoolId: string,
  role: Role,
): Promise<void> {
  if (user.role === role && (user.schoolId ?? schoolId) === schoolId) return;
  const conflict = await findConflict(work, user, schoolId);
  if (conflict) throw conflict;

  await assertNotLastAdmin(work, user);
  await assignRole(work, user, schoolId, role);
  if (role !== 'student') await enqueueAppointmentMail(work, user.id);
}

async function findConflict(
  work: UnitOfWork,
  user: LockedUser,
  schoolId: string,
): Promise<HttpError | undefined> {
  if (user.schoolId && user.schoolId !== schoolId) return createOtherSchoolError();

  const activeMembershipCount = await work.models.Membership.count({
    where: { userId: user.id, status: 'active' },
    transaction: work.transaction,
  });
  if (activeMembershipCount === 0) return undefined;
  return new HttpError(409, 'is_student', 'That address belongs to a student who is in a class.');
}

async function assignRole(
  work: UnitOfWork,
  user: LockedUser,
  schoolId: string,
  role: Role,
): Promise<void> {
  const { models, transaction } = work;
  await models.User.update({ role, schoolId }, { where: { id: user.id }, transaction });
  if (role === 'student')
    await models.ClassTeacher.destroy({ where: { userId: user.id }, transaction });
  else await closeJoinRequests(work, { userId: user.id });

  work.refreshAccess(getUserRoom(user.id));
  work.invalidate(getUserRoom(user.id), 'account');
}

async function saveInvitation(
  work: UnitOfWork,
  email: string,
  schoolId: string,
  role: Role,
): Promise<void> {
  await work.query(
    'DELETE FROM staff_invitations WHERE email = $email AND (school_id = $schoolId OR accepted_by IS NOT NULL)',
    { email, schoolId },
  );
  if (role === 'student') return;

  const [invitation] = await work.query<{ id: string }>(
    `INSERT INTO staff_invitations (id, email, school_id, role)
     VALUES (gen_random_uuid(), $email, $schoolId, $role) ON CONFLICT DO NOTHING RETURNING id`,
    { email, schoolId, role },
  );
  if (!invitation) throw createOtherSchoolError();
  await enqueueAppointmentMail(work, invitation.id);
}

async function enqueueAppointmentMail(work: UnitOfWork, appointeeId: string): Promise<void> {
  const { mailer, jobs } = work.context;
  if (mailer) await jobs.enqueue('appointment-mail', { appointeeId }, work);
}
