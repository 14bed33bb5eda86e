import type { MailStatus, SchoolChanges, SchoolOverview } from '../../../contract/schools';
import type { ServerContext } from '../../context';
import { querySingleRow } from '../../db/scope';
import type { UnitOfWork } from '../../unitOfWork';
import { requireSchoolId, type Caller } from '../accounts/caller';
import { getSchoolCalendar, markCalendarChanged } from './calendar';
import { requireTimeZone } from './timeZones';

type OverviewRow = Omit<SchoolOverview, 'hasNextTerm' | 'mailStatus'> & { isMailFailing: boolean };

export async function getSchoolOverview(
  context: ServerContext,
  admin: Caller,
): Promise<SchoolOverview> {
  const schoolId = requireSchoolId(admin);
  const { nextTerm } = await getSchoolCalendar(context, schoolId, context.now());
  const { isMailFailing, ...counts } = await querySingleRow<OverviewRow>(
    context,
    `SELECT count(*) FILTER (WHERE role = 'student')::int AS "studentCount",
            count(*) FILTER (WHERE role = 'teacher')::int AS "teacherCount",
            count(*) FILTER (WHERE role = 'moderator')::int AS "moderatorCount",
            (SELECT count(*)::int FROM classes
             WHERE school_id = $schoolId AND NOT is_archived) AS "classCount",
            (SELECT is_mail_failing FROM schools WHERE id = $schoolId) AS "isMailFailing"
     FROM (SELECT role FROM users WHERE school_id = $schoolId
           UNION ALL
           SELECT role FROM staff_invitations WHERE school_id = $schoolId AND accepted_by IS NULL) AS roles`,
    { schoolId },
  );

  let mailStatus: MailStatus = isMailFailing ? 'failing' : 'ok';
  if (!context.mailer) mailStatus = 'not_configured';
  return { ...counts, hasNextTerm: nextTerm !== undefined, mailStatus };
}

export async function updateSchool(
  work: UnitOfWork,
  admin: Caller,
  changes: SchoolChanges,
): Promise<void> {
  const schoolId = requireSchoolId(admin);
  await work.models.School.update(
    { ...changes, timeZone: changes.timeZone && requireTimeZone(changes.timeZone) },
    { where: { id: schoolId }, transaction: work.transaction },
  );
  await markCalendarChanged(work, schoolId);
}
