import type { NotificationKind } from './enums';
import type { Leaderboard } from './leaderboard';

/** Groups of server data. Each is also the first element of the app's query keys. */
export type DataTopic =
  | 'account'
  | 'awards'
  | 'blocks'
  | 'classes'
  | 'feed'
  | 'homework'
  | 'inbox'
  | 'insights'
  | 'leaderboard'
  | 'notifications'
  | 'posts'
  | 'profile'
  | 'reports'
  | 'roster'
  | 'school'
  | 'shop';

/** Payloads pass between servers through PostgreSQL, so they never hold user-written text. */
export type SocketPayloads = {
  'leaderboard:update': Leaderboard;
  'note:received': { id: string; classId: string };
  'report:resolved': { id: string; status: 'upheld' | 'dismissed' };
  'notification:created': { kind: NotificationKind; title: string };
  'points:changed': { kudos: number; props: number };
  'data:changed': { topics: DataTopic[] };
};

export type SocketEventName = keyof SocketPayloads;

export type ServerToClientEvents = {
  [Name in SocketEventName]: (payload: SocketPayloads[Name]) => void;
};

/** The `connect_error` message for an invalid or expired token. */
export const SOCKET_UNAUTHORIZED = 'unauthorized';
