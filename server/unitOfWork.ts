import type { DataTopic, SocketEventName, SocketPayloads } from '../contract/events';
import type { ServerContext } from './context';
import { isRetryableConflict } from './db/errors';
import { createTransactionScope, type DatabaseScope } from './db/scope';
import type { LockedUser } from './features/accounts/lockUsers';
import { saveClassChanges, type ClassPart } from './features/classes/classVersions';
import type { ChangeSet } from './realtime/changeSet';

const MAX_ATTEMPTS = 3;

/** One transaction, and the effects to release once it has committed. */
export type UnitOfWork = DatabaseScope & {
  context: ServerContext;
  now: Date;
  lockedUsers: Map<string, LockedUser>;
  /** The ids of the classes whose cached roster, scores or feed this transaction invalidates. */
  changedClasses: Record<ClassPart, Set<string>>;
  emit<Name extends SocketEventName>(room: string, name: Name, payload: SocketPayloads[Name]): void;
  /** Tells the apps in `room` to refetch `topics`. */
  invalidate(room: string, ...topics: DataTopic[]): void;
  /** Authenticates the sockets in `room` again and updates their rooms. */
  refreshAccess(room: string): void;
  afterCommit(callback: () => void): void;
};

export async function runTransaction<Result>(
  context: ServerContext,
  operation: (work: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await attemptTransaction(context, operation);
    } catch (error) {
      if (attempt === MAX_ATTEMPTS || !isRetryableConflict(error)) throw error;
    }
  }
}

async function attemptTransaction<Result>(
  context: ServerContext,
  operation: (work: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  const changeSet: ChangeSet = { accessRooms: [], events: [], leaderboardClassIds: [] };
  const callbacks: (() => void)[] = [];

  const result = await context.database.sequelize.transaction(async (transaction) => {
    const work: UnitOfWork = {
      ...createTransactionScope(context.database, context.cache, transaction),
      context,
      now: context.now(),
      lockedUsers: new Map(),
      changedClasses: { roster: new Set(), scores: new Set(), feed: new Set() },
      emit: (room, name, payload) => changeSet.events.push({ room, name, payload }),
      invalidate: (room, ...topics) => work.emit(room, 'data:changed', { topics }),
      refreshAccess: (room) => changeSet.accessRooms.push(room),
      afterCommit: (callback) => callbacks.push(callback),
    };
    const operationResult = await operation(work);
    await saveClassChanges(work);
    changeSet.leaderboardClassIds = [...work.changedClasses.roster, ...work.changedClasses.scores];
    return operationResult;
  });

  // Sequelize's afterCommit hook also fires when COMMIT fails, so effects are released here.
  context.commits.emit('commit', changeSet);
  for (const callback of callbacks) callback();
  return result;
}
