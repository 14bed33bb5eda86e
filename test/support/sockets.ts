import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects as `user`, records every event, and closes when the test ends. */
export async function connectSocket(user, serverUrl = user.serverUrl, options = {}) {
  const socket = io(serverUrl, {
    auth: { token: user.token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  onTestFinished(() => void socket.close());

  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  const listPayloads = (name) =>
    events.filter((event) => event.name === name).map((event) => event.payload);
  return {
    socket,
    events,
    listPayloads,
    getLastLeaderboard: () => listPayloads('leaderboard:update').at(-1),
  };
}
