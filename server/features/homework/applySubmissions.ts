import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import moment from 'moment-timezone';

import { POINT_VALUES } from '../../../contract/points';
import { formatCount } from '../../../contract/text';
import type { ServerContext } from '../../context';
import type { ClassRow } from '../../db/models/classes';
import { runTransaction } from '../../unitOfWork';
import { queryMembers } from '../classes/roster';
import type { PointChange } from '../points/ledger';
import type { SchoolCalendar } from '../schools/calendar';
import { notifyPaidStudents, payHandIns, type HandIn } from './payHomework';
import { sortSubmissions, type SortedSubmissions } from './submissions';
import { wasPaidByHand } from './tickLists';

// Keeps each transaction, and so its locks on students, short.
const HAND_INS_PER_TRANSACTION = 1000;

export type LinkedClass = ClassRow & { classroomCourseId: string };

type AppliedSubmissions = Omit<SortedSubmissions, 'handIns'> & { summary: string };

/** Pays a course's on-time work, or only records it if the teacher has been paying by hand. */
export async function applySubmissions(
  context: ServerContext,
  linkedClass: LinkedClass,
  { school, currentTerm }: SchoolCalendar,
  rows: unknown[],
): Promise<AppliedSubmissions> {
  const { id: classId, classroomCourseId: courseId, lastSyncAt, isFirstSync } = linkedClass;
  const onlyRecords = isFirstSync && (await wasPaidByHand(context, classId, currentTerm.id));

  // A removed student's work is recorded too, so that restoring them does not pay it twice.
  const members = await queryMembers(context, classId, currentTerm.id);
  const students = members.filter(
    ({ status }) => status === 'active' || (onlyRecords && status === 'removed'),
  );
  const termStart = moment.tz(currentTerm.startDate, school.timeZone).toDate();
  const { handIns, ...problems } = sortSubmissions(rows, {
    courseId,
    userIdsByEmail: new Map(students.map(({ email, userId }) => [email, userId])),
    countsFrom: lastSyncAt && lastSyncAt < termStart ? lastSyncAt : termStart,
  });

  const summary = onlyRecords
    ? await recordHandIns(context, handIns)
    : await payNewHandIns(context, linkedClass, currentTerm.id, handIns);
  await context.query(
    'UPDATE classes SET is_first_sync = false WHERE id = $classId AND classroom_course_id = $courseId',
    { classId, courseId },
  );
  return { ...problems, summary };
}

async function recordHandIns(context: ServerContext, handIns: HandIn[]): Promise<string> {
  await context.query(
    `INSERT INTO recorded_submissions (user_id, source_id)
     SELECT id, "sourceId" FROM json_to_recordset($rows) AS hand_in ("userId" uuid, "sourceId" text)
     JOIN users ON id = "userId" ON CONFLICT DO NOTHING`,
    { rows: JSON.stringify(handIns) },
  );
  return `${formatCount(handIns.length, 'earlier hand-in')} recorded without pay, because this class was paid by hand this term.`;
}

async function payNewHandIns(
  context: ServerContext,
  linkedClass: LinkedClass,
  termId: string,
  handIns: HandIn[],
): Promise<string> {
  const payments: PointChange[] = [];
  for (const batch of chunk(handIns, HAND_INS_PER_TRANSACTION)) {
    const newHandIns = await selectNewHandIns(context, batch);
    if (newHandIns.length === 0) continue;
    payments.push(
      ...(await runTransaction(context, (work) =>
        payHandIns(work, linkedClass.id, termId, newHandIns),
      )),
    );
  }
  await runTransaction(context, (work) => notifyPaidStudents(work, linkedClass.name, payments));

  const kudos = sumBy(payments, 'kudos');
  return kudos > 0
    ? `${kudos / POINT_VALUES.homeworkOnTime} on time · ${kudos} Kudos.`
    : 'Nothing new to pay.';
}

/** Drops recorded hand-ins, and paid ones, so that a sync with nothing new locks no student. */
async function selectNewHandIns(context: ServerContext, handIns: HandIn[]): Promise<HandIn[]> {
  return context.query<HandIn>(
    `SELECT "userId", "sourceId"
     FROM unnest($userIds::uuid[], $sourceIds::text[]) WITH ORDINALITY AS hand_in ("userId", "sourceId", position)
     WHERE (SELECT true FROM recorded_submissions WHERE user_id = "userId" AND source_id = "sourceId") IS NULL
       AND (SELECT true FROM point_events WHERE user_id = "userId" AND source_id = "sourceId"
              AND amount > 0 AND NOT is_reversed) IS NULL
     ORDER BY position`,
    {
      userIds: handIns.map(({ userId }) => userId),
      sourceIds: handIns.map(({ sourceId }) => sourceId),
    },
  );
}
