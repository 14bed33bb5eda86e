import { randomBytes } from 'node:crypto';

import { SESSION_LIFETIME_DAYS } from '../../../contract/limits';
import type { ServerContext } from '../../context';
import type { DatabaseScope } from '../../db/scope';
import { computeHash } from '../../hash';
import { getUserRoom } from '../../realtime/rooms';
import { addMilliseconds, DAY_MS } from '../../time';
import type { UnitOfWork } from '../../unitOfWork';
import { CALLER_COLUMNS, type Caller } from './caller';

export type Session = Caller & { tokenHash: string; expiresAt: Date };

/** Stores a new session and returns its token, of which only a hash is kept. */
export async function createSession(work: UnitOfWork, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addMilliseconds(work.now, SESSION_LIFETIME_DAYS * DAY_MS);
  await work.models.Session.create(
    { tokenHash: computeHash(token), userId, expiresAt },
    { transaction: work.transaction },
  );
  return token;
}

export async function findSession(
  context: ServerContext,
  tokenHash: string,
): Promise<Session | undefined> {
  const session = await context.load(querySessions, tokenHash);
  return session && session.expiresAt > context.now() ? session : undefined;
}

export async function deleteSession(
  work: UnitOfWork,
  userId: string,
  tokenHash: string,
): Promise<void> {
  await work.models.Session.destroy({ where: { tokenHash }, transaction: work.transaction });
  work.refreshAccess(getUserRoom(userId));
}

async function querySessions(
  scope: DatabaseScope,
  tokenHashes: readonly string[],
): Promise<(Session | undefined)[]> {
  const sessions = await scope.query<Session>(
    `SELECT ${CALLER_COLUMNS}, token_hash AS "tokenHash", expires_at AS "expiresAt"
     FROM sessions JOIN users ON users.id = user_id WHERE token_hash = ANY($tokenHashes)`,
    { tokenHashes },
  );
  const sessionsByHash = new Map(sessions.map((session) => [session.tokenHash, session]));
  return tokenHashes.map((tokenHash) => sessionsByHash.get(tokenHash));
}
