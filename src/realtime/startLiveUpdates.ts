import debounce from 'lodash/debounce';

import type { DataTopic } from '../../contract/events';
import { storePushedLeaderboard } from '../api/leaderboard';
import { invalidateTopics } from '../api/queryClient';
import { showToast, startCelebration } from '../stores/noticeStore';
import { openSocket } from './openSocket';

const REFETCH_DELAY_MS = 100;
const MAX_REFETCH_DELAY_MS = 1000;

type Options = { token: string; isStaff: boolean; showsNotificationToasts: boolean };

/** Writes socket events into the query cache. Returns a stop function. */
export function startLiveUpdates({ token, isStaff, showsNotificationToasts }: Options): () => void {
  const { socket, close } = openSocket(token);

  // One action produces several events; their refetches are merged.
  const staleTopics: DataTopic[] = [];
  const scheduleRefetch = debounce(
    () => invalidateTopics(staleTopics.splice(0)),
    REFETCH_DELAY_MS,
    {
      maxWait: MAX_REFETCH_DELAY_MS,
    },
  );
  function markStale(...topics: DataTopic[]): void {
    staleTopics.push(...topics);
    void scheduleRefetch();
  }

  socket.on('leaderboard:update', (leaderboard) => {
    storePushedLeaderboard(leaderboard);
    if (isStaff) markStale('roster', 'insights');
  });
  socket.on('data:changed', ({ topics }) => markStale(...topics));
  socket.on('note:received', () => markStale('inbox', 'account', 'profile'));
  socket.on('report:resolved', () => markStale('feed', 'inbox'));
  socket.on('notification:created', ({ title }) => {
    markStale('notifications', 'account');
    if (showsNotificationToasts) showToast({ tone: 'link', message: title });
  });
  socket.on('points:changed', ({ kudos, props }) => {
    markStale('account', 'profile');
    if (kudos > 0) startCelebration(`+${kudos} Kudos`);
    else if (props > 0) startCelebration(`+${props} Props`);
  });

  return () => {
    scheduleRefetch.cancel();
    close();
  };
}
