import type { DehydratedState } from '@tanstack/react-query';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getCacheStorage } from '../device/storage';

type SavedCacheState = { snapshot: DehydratedState | null };

/** The queries that stay readable offline. Increase `version` when a saved response changes shape. */
export const useSavedCacheStore = create(
  persist<SavedCacheState>(() => ({ snapshot: null }), {
    name: 'upnod.cache',
    storage: createJSONStorage(getCacheStorage),
    version: 1,
    migrate: () => ({ snapshot: null }),
  }),
);

export function clearSavedCache(): void {
  useSavedCacheStore.setState({ snapshot: null });
  useSavedCacheStore.persist.clearStorage();
}
