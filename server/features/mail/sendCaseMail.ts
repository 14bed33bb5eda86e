import { Op } from 'sequelize';

import type { ServerContext } from '../../context';
import { getWebAppUrl } from '../../settings';
import { addMilliseconds, MINUTE_MS } from '../../time';
import { deliverMail } from './deliverMail';

const MIN_INTERVAL_MS = 15 * MINUTE_MS;
const UNMAILED_CASE = { status: 'open', isMailed: false } as const;

/** Enqueues mail for cases that were held back by the interval or by an outage. */
export async function enqueueDueCaseMail(context: ServerContext): Promise<void> {
  if (!context.mailer) return;
  const schools = await context.models.ReportCase.findAll({
    attributes: ['schoolId'],
    where: UNMAILED_CASE,
    group: 'schoolId',
  });
  for (const { schoolId } of schools) await context.jobs.enqueue('case-mail', { schoolId });
}

/** Tells a school's moderators that cases are waiting. The mail has a link and no content. */
export async function sendCaseMail(context: ServerContext, schoolId: string): Promise<void> {
  const { models, mailer, settings } = context;
  const cases = await models.ReportCase.findAll({
    attributes: ['id'],
    where: { ...UNMAILED_CASE, schoolId },
  });
  if (!mailer || cases.length === 0 || !(await claimInterval(context, schoolId))) return;

  const subject = 'A report is waiting on Upnod';
  const text = `Something was reported at your school.\n\nReview it: ${getWebAppUrl(settings)}/reports\n`;
  try {
    const recipients = await listRecipients(context, schoolId);
    await deliverMail(
      context,
      mailer,
      schoolId,
      recipients.map((to) => ({ to, subject, text })),
    );
  } catch (error) {
    await models.School.update({ caseMailSentAt: null }, { where: { id: schoolId } });
    throw error;
  }
  await models.ReportCase.update({ isMailed: true }, { where: { id: cases.map(({ id }) => id) } });
}

/** Returns true for at most one caller per interval, across all servers. */
async function claimInterval(context: ServerContext, schoolId: string): Promise<boolean> {
  const now = context.now();
  const caseMailSentAt = {
    [Op.or]: { [Op.is]: null, [Op.lte]: addMilliseconds(now, -MIN_INTERVAL_MS) },
  };
  const [updatedCount] = await context.models.School.update(
    { caseMailSentAt: now },
    { where: { id: schoolId, caseMailSentAt } },
  );
  return updatedCount > 0;
}

async function listRecipients(context: ServerContext, schoolId: string): Promise<string[]> {
  const staff = await context.models.User.findAll({
    where: { schoolId, role: ['moderator', 'admin'] },
  });
  const moderators = staff.filter(({ role }) => role === 'moderator');
  return (moderators.length > 0 ? moderators : staff).map(({ email }) => email);
}
