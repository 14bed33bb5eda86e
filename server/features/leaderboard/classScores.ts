import type { ClassGoal } from '../../../contract/leaderboard';
import type { DatabaseScope } from '../../db/scope';
import type { Score } from './rankStudents';

type ScoresKey = { classId: string; termId: string };
type GoalRow = Omit<ClassGoal, 'currentPoints'>;
type ScoreTuple = [userId: string, total: number, lastEarningId: number | null];

export type ClassScores = { scores: Map<string, Score>; goal: GoalRow | null };

export async function queryClassScores(
  scope: DatabaseScope,
  keys: readonly ScoresKey[],
): Promise<ClassScores[]> {
  const rows = await scope.query<{ scores: ScoreTuple[] | null; goal: GoalRow | null }>(
    `SELECT (SELECT json_agg(json_build_array(user_id, total, last_earning_id)) FROM class_scores
             WHERE (class_id, term_id) = (requested.class_id, requested.term_id)) AS scores,
            (SELECT json_build_object('targetPoints', target_points, 'reward', reward) FROM class_goals
             WHERE (class_id, term_id) = (requested.class_id, requested.term_id)) AS goal
     FROM unnest($classIds::uuid[], $termIds::uuid[])
       WITH ORDINALITY AS requested (class_id, term_id, position)
     ORDER BY position`,
    { classIds: keys.map((key) => key.classId), termIds: keys.map((key) => key.termId) },
  );
  return rows.map(({ scores, goal }) => ({
    scores: new Map(
      scores?.map(([userId, total, lastEarningId]) => [userId, { total, lastEarningId }]),
    ),
    goal,
  }));
}
