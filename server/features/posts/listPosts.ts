import type { Page } from '../../../contract/common';
import type { Post } from '../../../contract/posts';
import type { ServerContext } from '../../context';
import type { Caller } from '../accounts/caller';
import { listActiveClassIds } from '../classes/userClasses';
import { buildPage, NEWEST_CURSOR, OLDEST_CURSOR, PAGE_QUERY_LIMIT } from '../paging';

type PostListRow = Omit<Post, 'createdAt'> & { seq: string; createdAt: Date };

const POST_COLUMNS = `id, seq, class_id AS "classId", kind, title, body, status, created_at AS "createdAt",
  (SELECT name FROM classes WHERE id = class_id) AS "className",
  (SELECT person FROM people WHERE user_id = author_id) AS author`;

/** Lists a class's approved posts, and the viewer's own pending and rejected ones. */
export async function listClassPosts(
  context: ServerContext,
  viewer: Caller,
  classId: string,
  cursor = NEWEST_CURSOR,
): Promise<Page<Post>> {
  const rows = await context.query<PostListRow>(
    `SELECT ${POST_COLUMNS} FROM posts
     WHERE class_id = $classId AND NOT is_hidden AND (status = 'approved' OR author_id = $viewerId)
       AND seq < $cursor
     ORDER BY seq DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    { classId, viewerId: viewer.id, cursor },
  );
  return buildPage(rows, presentPost);
}

/** Lists the posts awaiting approval in all of a teacher's classes, oldest first. */
export async function listPendingPosts(
  context: ServerContext,
  teacher: Caller,
  cursor = OLDEST_CURSOR,
): Promise<Page<Post>> {
  const rows = await context.query<PostListRow>(
    `SELECT ${POST_COLUMNS} FROM posts
     WHERE class_id = ANY($classIds) AND status = 'pending' AND NOT is_hidden AND seq > $cursor
     ORDER BY seq LIMIT ${PAGE_QUERY_LIMIT}`,
    { classIds: await listActiveClassIds(context, teacher.id), cursor },
  );
  return buildPage(rows, presentPost);
}

function presentPost(row: PostListRow): Post {
  const { id, classId, className, author, kind, title, body, status } = row;
  const createdAt = row.createdAt.toISOString();
  return { id, classId, className, author, kind, title, body, status, createdAt };
}
