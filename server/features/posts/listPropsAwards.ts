import type { Page } from '../../../contract/common';
import type { PropsAward } from '../../../contract/posts';
import type { ServerContext } from '../../context';
import type { Caller } from '../accounts/caller';
import { listActiveClassIds } from '../classes/userClasses';
import { buildPage, NEWEST_CURSOR, PAGE_QUERY_LIMIT } from '../paging';

type AwardRow = Omit<PropsAward, 'id' | 'createdAt'> & { seq: string; createdAt: Date };

/** Lists the Props paid in a teacher's classes, newest first, without naming reporters. */
export async function listPropsAwards(
  context: ServerContext,
  teacher: Caller,
  cursor = NEWEST_CURSOR,
): Promise<Page<PropsAward>> {
  const rows = await context.query<AwardRow>(
    `SELECT id AS seq, class_id AS "classId", amount, is_reversed AS "isReversed",
            created_at AS "createdAt",
            (SELECT name FROM classes WHERE id = class_id) AS "className",
            (SELECT json_build_object('id', id, 'title', title, 'author', person)
             FROM posts JOIN people ON people.user_id = author_id
             WHERE id = source_id::uuid) AS post
     FROM point_events
     WHERE class_id = ANY($classIds) AND type = 'props' AND amount > 0 AND id < $cursor
     ORDER BY id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    { classIds: await listActiveClassIds(context, teacher.id), cursor },
  );
  return buildPage(rows, ({ seq, createdAt, ...award }) => ({
    ...award,
    id: seq,
    createdAt: createdAt.toISOString(),
  }));
}
