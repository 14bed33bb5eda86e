import { randomInt } from 'node:crypto';

import {
  CLASS_CODE_ALPHABET,
  CLASS_CODE_LENGTH,
  MAX_CODE_FAILURES_PER_HOUR,
} from '../../../contract/limits';
import type { ClassRow } from '../../db/models/classes';
import { querySingleRow } from '../../db/scope';
import { HttpError } from '../../http/httpError';
import { getTeachersRoom } from '../../realtime/rooms';
import { addMilliseconds, HOUR_MS } from '../../time';
import type { UnitOfWork } from '../../unitOfWork';
import type { Caller } from '../accounts/caller';
import type { LockedUser } from '../accounts/lockUsers';
import { requireClassAccess } from './classAccess';

export async function generateUnusedCode(work: UnitOfWork): Promise<string> {
  const code = Array.from(
    { length: CLASS_CODE_LENGTH },
    () => CLASS_CODE_ALPHABET[randomInt(CLASS_CODE_ALPHABET.length)],
  ).join('');
  const useCount = await work.models.Class.count({
    where: { code },
    transaction: work.transaction,
  });
  return useCount === 0 ? code : generateUnusedCode(work);
}

export async function changeClassCode(
  work: UnitOfWork,
  teacher: Caller,
  classId: string,
): Promise<{ code: string }> {
  await requireClassAccess(work, teacher, classId, 'teacher');
  const code = await generateUnusedCode(work);
  await work.models.Class.update(
    { code },
    { where: { id: classId }, transaction: work.transaction },
  );
  work.invalidate(getTeachersRoom(classId), 'classes');
  return { code };
}

/** Returns the class that `code` opens for this student, or records a failure and returns null. */
export async function findClassByCode(
  work: UnitOfWork,
  student: LockedUser,
  code: string,
): Promise<ClassRow | null> {
  const bind = { userId: student.id, now: work.now, since: addMilliseconds(work.now, -HOUR_MS) };
  const { failureCount } = await querySingleRow<{ failureCount: number }>(
    work,
    `SELECT count(*)::int AS "failureCount" FROM code_failures
     WHERE user_id = $userId AND created_at > $since`,
    bind,
  );
  if (failureCount >= MAX_CODE_FAILURES_PER_HOUR) {
    const message = `That's ${MAX_CODE_FAILURES_PER_HOUR} wrong codes in an hour. Try again later.`;
    throw new HttpError(429, 'too_many_codes', message);
  }

  const match = await work.models.Class.findOne({
    where: { code, isArchived: false },
    transaction: work.transaction,
  });
  if (match && (student.schoolId === null || student.schoolId === match.schoolId)) return match;

  await work.query('INSERT INTO code_failures (user_id, created_at) VALUES ($userId, $now)', bind);
  return null;
}
