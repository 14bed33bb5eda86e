import truncate from 'lodash/truncate';

import { POINT_VALUES } from '../../../contract/points';
import type { ReportCaseRow, ReportRow } from '../../db/models/moderation';
import { getUserRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import { notifyUsers, type NewNotification } from '../notifications/notifyUsers';

const EXCERPT_LENGTH = 60;

const OUTCOME_TEXTS = {
  upheld: 'A moderator agreed with you and hid it. Thank you for speaking up.',
  dismissed:
    "A moderator found that it doesn't break the class rules. If it still worries you, tell a teacher.",
};

export async function notifyReporters(
  work: UnitOfWork,
  reports: ReportRow[],
  isUpheld: boolean,
  paidReporterId: string | undefined,
): Promise<void> {
  const status = isUpheld ? 'upheld' : 'dismissed';
  const notifications: NewNotification[] = [];

  for (const { id, reporterId } of reports) {
    if (!reporterId) continue;
    const reward =
      reporterId === paidReporterId ? ` You earned ${POINT_VALUES.reportUpheld} Props.` : '';
    notifications.push({
      userId: reporterId,
      kind: 'report_resolved',
      title: 'Your report was reviewed',
      body: OUTCOME_TEXTS[status] + reward,
    });
    work.emit(getUserRoom(reporterId), 'report:resolved', { id, status });
  }
  await notifyUsers(work, notifications);
}

export async function notifyAuthor(
  work: UnitOfWork,
  userId: string,
  reportCase: ReportCaseRow,
): Promise<void> {
  const description = await describePublicContent(work, reportCase);
  if (!description) return;
  await notifyUsers(work, [
    {
      userId,
      kind: 'report_resolved',
      title: 'A moderator hid something you wrote',
      body: `${description} broke the class rules.`,
    },
  ]);
}

/** Returns null for a private note: a notice would reveal that its recipient reported it. */
async function describePublicContent(
  { models, transaction }: UnitOfWork,
  { targetType, targetId }: ReportCaseRow,
): Promise<string | null> {
  if (targetType === 'profile') return 'The text on your profile';
  if (targetType === 'post') {
    const post = await models.Post.findByPk(targetId, { transaction });
    return post && `Your ${post.kind} “${post.title}”`;
  }
  const note = await models.Note.findOne({
    where: { id: targetId, visibility: 'public' },
    transaction,
  });
  return (
    note && `Your public note “${truncate(note.body, { length: EXCERPT_LENGTH, omission: '…' })}”`
  );
}
