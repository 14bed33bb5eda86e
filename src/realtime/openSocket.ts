import { io, type Socket } from 'socket.io-client';

import { SOCKET_UNAUTHORIZED, type ServerToClientEvents } from '../../contract/events';
import { probeServer } from '../api/connectionMonitor';
import { invalidateTopics, queryClient } from '../api/queryClient';
import { getServerUrl } from '../device/serverUrl';
import { useConnectionStore } from '../stores/connectionStore';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export type AppSocket = Socket<ServerToClientEvents, Record<string, never>>;

/** Opens a socket that reconnects with backoff until `close` is called. */
export function openSocket(token: string): { socket: AppSocket; close: () => void } {
  const socket: AppSocket = io(getServerUrl(), {
    auth: { token },
    forceNew: true,
    // School proxies can block WebSockets.
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    reconnectionDelay: MIN_RETRY_DELAY_MS,
    reconnectionDelayMax: MAX_RETRY_DELAY_MS,
  });
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO does not retry by itself once the server has rejected or disconnected it.
  function scheduleRetry(): void {
    if (socket.active) return;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  socket.on('connect', () => {
    retryDelayMs = MIN_RETRY_DELAY_MS;
    useConnectionStore.setState({ isSocketConnected: true, isOnline: true });
    // Events are delivered at most once, so any sent while disconnected were lost.
    void queryClient.invalidateQueries();
  });
  socket.on('connect_error', (error) => {
    if (error.message === SOCKET_UNAUTHORIZED) void invalidateTopics(['account']);
    scheduleRetry();
  });
  socket.on('disconnect', (reason) => {
    useConnectionStore.setState({ isSocketConnected: false });
    if (reason === 'io server disconnect') void invalidateTopics(['account']);
    else probeServer();
    scheduleRetry();
  });

  const unsubscribe = useConnectionStore.subscribe(({ isOnline }, previous) => {
    // Skips the rest of the backoff delay.
    if (isOnline && !previous.isOnline && !socket.connected) socket.disconnect().connect();
  });

  function close(): void {
    unsubscribe();
    clearTimeout(retryTimer);
    socket.off().disconnect();
    useConnectionStore.setState({ isSocketConnected: false });
  }
  return { socket, close };
}
