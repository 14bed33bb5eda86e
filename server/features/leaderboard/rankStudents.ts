import type { LeaderboardEntry, Standing } from '../../../contract/leaderboard';
import type { ActiveStudent } from '../classes/roster';

export type Score = { total: number; lastEarningId: number | null };

export type Ranking = {
  /** Every student who is not suspended, in leaderboard order. */
  entries: LeaderboardEntry[];
  /** By user id. A suspended student has the rank that they would hold. */
  standings: Map<string, Standing>;
};

/**
 * Orders by total, then by whose latest standing earning came first. Students with no points come
 * last, unranked, in the order of `students`.
 */
export function rankStudents(
  students: ActiveStudent[],
  scores: ReadonlyMap<string, Score>,
  now: Date,
): Ranking {
  const ordered = students
    .map((student) => {
      const score = scores.get(student.person.userId);
      return { student, total: score?.total ?? 0, lastEarningId: score?.lastEarningId ?? 0 };
    })
    .sort((a, b) => b.total - a.total || a.lastEarningId - b.lastEarningId);

  const ranking: Ranking = { entries: [], standings: new Map() };
  for (const { student, total } of ordered) {
    const { userId, displayName, avatarUrl, frameUrl } = student.person;
    const rank = total > 0 ? ranking.entries.length + 1 : null;
    ranking.standings.set(userId, { rank, total });
    if (isSuspended(student, now)) continue;
    ranking.entries.push({ userId, displayName, avatarUrl, frameUrl, rank, total });
  }
  return ranking;
}

export function isSuspended({ suspendedUntil }: ActiveStudent, now: Date): boolean {
  return suspendedUntil !== null && suspendedUntil > now;
}
