import type { SyncOutcome } from '../../../contract/homework';
import { formatCount } from '../../../contract/text';
import type { ServerContext } from '../../context';
import type { SyncLogRow } from '../../db/models/classes';
import { HttpError } from '../../http/httpError';
import type { ClassroomSource } from '../../outside/classroomSource';
import { getTeachersRoom } from '../../realtime/rooms';
import { runWithTimeout, TimeoutError } from '../../time';
import { runTransaction } from '../../unitOfWork';
import { getSchoolCalendar } from '../schools/calendar';
import { applySubmissions, type LinkedClass } from './applySubmissions';
import { appendToSheet, buildScoreRows, computeScoreDigest } from './scoreExport';

export const SOURCE_TIMEOUT_MS = 60_000;
const MAX_LISTED_EMAILS = 300;

type Trigger = 'manual' | 'scheduled';
type LogFields = Pick<SyncLogRow, 'result' | 'message' | 'unmatchedEmails'>;

/** Reads the class's course, pays what is new, appends to the sheet, and logs the result. */
export async function syncClass(
  context: ServerContext,
  classId: string,
  trigger: Trigger,
): Promise<SyncOutcome> {
  const { models, classroomSource } = context;
  const schoolClass = await models.Class.findByPk(classId, { raw: true });
  const classroomCourseId = schoolClass?.classroomCourseId;
  if (!classroomSource)
    throw new HttpError(409, 'no_classroom_service', 'No classroom service is connected.');
  if (!classroomCourseId)
    throw new HttpError(409, 'class_not_linked', 'Link this class to a course first.');

  // Written as a failure first, so that it is already correct if this process dies.
  const startedAt = context.now();
  const log = await models.SyncLog.create({
    classId,
    startedAt,
    result: 'failed',
    message: 'The sync was interrupted. The next one pays whatever is missing.',
  });
  const fields = await runSync(
    context,
    classroomSource,
    { ...schoolClass, classroomCourseId },
    trigger,
  );

  await runTransaction(context, async (work) => {
    const { transaction } = work;
    await models.SyncLog.update(
      { ...fields, finishedAt: work.now },
      { where: { id: log.id }, transaction },
    );
    await models.Class.update(
      {
        lastSyncAttemptAt: startedAt,
        ...(fields.result !== 'failed' && { lastSyncAt: startedAt }),
      },
      { where: { id: classId }, transaction },
    );
    work.invalidate(getTeachersRoom(classId), 'homework');
  });
  return presentSyncOutcome(fields);
}

/** Addresses are stored apart from the message, so that an account's deletion can remove its own. */
export function presentSyncOutcome({ result, message, unmatchedEmails }: LogFields): SyncOutcome {
  if (unmatchedEmails.length === 0) return { result, message };
  return { result, message: `${message} Not in this class: ${unmatchedEmails.join(', ')}` };
}

async function runSync(
  context: ServerContext,
  source: ClassroomSource,
  linkedClass: LinkedClass,
  trigger: Trigger,
): Promise<LogFields> {
  let rows: unknown[];
  try {
    rows = await runWithTimeout(
      () => source.listSubmissions(linkedClass.classroomCourseId),
      SOURCE_TIMEOUT_MS,
    );
    if (!Array.isArray(rows))
      throw new TypeError(`listSubmissions returned ${typeof rows}; expected an array.`);
  } catch (error) {
    context.logger.warn({ err: error, classId: linkedClass.id }, 'classroom source failed');
    const cause =
      error instanceof TimeoutError
        ? `didn't answer within ${SOURCE_TIMEOUT_MS / 1000} s`
        : "couldn't read this course";
    return {
      result: 'failed',
      message: `The classroom service ${cause}. Nothing was paid.`,
      unmatchedEmails: [],
    };
  }

  const calendar = await getSchoolCalendar(context, linkedClass.schoolId, context.now());
  const { summary, unmatchedEmails, malformedCount } = await applySubmissions(
    context,
    linkedClass,
    calendar,
    rows,
  );

  const scoreRows = await buildScoreRows(context, linkedClass, calendar.currentTerm);
  const skipsSheet =
    trigger === 'scheduled' && computeScoreDigest(scoreRows) === linkedClass.sheetDigest;
  const hasSheetFailed =
    !skipsSheet && (await appendToSheet(context, linkedClass.id, scoreRows)) === 'failed';

  const problems = [
    malformedCount > 0 && `${formatCount(malformedCount, 'malformed row')} skipped.`,
    hasSheetFailed && "The spreadsheet couldn't be updated.",
    unmatchedEmails.length > 0 && `${formatCount(unmatchedEmails.length, 'student')} not matched.`,
  ].filter(Boolean);
  return {
    result: problems.length > 0 ? 'partial' : 'ok',
    message: [summary, ...problems].join(' '),
    unmatchedEmails: unmatchedEmails.slice(0, MAX_LISTED_EMAILS),
  };
}
