import type { ServerContext } from '../context';
import { queryClassAccess } from '../features/classes/classAccess';
import { loadClassRanking, presentLeaderboard } from '../features/leaderboard/getLeaderboard';
import { listRoomSockets, type SocketServer } from './localSockets';
import { getClassRoom } from './rooms';

/**
 * Returns a function that ranks a class once and sends each local socket its own view. Runs for
 * one class never overlap, so an older leaderboard cannot follow a newer one.
 */
export function createLeaderboardPublisher(
  context: ServerContext,
  io: SocketServer,
): (classId: string) => Promise<void> {
  const runningClassIds = new Set<string>();
  const staleClassIds = new Set<string>();

  async function emitLeaderboard(classId: string): Promise<void> {
    const access = await context.load(queryClassAccess, { classId, userId: null });
    if (!access) return;
    const ranking = await loadClassRanking(context, access);
    for (const socket of listRoomSockets(io, getClassRoom(classId), context.now())) {
      const { id, role } = socket.data.session;
      // A removal made through another server can reach the roster before it reaches the room.
      if (role === 'student' && !ranking.standings.has(id)) continue;
      socket.emit('leaderboard:update', presentLeaderboard(ranking, id));
    }
  }

  return async (classId) => {
    if (!io.sockets.adapter.rooms.has(getClassRoom(classId))) return;
    staleClassIds.add(classId);
    if (runningClassIds.has(classId)) return;

    runningClassIds.add(classId);
    try {
      while (staleClassIds.delete(classId)) await emitLeaderboard(classId);
    } catch (error) {
      context.logger.warn({ err: error, classId }, 'leaderboard update failed');
    } finally {
      runningClassIds.delete(classId);
    }
  };
}
