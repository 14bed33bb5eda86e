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
    const standing = { rank: total > 0 ? ranking.entries.length + 1 : null, total };
    const isSuspended = student.suspendedUntil !== null && student.suspendedUntil > now;
    ranking.standings.set(student.person.userId, standing);
    if (!isSuspended) ranking.entries.push({ ...student.person, ...standing });
  }
  return ranking;
}
