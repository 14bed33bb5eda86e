import { fn } from 'sequelize';

import type { CaseDecision } from '../../../contract/moderation';
import { POINT_VALUES } from '../../../contract/points';
import type { ReportCaseRow, ReportRow } from '../../db/models/moderation';
import { HttpError, requireFound } from '../../http/httpError';
import { getModeratorsRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import { requireSchoolId, type Caller } from '../accounts/caller';
import { lockUser, lockUsers } from '../accounts/lockUsers';
import { markUserRostersChanged } from '../classes/classVersions';
import { awardPoints, reversePoints } from '../points/ledger';
import { EMPTY_PROFILE_TEXT } from '../profiles/profileText';
import { getSchoolCalendar } from '../schools/calendar';
import { notifyAuthor, notifyReporters } from './decisionNotices';
import { lockTarget } from './lockTarget';
import { TARGET_ADAPTERS } from './reportTargets';
import { suspendAuthor } from './suspensions';

/** Decides every open report on the target of report `reportId`. */
export async function resolveCase(
  work: UnitOfWork,
  moderator: Caller,
  reportId: string,
  decision: CaseDecision,
): Promise<void> {
  const { models, transaction } = work;
  const reportCase = await closeCase(work, moderator, reportId, decision);
  const { id: caseId, targetType, targetId } = reportCase;
  const isUpheld = reportCase.status === 'upheld';

  const reports = await models.Report.findAll({
    where: { caseId },
    order: [['seq', 'ASC']],
    transaction,
  });
  const firstReport = requireFound(reports[0]);
  const author = await models.User.findOne({
    where: { subjectHash: reportCase.authorSubjectHash },
    transaction,
  });
  await lockUsers(
    work,
    [author?.id, ...reports.map((report) => report.reporterId)].flatMap((id) => id ?? []),
  );

  if (targetType === 'profile') await applyProfileDecision(work, targetId, isUpheld);
  else await TARGET_ADAPTERS[targetType].setHidden(work, targetId, isUpheld);

  if (isUpheld && author) {
    await reversePoints(work, author.id, targetId);
    await notifyAuthor(work, author.id, reportCase);
  }
  if (decision.action === 'suspend')
    await suspendAuthor(work, reportCase, firstReport.reason, decision.days);

  const paidReporterId = isUpheld ? await payReporter(work, reportCase, firstReport) : undefined;
  await notifyReporters(work, reports, isUpheld, paidReporterId);
  work.invalidate(getModeratorsRoom(reportCase.schoolId), 'reports', 'account');
}

async function closeCase(
  work: UnitOfWork,
  moderator: Caller,
  reportId: string,
  decision: CaseDecision,
): Promise<ReportCaseRow> {
  const { models, transaction } = work;
  const report = requireFound(await models.Report.findByPk(reportId, { transaction }));
  await lockTarget(work, report.targetId);

  const where = { id: report.caseId, schoolId: requireSchoolId(moderator) };
  const reportCase = requireFound(await models.ReportCase.findOne({ where, transaction }));
  if (reportCase.status !== 'open')
    throw new HttpError(409, 'already_decided', 'This case has already been decided.');

  return reportCase.update(
    {
      status: decision.action === 'dismiss' ? 'dismissed' : 'upheld',
      action: decision.action,
      suspensionDays: decision.action === 'suspend' ? decision.days : null,
      reviewerId: moderator.id,
      decisionSeq: fn('nextval', 'case_decisions'),
      resolvedAt: work.now,
    },
    { transaction },
  );
}

/** Either decision lifts an automatic hide; an upheld one also clears the text. */
async function applyProfileDecision(
  work: UnitOfWork,
  userId: string,
  isUpheld: boolean,
): Promise<void> {
  await work.models.Profile.update(
    { isHidden: false, isRevisionDecided: true, ...(isUpheld && EMPTY_PROFILE_TEXT) },
    { where: { userId }, transaction: work.transaction },
  );
  await markUserRostersChanged(work, userId);
}

/** Pays the reporter if they are a student, and returns their id if so. */
async function payReporter(
  work: UnitOfWork,
  reportCase: ReportCaseRow,
  { reporterId, classId }: ReportRow,
): Promise<string | undefined> {
  const reporter = reporterId ? await lockUser(work, reporterId) : undefined;
  if (reporter?.role !== 'student') return undefined;

  const { currentTerm } = await getSchoolCalendar(work, reportCase.schoolId, work.now);
  await awardPoints(work, [
    {
      userId: reporter.id,
      classId,
      termId: currentTerm.id,
      reason: 'report_upheld',
      amount: POINT_VALUES.reportUpheld,
      sourceId: reportCase.id,
    },
  ]);
  return reporter.id;
}
