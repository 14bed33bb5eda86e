import { dehydrate, hydrate, type InfiniteData, type Query } from '@tanstack/react-query';
import debounce from 'lodash/debounce';

import type { Account } from '../../contract/accounts';
import { deleteExportedFiles } from '../device/files';
import { dismissToast } from '../stores/noticeStore';
import { clearSavedCache, useSavedCacheStore } from '../stores/savedCacheStore';
import { useSessionStore } from '../stores/sessionStore';
import { queryClient } from './queryClient';

const SAVE_DELAY_MS = 300;
const MAX_SAVE_DELAY_MS = 2000;
const SAVED_PAGE_COUNT = 2;

/** Loads the saved queries, marked stale so that they are refetched when the network allows. */
export function restoreOfflineCache(): void {
  const { snapshot } = useSavedCacheStore.getState();
  if (!useSessionStore.getState().token) return clearSavedCache();
  if (snapshot) hydrate(queryClient, snapshot);
  void queryClient.invalidateQueries();
}

/** Saves the cache as it changes and wipes it when the session ends. Returns a stop function. */
export function maintainOfflineCache(): () => void {
  const scheduleSave = debounce(saveSnapshot, SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS });
  const unsubscribeFromCache = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated') scheduleSave();
  });
  const unsubscribeFromSession = useSessionStore.subscribe(({ token }, previous) => {
    if (!previous.token || token === previous.token) return;
    queryClient.clear();
    scheduleSave.cancel();
    clearSavedCache();
    deleteExportedFiles();
    dismissToast();
  });

  return () => {
    scheduleSave.cancel();
    unsubscribeFromCache();
    unsubscribeFromSession();
  };
}

function saveSnapshot(): void {
  const account = queryClient.getQueryData<Account>(['account']);
  if (!account) return;

  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: (query) =>
      query.state.data !== undefined && isSavedOffline(query, account),
    serializeData: dropLaterPages,
  });
  for (const { state } of queries) {
    Object.assign(state, {
      status: 'success',
      fetchStatus: 'idle',
      error: null,
      fetchFailureReason: null,
    });
  }
  useSavedCacheStore.setState({ snapshot: { queries, mutations: [] } });
}

/** The inbox and the staff screens are never saved, nor is a class that the user has left. */
function isSavedOffline({ queryKey: [topic, classId] }: Query, account: Account): boolean {
  if (topic === 'account') return true;
  if (account.user.role !== 'student') return false;
  if (topic === 'shop') return true;

  const isActiveClass = account.classes.some(
    ({ id, status }) => id === classId && status === 'active',
  );
  return isActiveClass && ['feed', 'profile', 'leaderboard'].includes(topic);
}

function dropLaterPages(data: object): object {
  if (!('pages' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return {
    pages: pages.slice(0, SAVED_PAGE_COUNT),
    pageParams: pageParams.slice(0, SAVED_PAGE_COUNT),
  };
}
