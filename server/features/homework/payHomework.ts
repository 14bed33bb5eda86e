import { POINT_VALUES } from '../../../contract/points';
import { formatCount } from '../../../contract/text';
import type { UnitOfWork } from '../../unitOfWork';
import { notifyUsers } from '../notifications/notifyUsers';
import { awardPoints, type PointChange } from '../points/ledger';

/** One student's on-time work. `sourceId` identifies the assignment. */
export type HandIn = { userId: string; sourceId: string };

/** Pays the hand-ins that are not yet paid, in array order. Syncs and tick-lists both end here. */
export function payHandIns(
  work: UnitOfWork,
  classId: string,
  termId: string,
  handIns: HandIn[],
): Promise<PointChange[]> {
  const amount = POINT_VALUES.homeworkOnTime;
  return awardPoints(
    work,
    handIns.map(({ userId, sourceId }) => ({
      userId,
      sourceId,
      classId,
      termId,
      reason: 'homework_on_time',
      amount,
    })),
  );
}

/** Sends each paid student one notification for all of `payments`. */
export async function notifyPaidStudents(
  work: UnitOfWork,
  className: string,
  payments: PointChange[],
): Promise<void> {
  const kudosByUserId = new Map<string, number>();
  for (const { userId, kudos } of payments)
    kudosByUserId.set(userId, (kudosByUserId.get(userId) ?? 0) + kudos);

  await notifyUsers(
    work,
    [...kudosByUserId].map(([userId, kudos]) => ({
      userId,
      kind: 'homework_paid',
      title: 'Homework on time',
      body: `${formatCount(kudos / POINT_VALUES.homeworkOnTime, 'assignment')} in ${className} earned you ${kudos} Kudos.`,
    })),
  );
}
