import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getPreferenceStorage } from '../device/storage';

export type Appearance = 'system' | 'light' | 'dark';

type AppearanceState = { appearance: Appearance };

export const useAppearanceStore = create(
  persist<AppearanceState>(() => ({ appearance: 'system' }), {
    name: 'upnod.appearance',
    storage: createJSONStorage(getPreferenceStorage),
  }),
);

export function setAppearance(appearance: Appearance): void {
  useAppearanceStore.setState({ appearance });
}
