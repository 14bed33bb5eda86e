import type { HomeworkPreview, PaidAssignment, TickList } from '../../../contract/homework';
import type { ServerContext } from '../../context';
import { querySingleRow, type DatabaseScope } from '../../db/scope';
import { HttpError, requireFound } from '../../http/httpError';
import { getTeachersRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import type { Caller } from '../accounts/caller';
import { lockUsers } from '../accounts/lockUsers';
import { requireClassAccess } from '../classes/classAccess';
import { queryActiveMembers } from '../classes/roster';
import { readGradebook } from '../gradebook/readGradebook';
import { reversePoints } from '../points/ledger';
import { loadCalendar } from '../schools/calendar';
import { getAssignmentKey } from './assignmentKey';
import { notifyPaidStudents, payHandIns } from './payHomework';

const RECENT_ASSIGNMENT_COUNT = 30;

export async function payTickList(
  work: UnitOfWork,
  teacher: Caller,
  classId: string,
  { assignment: name, userIds }: TickList,
): Promise<{ paidCount: number }> {
  const access = await requireClassAccess(work, teacher, classId, 'teacher');
  await assertNotLinked(work, classId);
  await assertActiveStudents(work, classId, userIds);

  const { id: sourceId } = await querySingleRow<{ id: string }>(
    work,
    `INSERT INTO assignments (id, class_id, name, name_key, created_at)
     VALUES (gen_random_uuid(), $classId, $name, $nameKey, $now)
     ON CONFLICT (class_id, name_key) DO UPDATE SET name_key = $nameKey RETURNING id`,
    { classId, name, nameKey: getAssignmentKey(name), now: work.now },
  );
  const { currentTerm } = await loadCalendar(work, access, work.now);
  const payments = await payHandIns(
    work,
    classId,
    currentTerm.id,
    userIds.map((userId) => ({ userId, sourceId })),
  );

  await notifyPaidStudents(work, access.className, payments);
  work.invalidate(getTeachersRoom(classId), 'homework');
  return { paidCount: payments.length };
}

export async function undoTick(
  work: UnitOfWork,
  teacher: Caller,
  assignmentId: string,
  userId: string,
): Promise<void> {
  const { classId } = requireFound(
    await work.models.Assignment.findByPk(assignmentId, { transaction: work.transaction }),
  );
  await requireClassAccess(work, teacher, classId, 'teacher');
  await reversePoints(work, userId, assignmentId);
  work.invalidate(getTeachersRoom(classId), 'homework');
}

/** Reads an uploaded gradebook against the class's roster. It stores and pays nothing. */
export async function previewGradebook(
  context: ServerContext,
  teacher: Caller,
  classId: string,
  file: { name: string; content: Buffer },
): Promise<HomeworkPreview> {
  const access = await requireClassAccess(context, teacher, classId, 'teacher');
  const { currentTerm } = await loadCalendar(context, access, context.now());
  const students = await queryActiveMembers(context, classId, currentTerm.id);
  return readGradebook(file, new Map(students.map(({ email, userId }) => [email, userId])));
}

export async function findAssignment(
  context: ServerContext,
  teacher: Caller,
  classId: string,
  name: string,
): Promise<{ assignment: PaidAssignment | null }> {
  await requireClassAccess(context, teacher, classId, 'teacher');
  const [assignment = null] = await queryAssignments(context, classId, getAssignmentKey(name));
  return { assignment };
}

/** Returns the class's most recent tick-lists, or only the one with `nameKey`. */
export function queryAssignments(
  scope: DatabaseScope,
  classId: string,
  nameKey: string | null,
): Promise<PaidAssignment[]> {
  return scope.query<PaidAssignment>(
    `SELECT id, name, to_json(created_at) AS "paidAt",
            ARRAY(SELECT user_id::text FROM point_events
                  WHERE source_id = assignments.id::text AND amount > 0
                    AND NOT is_reversed) AS "paidUserIds"
     FROM assignments WHERE class_id = $classId AND ($nameKey::text IS NULL OR name_key = $nameKey)
     ORDER BY seq DESC LIMIT ${RECENT_ASSIGNMENT_COUNT}`,
    { classId, nameKey },
  );
}

export async function wasPaidByHand(
  scope: DatabaseScope,
  classId: string,
  termId: string,
): Promise<boolean> {
  const events = await scope.query(
    `SELECT point_events.id FROM assignments JOIN point_events ON source_id = assignments.id::text
     WHERE assignments.class_id = $classId AND point_events.class_id = $classId
       AND term_id = $termId AND amount > 0 AND NOT is_reversed LIMIT 1`,
    { classId, termId },
  );
  return events.length > 0;
}

/** A linked class's next sync would pay the same work again. */
async function assertNotLinked(work: UnitOfWork, classId: string): Promise<void> {
  const schoolClass = await work.models.Class.findByPk(classId, { transaction: work.transaction });
  if (work.context.classroomSource && schoolClass?.classroomCourseId) {
    throw new HttpError(
      409,
      'class_linked',
      'This class is linked to a course, so its homework is paid by syncing.',
    );
  }
}

async function assertActiveStudents(
  work: UnitOfWork,
  classId: string,
  userIds: string[],
): Promise<void> {
  await lockUsers(work, userIds);
  const activeCount = await work.models.Membership.count({
    where: { classId, userId: userIds, status: 'active' },
    transaction: work.transaction,
  });
  if (activeCount !== new Set(userIds).size) {
    throw new HttpError(
      409,
      'not_in_class',
      "Someone on this list isn't in the class. Nobody was paid.",
    );
  }
}
