import type { PointSources } from '../../../contract/points';
import type { DatabaseScope } from '../../db/scope';

/** Returns a function that gives a student's standing points in one class and term, by source. */
export async function loadPointSources(
  scope: DatabaseScope,
  classId: string,
  termId: string,
): Promise<(userId: string) => PointSources> {
  const rows = await scope.query<PointSources & { userId: string }>(
    `SELECT user_id AS "userId",
            coalesce(sum(amount) FILTER (WHERE reason = 'homework_on_time'), 0)::int AS homework,
            coalesce(sum(amount) FILTER (WHERE reason = 'note_exchange'), 0)::int AS notes,
            coalesce(sum(amount) FILTER (WHERE type = 'props'), 0)::int AS props
     FROM point_events
     WHERE term_id = $termId AND class_id = $classId AND amount > 0 AND NOT is_reversed
     GROUP BY user_id`,
    { classId, termId },
  );
  const sourcesByUserId = new Map(rows.map(({ userId, ...sources }) => [userId, sources]));
  return (userId) => sourcesByUserId.get(userId) ?? { homework: 0, notes: 0, props: 0 };
}
