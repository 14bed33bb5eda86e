import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Leaderboard } from '../../contract/leaderboard';
import { fetchLeaderboard } from '../api/leaderboard';
import { useConnectionStore } from '../stores/connectionStore';

const POLL_INTERVAL_MS = 15_000;

/** The socket keeps this current. While it is disconnected, the leaderboard is polled. */
export function useLeaderboard(classId: string): UseQueryResult<Leaderboard> {
  const isSocketConnected = useConnectionStore((state) => state.isSocketConnected);
  return useQuery({
    queryKey: ['leaderboard', classId],
    queryFn: () => fetchLeaderboard(classId),
    refetchInterval: isSocketConnected ? false : POLL_INTERVAL_MS,
  });
}
