import groupBy from 'lodash/groupBy';

import type { AccountClass } from '../../../contract/accounts';
import type { DatabaseScope } from '../../db/scope';

/** For each user, the unarchived classes that they have asked to join, teach or administer. */
export async function queryUserClasses(
  scope: DatabaseScope,
  userIds: readonly string[],
): Promise<AccountClass[][]> {
  const rows = await scope.query<AccountClass & { userId: string }>(
    `WITH taught AS (
       SELECT user_id, class_id FROM class_teachers WHERE user_id = ANY($userIds)
       UNION
       SELECT users.id, classes.id FROM users JOIN classes USING (school_id)
       WHERE users.id = ANY($userIds) AND role = 'admin'
     ), related AS (
       SELECT user_id, class_id, status, 0 AS join_request_count
       FROM memberships WHERE user_id = ANY($userIds)
       UNION ALL
       SELECT user_id, class_id, 'active',
              (SELECT count(*)::int FROM memberships
               WHERE class_id = taught.class_id AND status = 'pending')
       FROM taught
     )
     SELECT user_id AS "userId", id, name, status, join_request_count AS "joinRequestCount"
     FROM related JOIN classes ON id = class_id WHERE NOT is_archived ORDER BY name, id`,
    { userIds },
  );

  const rowsByUserId = groupBy(rows, (row) => row.userId);
  return userIds.map((userId) =>
    (rowsByUserId[userId] ?? []).map(({ id, name, status, joinRequestCount }) => ({
      id,
      name,
      status,
      joinRequestCount,
    })),
  );
}

export async function listActiveClassIds(scope: DatabaseScope, userId: string): Promise<string[]> {
  const classes = await scope.load(queryUserClasses, userId);
  return classes.filter(({ status }) => status === 'active').map(({ id }) => id);
}
