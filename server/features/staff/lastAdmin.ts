import { Op } from 'sequelize';

import { HttpError } from '../../http/httpError';
import type { UnitOfWork } from '../../unitOfWork';
import { requireSchoolId, type Caller } from '../accounts/caller';
import { lockSchool } from '../schools/calendar';

/** Call before demoting or deleting `user`. The school lock serializes concurrent attempts. */
export async function assertNotLastAdmin(work: UnitOfWork, user: Caller): Promise<void> {
  if (user.role !== 'admin') return;

  const schoolId = requireSchoolId(user);
  await lockSchool(work, schoolId);
  const otherAdminCount = await work.models.User.count({
    where: { schoolId, role: 'admin', id: { [Op.ne]: user.id }, birthYear: { [Op.ne]: null } },
    transaction: work.transaction,
  });
  if (otherAdminCount === 0) {
    const message = 'A school needs an admin. Appoint another, and wait until they have signed in.';
    throw new HttpError(409, 'last_admin', message);
  }
}
