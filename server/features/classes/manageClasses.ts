import { Op } from 'sequelize';

import type { ClassChanges } from '../../../contract/classes';
import { createForbiddenError, HttpError } from '../../http/httpError';
import {
  getModeratorsRoom,
  getSchoolRoom,
  getTeachersRoom,
  getUserRoom,
} from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import { hasAccess, requireSchoolId, type Caller } from '../accounts/caller';
import { requireClassAccess } from './classAccess';
import { generateUnusedCode } from './classCodes';

export async function createClass(
  work: UnitOfWork,
  teacher: Caller,
  name: string,
): Promise<{ id: string; code: string }> {
  const { models, transaction } = work;
  const schoolId = requireSchoolId(teacher);
  const code = await generateUnusedCode(work);

  const { id } = await models.Class.create(
    { schoolId, name, code, createdAt: work.now },
    { transaction },
  );
  await work.query('INSERT INTO class_versions (class_id) VALUES ($id)', { id });
  await models.ClassTeacher.create({ classId: id, userId: teacher.id }, { transaction });

  for (const room of [getUserRoom(teacher.id), getModeratorsRoom(schoolId)]) {
    work.refreshAccess(room);
    work.invalidate(room, 'account', 'classes', 'school');
  }
  return { id, code };
}

export async function updateClass(
  work: UnitOfWork,
  caller: Caller,
  classId: string,
  { name, classroomCourseId, teacherIds, isArchived }: ClassChanges,
): Promise<void> {
  const { schoolId } = await requireClassAccess(work, caller, classId, 'teacher');
  const changesAccess = teacherIds !== undefined || isArchived !== undefined;
  if (changesAccess && !hasAccess(caller, 'admin')) throw createForbiddenError();

  await work.models.Class.update(
    { name, isArchived },
    { where: { id: classId }, transaction: work.transaction },
  );
  if (classroomCourseId !== undefined) await linkCourse(work, classId, classroomCourseId);
  if (teacherIds) await replaceTeachers(work, classId, schoolId, [...new Set(teacherIds)]);

  if (changesAccess) work.refreshAccess(getSchoolRoom(schoolId));
  if (changesAccess || name) work.invalidate(getSchoolRoom(schoolId), 'account', 'classes');
}

async function linkCourse(
  work: UnitOfWork,
  classId: string,
  courseId: string | null,
): Promise<void> {
  if (courseId !== null && !work.context.classroomSource) {
    throw new HttpError(409, 'no_classroom_service', 'No classroom service is connected.');
  }
  await work.query(
    `UPDATE classes SET classroom_course_id = $courseId, is_first_sync = true,
                        last_sync_attempt_at = NULL
     WHERE id = $classId AND classroom_course_id IS DISTINCT FROM $courseId`,
    { classId, courseId },
  );
  work.invalidate(getTeachersRoom(classId), 'homework');
}

async function replaceTeachers(
  work: UnitOfWork,
  classId: string,
  schoolId: string,
  teacherIds: string[],
): Promise<void> {
  const { models, transaction } = work;
  const staffCount = await models.User.count({
    where: { id: teacherIds, schoolId, role: { [Op.ne]: 'student' } },
    transaction,
  });
  if (staffCount !== teacherIds.length) {
    throw new HttpError(409, 'not_staff', "Only your school's staff can teach a class.");
  }
  await models.ClassTeacher.destroy({ where: { classId }, transaction });
  await models.ClassTeacher.bulkCreate(
    teacherIds.map((userId) => ({ classId, userId })),
    { transaction, ignoreDuplicates: true },
  );
}
