import type { HomeworkOverview, SyncLogEntry } from '../../../contract/homework';
import type { ServerContext } from '../../context';
import type { SyncLogRow } from '../../db/models/classes';
import { requireFound } from '../../http/httpError';
import type { Caller } from '../accounts/caller';
import { requireClassAccess } from '../classes/classAccess';
import { loadCalendar } from '../schools/calendar';
import { presentSyncOutcome, SOURCE_TIMEOUT_MS } from './syncClass';
import { queryAssignments, wasPaidByHand } from './tickLists';

const SYNC_LOG_LENGTH = 10;
// An unfinished sync that is older than this was interrupted.
const MAX_SYNC_DURATION_MS = 2 * SOURCE_TIMEOUT_MS;

export async function getHomeworkOverview(
  context: ServerContext,
  teacher: Caller,
  classId: string,
): Promise<HomeworkOverview> {
  const { models, classroomSource } = context;
  const now = context.now();
  const access = await requireClassAccess(context, teacher, classId, 'teacher');
  const { currentTerm } = await loadCalendar(context, access, now);
  const { classroomCourseId, lastSyncAt } = requireFound(await models.Class.findByPk(classId));
  const logs = await models.SyncLog.findAll({
    where: { classId },
    order: [['seq', 'DESC']],
    limit: SYNC_LOG_LENGTH,
  });

  return {
    hasClassroomService: classroomSource !== undefined,
    classroomCourseId: classroomSource ? classroomCourseId : null,
    lastSyncAt: lastSyncAt?.toISOString() ?? null,
    wasPaidByHandThisTerm: await wasPaidByHand(context, classId, currentTerm.id),
    syncLog: logs.map((log) => presentLogEntry(log, now)),
    recentAssignments: await queryAssignments(context, classId, null),
  };
}

function presentLogEntry(log: SyncLogRow, now: Date): SyncLogEntry {
  const isRecent = now.getTime() - log.startedAt.getTime() < MAX_SYNC_DURATION_MS;
  return {
    ...presentSyncOutcome(log),
    id: log.id,
    startedAt: log.startedAt.toISOString(),
    isRunning: log.finishedAt === null && isRecent,
  };
}
