import type { ServerContext } from '../context';
import { hasAccess, type Caller } from '../features/accounts/caller';
import { findSession } from '../features/accounts/sessions';
import { queryUserClasses } from '../features/classes/userClasses';
import type { ClientSocket } from './localSockets';
import {
  getClassRoom,
  getModeratorsRoom,
  getSchoolRoom,
  getTeachersRoom,
  getUserRoom,
} from './rooms';

export async function listAllowedRooms(context: ServerContext, caller: Caller): Promise<string[]> {
  const rooms = [getUserRoom(caller.id)];
  if (!caller.schoolId) return rooms;

  rooms.push(getSchoolRoom(caller.schoolId));
  if (hasAccess(caller, 'moderator')) rooms.push(getModeratorsRoom(caller.schoolId));
  for (const { id, status } of await context.load(queryUserClasses, caller.id)) {
    if (status !== 'active') continue;
    rooms.push(getClassRoom(id));
    if (hasAccess(caller, 'staff')) rooms.push(getTeachersRoom(id));
  }
  return rooms;
}

/** Disconnects the socket if its session has ended; otherwise moves it to its current rooms. */
export async function refreshSocketAccess(
  context: ServerContext,
  socket: ClientSocket,
): Promise<void> {
  try {
    const session = await findSession(context, socket.data.tokenHash);
    if (!session?.isAgeVerified) {
      socket.disconnect(true);
      return;
    }
    const allowedRooms = await listAllowedRooms(context, session);
    socket.data.session = session;
    for (const room of socket.rooms) {
      if (room !== socket.id && !allowedRooms.includes(room)) await socket.leave(room);
    }
    await socket.join(allowedRooms);
  } catch (error) {
    // Access is unknown. Closing the transport makes the client reconnect and authenticate again.
    context.logger.warn({ err: error }, 'socket access refresh failed');
    socket.conn.close(true);
  }
}
