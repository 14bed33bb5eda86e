import type { Server, Socket } from 'socket.io';

import type { SocketEventName, SocketPayloads } from '../../contract/events';
import type { Session } from '../features/accounts/sessions';

type ClientEvents = Record<string, never>;
type ServerEvents = Record<SocketEventName, (payload: SocketPayloads[SocketEventName]) => void>;
type ClusterEvents = { commit: (changeSetJson: string) => void };
type SocketData = { tokenHash: string; session: Session; initialRooms: string[] };

export type SocketServer = Server<ClientEvents, ServerEvents, ClusterEvents, SocketData>;
export type ClientSocket = Socket<ClientEvents, ServerEvents, ClusterEvents, SocketData>;

/** Lists this server's sockets in `room`, and disconnects any whose session has expired. */
export function listRoomSockets(io: SocketServer, room: string, now: Date): ClientSocket[] {
  const sockets: ClientSocket[] = [];
  for (const socketId of io.sockets.adapter.rooms.get(room) ?? []) {
    const socket = io.sockets.sockets.get(socketId);
    if (!socket) continue;
    if (socket.data.session.expiresAt > now.getTime()) sockets.push(socket);
    else socket.disconnect(true);
  }
  return sockets;
}
