import type { Person } from './common';
import type { classQuerySchema } from './fields';

export type Standing = { rank: number | null; total: number };
export type LeaderboardEntry = Person & Standing;
export type ClassGoal = { targetPoints: number; reward: string; currentPoints: number };

export function isGoalReached({ currentPoints, targetPoints }: ClassGoal): boolean {
  return currentPoints >= targetPoints;
}

export type Leaderboard = {
  classId: string;
  /** Increases with every change to the class, so clients can discard out-of-order updates. */
  version: number;
  termName: string;
  top: LeaderboardEntry[];
  me: Standing;
  goal: ClassGoal | null;
};

export type LeaderboardRoutes = {
  'GET /leaderboard': { query: typeof classQuerySchema; response: Leaderboard };
};
