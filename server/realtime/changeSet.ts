import type { SocketEventName, SocketPayloads } from '../../contract/events';

export type RoomEvent = {
  room: string;
  name: SocketEventName;
  payload: SocketPayloads[SocketEventName];
};

/** What one committed transaction means for sockets. Each server applies it to its own. */
export type ChangeSet = {
  accessRooms: string[];
  events: RoomEvent[];
  leaderboardClassIds: string[];
};
