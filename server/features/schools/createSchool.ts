import type { Created } from '../../../contract/common';
import type { NewSchool } from '../../../contract/schools';
import { createForbiddenError } from '../../http/httpError';
import { getUserRoom } from '../../realtime/rooms';
import type { Settings } from '../../settings';
import type { UnitOfWork } from '../../unitOfWork';
import type { LockedUser } from '../accounts/lockUsers';
import { closeJoinRequests } from '../classes/joinRequests';
import { createStarterCatalogue } from '../shop/starterCatalogue';
import { requireTimeZone } from './timeZones';

export function canCreateSchool(
  settings: Settings,
  user: Pick<LockedUser, 'email' | 'schoolId'>,
): boolean {
  return user.schoolId === null && settings.ADMIN_EMAILS.includes(user.email);
}

/** Creates a school with its first term and catalogue, and makes the caller its admin. */
export async function createSchool(
  work: UnitOfWork,
  caller: LockedUser,
  { name, timeZone, term }: NewSchool,
): Promise<Created> {
  const { models, transaction } = work;
  if (!canCreateSchool(work.context.settings, caller)) throw createForbiddenError();

  const { id: schoolId } = await models.School.create(
    { name, timeZone: requireTimeZone(timeZone), createdAt: work.now },
    { transaction },
  );
  await models.Term.create({ ...term, schoolId }, { transaction });
  await createStarterCatalogue(work, schoolId);
  await models.User.update({ role: 'admin', schoolId }, { where: { id: caller.id }, transaction });
  await closeJoinRequests(work, { userId: caller.id });

  work.refreshAccess(getUserRoom(caller.id));
  return { id: schoolId };
}
