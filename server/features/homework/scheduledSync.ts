import { Op, type WhereOptions } from 'sequelize';

import { SYNC_INTERVAL_HOURS } from '../../../contract/limits';
import type { ServerContext } from '../../context';
import type { ClassRow } from '../../db/models/classes';
import { addMilliseconds, HOUR_MS } from '../../time';
import { syncClass } from './syncClass';

function buildOverdueFilter(now: Date): WhereOptions<ClassRow> {
  const cutoff = addMilliseconds(now, -SYNC_INTERVAL_HOURS * HOUR_MS);
  return {
    isArchived: false,
    classroomCourseId: { [Op.ne]: null },
    [Op.or]: [{ lastSyncAttemptAt: null }, { lastSyncAttemptAt: { [Op.lte]: cutoff } }],
  };
}

/** Selecting by the last attempt, not by a fixed schedule, also catches up after downtime. */
export async function enqueueOverdueSyncs(context: ServerContext): Promise<void> {
  if (!context.classroomSource) return;
  const classes = await context.models.Class.findAll({
    attributes: ['id'],
    where: buildOverdueFilter(context.now()),
  });
  for (const { id } of classes) await context.jobs.enqueue('homework-sync', { classId: id });
}

/** The conditional update lets one server claim the class, however many jobs were enqueued. */
export async function runScheduledSync(context: ServerContext, classId: string): Promise<void> {
  const now = context.now();
  const [claimedCount] = await context.models.Class.update(
    { lastSyncAttemptAt: now },
    { where: { ...buildOverdueFilter(now), id: classId } },
  );
  if (claimedCount > 0) await syncClass(context, classId, 'scheduled');
}
