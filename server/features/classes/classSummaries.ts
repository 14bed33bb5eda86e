import type { ClassSummary } from '../../../contract/classes';
import type { Page } from '../../../contract/common';
import type { ServerContext } from '../../context';
import type { BindValues } from '../../db/scope';
import { requireFound } from '../../http/httpError';
import { getWebAppUrl } from '../../settings';
import { hasAccess, requireSchoolId, type Caller } from '../accounts/caller';
import { buildSinglePage } from '../paging';
import { requireClassAccess } from './classAccess';

/** Lists the classes that the caller teaches or administers, archived ones last. */
export async function listClasses(
  context: ServerContext,
  caller: Caller,
): Promise<Page<ClassSummary>> {
  const summaries = await queryClassSummaries(
    context,
    `school_id = $schoolId
     AND ($isAdmin OR id IN (SELECT class_id FROM class_teachers WHERE user_id = $userId))`,
    { schoolId: requireSchoolId(caller), isAdmin: hasAccess(caller, 'admin'), userId: caller.id },
  );
  return buildSinglePage(summaries);
}

export async function getClassSummary(
  context: ServerContext,
  teacher: Caller,
  classId: string,
): Promise<ClassSummary> {
  await requireClassAccess(context, teacher, classId, 'teacher');
  const [summary] = await queryClassSummaries(context, 'id = $classId', { classId });
  return requireFound(summary);
}

function queryClassSummaries(
  context: ServerContext,
  condition: string,
  bind: BindValues,
): Promise<ClassSummary[]> {
  return context.query<ClassSummary>(
    `SELECT id, name, code, $joinUrlPrefix || code AS "joinUrl", is_archived AS "isArchived",
            (SELECT count(*)::int FROM memberships
             WHERE class_id = classes.id AND status = 'active') AS "studentCount",
            ARRAY(SELECT json_build_object('userId', user_id, 'displayName', display_name)
                  FROM class_teachers JOIN users ON users.id = user_id
                  WHERE class_id = classes.id ORDER BY display_name) AS teachers
     FROM classes WHERE ${condition} ORDER BY is_archived, name, id`,
    { ...bind, joinUrlPrefix: `${getWebAppUrl(context.settings)}/join?code=` },
  );
}
