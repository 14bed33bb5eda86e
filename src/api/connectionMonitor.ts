import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getServerUrl } from '../device/serverUrl';
import { setOnline, useConnectionStore } from '../stores/connectionStore';
import { sendRequest } from './client';
import { queryClient } from './queryClient';

const PROBE_INTERVAL_MS = 3000;

/** `sendRequest` records whether the server answered, so the outcome needs no handling here. */
export function probeServer(): void {
  sendRequest('GET /health').catch(() => undefined);
}

/** Tracks connectivity, and refetches on reconnection or foregrounding. Returns a stop function. */
export function monitorConnection(): () => void {
  // NetInfo's own probe would call a Google address, which school filters can block.
  NetInfo.configure({
    reachabilityUrl: `${getServerUrl()}/api/health`,
    reachabilityShouldRun: () => false,
  });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) setOnline(false);
    // An answer overrides NetInfo, which reports a laptop with only loopback as offline.
    probeServer();
  });

  const probeTimer = setInterval(() => {
    if (!useConnectionStore.getState().isOnline) probeServer();
  }, PROBE_INTERVAL_MS);

  const unsubscribeFromStore = useConnectionStore.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) void queryClient.invalidateQueries();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState === 'active'),
  );

  return () => {
    unsubscribeFromNetwork();
    clearInterval(probeTimer);
    unsubscribeFromStore();
    appStateSubscription.remove();
  };
}
