import type { Page } from '../../../contract/common';
import type { ReportReason } from '../../../contract/enums';
import type { ActiveSuspension } from '../../../contract/moderation';
import type { ServerContext } from '../../context';
import type { ReportCaseRow } from '../../db/models/moderation';
import { requireFound } from '../../http/httpError';
import { getModeratorsRoom, getUserRoom } from '../../realtime/rooms';
import { addMilliseconds, DAY_MS } from '../../time';
import type { UnitOfWork } from '../../unitOfWork';
import { requireSchoolId, type Caller } from '../accounts/caller';
import { markUserRostersChanged } from '../classes/classVersions';
import { buildSinglePage } from '../paging';

/** Suspends a case's author. A longer suspension that is already running is kept. */
export async function suspendAuthor(
  work: UnitOfWork,
  { authorSubjectHash, schoolId }: ReportCaseRow,
  reason: ReportReason,
  days: number,
): Promise<void> {
  await work.query(
    `INSERT INTO suspensions (id, subject_hash, school_id, reason, ends_at)
     VALUES (gen_random_uuid(), $authorSubjectHash, $schoolId, $reason, $endsAt)
     ON CONFLICT (subject_hash) DO UPDATE
       SET school_id = $schoolId, reason = $reason, ends_at = $endsAt
       WHERE suspensions.ends_at < $endsAt`,
    { authorSubjectHash, schoolId, reason, endsAt: addMilliseconds(work.now, days * DAY_MS) },
  );
  await copySuspensionToUser(work, authorSubjectHash);
}

export async function liftSuspension(
  work: UnitOfWork,
  moderator: Caller,
  suspensionId: string,
): Promise<void> {
  const { models, transaction } = work;
  const schoolId = requireSchoolId(moderator);
  const suspension = requireFound(
    await models.Suspension.findOne({ where: { id: suspensionId, schoolId }, transaction }),
  );

  await suspension.destroy({ transaction });
  await copySuspensionToUser(work, suspension.subjectHash);
  work.invalidate(getModeratorsRoom(schoolId), 'reports');
}

export async function listSuspensions(
  context: ServerContext,
  moderator: Caller,
): Promise<Page<ActiveSuspension>> {
  const suspensions = await context.query<ActiveSuspension>(
    `SELECT id, reason, to_json(ends_at) AS until,
            (SELECT person FROM users JOIN people ON user_id = users.id
             WHERE users.subject_hash = suspensions.subject_hash) AS person
     FROM suspensions WHERE school_id = $schoolId AND ends_at > $now ORDER BY ends_at, id`,
    { schoolId: requireSchoolId(moderator), now: context.now() },
  );
  return buildSinglePage(suspensions);
}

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
