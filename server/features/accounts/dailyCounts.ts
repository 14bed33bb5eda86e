import type { UnitOfWork } from '../../unitOfWork';

type DailyAction = 'note' | 'report';

/**
 * Adds one to each user's count for `day`, and returns the new counts. Counts are kept apart from
 * the content, which another user's account deletion can remove. Users must be distinct.
 */
export async function incrementDailyCounts(
  work: UnitOfWork,
  action: DailyAction,
  entries: { userId: string; day: string }[],
): Promise<number[]> {
  const rows = await work.query<{ count: number }>(
    `INSERT INTO daily_counts (user_id, day, action, count)
     SELECT *, $action, 1 FROM unnest($userIds::uuid[], $days::date[])
     ON CONFLICT (user_id, action, day) DO UPDATE SET count = daily_counts.count + 1
     RETURNING count`,
    {
      action,
      userIds: entries.map((entry) => entry.userId),
      days: entries.map((entry) => entry.day),
    },
  );
  return rows.map((row) => row.count);
}
