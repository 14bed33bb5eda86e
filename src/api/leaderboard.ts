import { isGoalReached, type Leaderboard } from '../../contract/leaderboard';
import { startCelebration } from '../stores/noticeStore';
import { sendRequest } from './client';
import { queryClient } from './queryClient';

function getCachedLeaderboard(classId: string): Leaderboard | undefined {
  return queryClient.getQueryData(['leaderboard', classId]);
}

/** Resolves with the response, unless a newer leaderboard arrived by socket in the meantime. */
export async function fetchLeaderboard(classId: string): Promise<Leaderboard> {
  const cachedBefore = getCachedLeaderboard(classId);
  const fetched = await sendRequest('GET /leaderboard', { query: { classId } });
  const cachedAfter = getCachedLeaderboard(classId);

  const isOutdated =
    cachedAfter && cachedAfter !== cachedBefore && cachedAfter.version > fetched.version;
  return isOutdated ? cachedAfter : fetched;
}

export function storePushedLeaderboard(pushed: Leaderboard): void {
  const cached = getCachedLeaderboard(pushed.classId);
  if (cached && cached.version > pushed.version) return;
  queryClient.setQueryData(['leaderboard', pushed.classId], pushed);

  const wasShortOfGoal = cached?.goal && !isGoalReached(cached.goal);
  if (wasShortOfGoal && pushed.goal && isGoalReached(pushed.goal))
    startCelebration('Class goal reached!');
}
