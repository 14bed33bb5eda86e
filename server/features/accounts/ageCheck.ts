import { INVALID_BIRTH_YEAR, type BirthDate } from '../../../contract/accounts';
import { WORDING } from '../../../contract/wording';
import type { ServerContext } from '../../context';
import { computeHash } from '../../hash';
import { HttpError } from '../../http/httpError';
import { getUserRoom } from '../../realtime/rooms';
import { runTransaction, type UnitOfWork } from '../../unitOfWork';
import { decideAge } from './ageRule';
import { requireSchoolId, type Caller } from './caller';
import { deleteAccount } from './deleteAccount';
import { lockCaller } from './lockUsers';

function createUnderAgeError(): HttpError {
  return new HttpError(403, 'under_age', WORDING.underAge);
}

/** Saves the first valid answer. An under-age account is replaced by hashes and a return date. */
export async function submitBirthDate(
  context: ServerContext,
  userId: string,
  birthDate: BirthDate,
): Promise<void> {
  const isBlocked = await runTransaction(context, async (work) => {
    const { models, transaction } = work;
    const user = await lockCaller(work, userId);
    if (user.isAgeVerified) return false;

    const decision = decideAge(birthDate, work.now);
    switch (decision.outcome) {
      case 'impossible':
        throw new HttpError(400, 'invalid_input', INVALID_BIRTH_YEAR);
      case 'month_needed':
        throw new HttpError(409, 'birth_month_needed', 'Choose the month you were born.');
      case 'passed':
        await models.User.update(
          { birthYear: birthDate.birthYear },
          { where: { id: userId }, transaction },
        );
        return false;
      case 'blocked':
        await deleteAccount(work, user);
        await models.AgeBlock.upsert(
          {
            subjectHash: user.subjectHash,
            emailHash: computeHash(user.email),
            eligibleOn: decision.eligibleOn,
          },
          { transaction },
        );
        return true;
    }
  });

  // Thrown after the commit, so that the block is saved.
  if (isBlocked) throw createUnderAgeError();
}

export async function assertNotAgeBlocked(work: UnitOfWork, subjectHash: string): Promise<void> {
  const block = await work.models.AgeBlock.findByPk(subjectHash, { transaction: work.transaction });
  if (block && new Date(block.eligibleOn) > work.now) throw createUnderAgeError();
}

/** Lets a blocked child, or a student of the admin's school, answer the age check again. */
export async function resetAgeCheck(work: UnitOfWork, admin: Caller, email: string): Promise<void> {
  const { models, transaction } = work;
  const deletedBlockCount = await models.AgeBlock.destroy({
    where: { emailHash: computeHash(email) },
    transaction,
  });
  const students = await work.query<{ id: string }>(
    `UPDATE users SET birth_year = NULL
     WHERE email = $email AND school_id = $schoolId AND role = 'student' RETURNING id`,
    { email, schoolId: requireSchoolId(admin) },
  );
  if (deletedBlockCount === 0 && students.length === 0) {
    throw new HttpError(404, 'not_found', 'No student with that address has given a birth year.');
  }
  for (const student of students) work.refreshAccess(getUserRoom(student.id));
}
