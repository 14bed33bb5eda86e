import { createAdapter } from '@socket.io/postgres-adapter';
import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';

import { SOCKET_UNAUTHORIZED } from '../../contract/events';
import type { ServerContext } from '../context';
import { findSession } from '../features/accounts/sessions';
import { computeHash } from '../hash';
import type { ChangeSet } from './changeSet';
import { createLeaderboardPublisher } from './leaderboardPublisher';
import { listRoomSockets, type ClientSocket, type SocketServer } from './localSockets';
import { listAllowedRooms, refreshSocketAccess } from './socketAccess';

// Covers change sets that were lost while this server's LISTEN connection was down.
const ACCESS_REFRESH_INTERVAL_MS = 30_000;
// Clients send nothing but the handshake.
const MAX_CLIENT_MESSAGE_BYTES = 10_000;

type SocketService = { disconnectClients(): void; close(): Promise<void> };

export async function startSocketServer(
  context: ServerContext,
  httpServer: HttpServer,
): Promise<SocketService> {
  const { settings, logger, database } = context;
  const adapterConnected = once(database.backgroundPool, 'acquire');
  const io: SocketServer = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    cors: settings.WEB_APP_URL ? { origin: new URL(settings.WEB_APP_URL).origin } : undefined,
    adapter: createAdapter(database.backgroundPool, {
      errorHandler: (err) => logger.warn({ err }, 'socket adapter query failed'),
    }),
  });
  await adapterConnected;

  io.use((socket, next) => {
    authenticateSocket(context, socket).then(
      (isAuthenticated) => next(isAuthenticated ? undefined : new Error(SOCKET_UNAUTHORIZED)),
      () => next(new Error('unavailable')),
    );
  });
  io.on('connection', (socket) => {
    void socket.join(socket.data.initialRooms);
    // A change that committed during the handshake found this socket in no room.
    void refreshSocketAccess(context, socket);
  });

  const applyChangeSet = createChangeSetQueue(context, io);
  io.on('commit', (json) => applyChangeSet(JSON.parse(json)));
  context.commits.on('commit', (changeSet) => {
    if (Object.values(changeSet).every((entries) => entries.length === 0)) return;
    // The adapter would walk and encode an object several times; a string passes straight through.
    io.serverSideEmit('commit', JSON.stringify(changeSet));
    applyChangeSet(changeSet);
  });

  const refreshTimer = setInterval(() => {
    for (const socket of io.sockets.sockets.values()) void refreshSocketAccess(context, socket);
  }, ACCESS_REFRESH_INTERVAL_MS);

  return {
    disconnectClients: () => io.engine.close(),
    close: async () => {
      clearInterval(refreshTimer);
      context.commits.removeAllListeners();
      await io.close();
    },
  };
}

async function authenticateSocket(context: ServerContext, socket: ClientSocket): Promise<boolean> {
  const token: unknown = socket.handshake.auth.token;
  if (typeof token !== 'string') return false;

  const tokenHash = computeHash(token);
  const session = await findSession(context, tokenHash);
  if (!session?.isAgeVerified) return false;

  socket.data = { tokenHash, session, initialRooms: await listAllowedRooms(context, session) };
  return true;
}

/** Applies change sets in order, so that no event overtakes an earlier loss of access. */
function createChangeSetQueue(
  context: ServerContext,
  io: SocketServer,
): (changeSet: ChangeSet) => void {
  const publishLeaderboard = createLeaderboardPublisher(context, io);
  let queueTail = Promise.resolve();

  async function applyChangeSet(changeSet: ChangeSet): Promise<void> {
    const now = context.now();
    const sockets = new Set(
      changeSet.accessRooms.flatMap((room) => listRoomSockets(io, room, now)),
    );
    await Promise.all([...sockets].map((socket) => refreshSocketAccess(context, socket)));

    for (const { room, name, payload } of changeSet.events) {
      for (const socket of listRoomSockets(io, room, now)) socket.emit(name, payload);
    }
    for (const classId of changeSet.leaderboardClassIds) void publishLeaderboard(classId);
  }

  return (changeSet) => {
    queueTail = queueTail
      .then(() => applyChangeSet(changeSet))
      .catch((err: unknown) => context.logger.warn({ err }, 'socket delivery failed'));
  };
}
