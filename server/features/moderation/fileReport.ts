import { randomUUID } from 'node:crypto';

import type { Created } from '../../../contract/common';
import { AUTO_HIDE_REPORT_COUNT, MAX_REPORTS_PER_DAY } from '../../../contract/limits';
import type { ContentCopy, NewReport } from '../../../contract/moderation';
import { HttpError, requireFound } from '../../http/httpError';
import { getModeratorsRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import { assertNotSuspended, requireSchoolId } from '../accounts/caller';
import { incrementDailyCounts } from '../accounts/dailyCounts';
import type { LockedUser } from '../accounts/lockUsers';
import { getSchoolCalendar } from '../schools/calendar';
import { lockTarget } from './lockTarget';
import { TARGET_ADAPTERS, type ReportedContent } from './reportTargets';

/** Adds a report to its target's open case, and hides the target once it has enough reports. */
export async function fileReport(
  work: UnitOfWork,
  reporter: LockedUser,
  report: NewReport,
): Promise<Created> {
  const { models, transaction, now } = work;
  const { targetType, targetId } = report;
  const adapter = TARGET_ADAPTERS[targetType];

  await lockTarget(work, targetId);
  const content = await adapter.loadContent(work, reporter, report);
  await assertReportable(work, reporter, report, content);

  const id = randomUUID();
  const schoolId = requireSchoolId(reporter);
  const author = requireFound(await models.User.findByPk(content.authorId, { transaction }));
  let openCase = await models.ReportCase.findOne({
    where: { targetId, status: 'open' },
    transaction,
  });
  if (!openCase) {
    openCase = await models.ReportCase.create(
      { id, schoolId, targetType, targetId, authorSubjectHash: author.subjectHash, createdAt: now },
      { transaction },
    );
    if (work.context.mailer) await work.context.jobs.enqueue('case-mail', { schoolId }, work);
  }

  await models.Report.create(
    {
      id,
      caseId: openCase.id,
      targetId,
      targetRevision: content.revision,
      reporterId: reporter.id,
      classId: content.classId,
      reason: report.reason,
      text: report.text || null,
      copy: { ...content.copy, authorName: author.displayName } satisfies ContentCopy,
      createdAt: now,
    },
    { transaction },
  );

  const reportCount = await models.Report.count({ where: { caseId: openCase.id }, transaction });
  if (reportCount >= AUTO_HIDE_REPORT_COUNT) await adapter.setHidden(work, targetId, true);
  work.invalidate(getModeratorsRoom(schoolId), 'reports', 'account');
  return { id };
}

async function assertReportable(
  work: UnitOfWork,
  reporter: LockedUser,
  { targetType, targetId }: NewReport,
  content: ReportedContent,
): Promise<void> {
  // Neither a suspension nor the daily limit stops a recipient from reporting a note.
  if (!content.isSentToReporter) {
    assertNotSuspended(reporter, work.now);
    await consumeDailyQuota(work, reporter);
  }
  if (content.authorId === reporter.id) {
    throw new HttpError(400, 'own_content', "You can't report your own content.");
  }

  const earlierReports = await work.query(
    `SELECT reports.id FROM reports JOIN report_cases ON report_cases.id = case_id
     WHERE reporter_id = $reporterId AND reports.target_id = $targetId
       AND (target_revision = $revision OR status = 'open')`,
    { reporterId: reporter.id, targetId, revision: content.revision },
  );
  if (earlierReports.length > 0)
    throw new HttpError(409, 'already_reported', 'You have already reported this.');

  // An upheld note or post stays hidden for good, whereas a profile can be written again.
  if (targetType === 'profile') return;
  const upheldCount = await work.models.ReportCase.count({
    where: { targetId, status: 'upheld' },
    transaction: work.transaction,
  });
  if (upheldCount > 0)
    throw new HttpError(409, 'already_hidden', 'A moderator has already hidden this.');
}

async function consumeDailyQuota(work: UnitOfWork, reporter: LockedUser): Promise<void> {
  const { today } = await getSchoolCalendar(work, requireSchoolId(reporter), work.now);
  const [reportCount = 0] = await incrementDailyCounts(work, 'report', [
    { userId: reporter.id, day: today },
  ]);
  if (reportCount > MAX_REPORTS_PER_DAY) {
    const message = `You can make ${MAX_REPORTS_PER_DAY} reports a day. If it can't wait, tell a teacher.`;
    throw new HttpError(429, 'too_many_reports', message);
  }
}
