import { create } from 'zustand';

type ConnectionState = {
  /** False when the device has no network or the server does not answer. */
  isOnline: boolean;
  isSocketConnected: boolean;
};

export const useConnectionStore = create<ConnectionState>(() => ({
  isOnline: true,
  isSocketConnected: false,
}));

export function setOnline(isOnline: boolean): void {
  useConnectionStore.setState({ isOnline });
}

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline);
}
