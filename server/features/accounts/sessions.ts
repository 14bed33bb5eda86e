import { randomBytes } from 'node:crypto';

import { SESSION_LIFETIME_DAYS } from '../../../contract/limits';
import type { ServerContext } from '../../context';
import { querySingleRow, type DatabaseScope } from '../../db/scope';
import { computeHash } from '../../hash';
import { getUserRoom } from '../../realtime/rooms';
import { addMilliseconds, DAY_MS } from '../../time';
import type { UnitOfWork } from '../../unitOfWork';
import { buildClassAccessSql } from '../classes/classAccess';
import { CALLER_COLUMNS, type Caller } from './caller';

/** `expiresAt` is in milliseconds since the epoch. */
export type Session = Caller & { expiresAt: number };

type SessionKey = { tokenHash: string; classId: string | undefined };

// One JSON value parses faster than a row per session.
const SESSIONS_QUERY = `
  SELECT json_agg((
    SELECT session FROM (
      SELECT ${CALLER_COLUMNS}, date_part('epoch', expires_at) * 1000 AS "expiresAt",
             (SELECT access
              FROM (${buildClassAccessSql('requested.class_id', 'users.id')}) AS access) AS "classAccess"
      FROM sessions JOIN users ON users.id = user_id WHERE token_hash = requested.token_hash
    ) AS session) ORDER BY position) AS sessions
  FROM unnest($tokenHashes::text[], $classIds::uuid[])
    WITH ORDINALITY AS requested (token_hash, class_id, position)`;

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
  classId?: string,
): Promise<Session | undefined> {
  const session = await context.load(querySessions, { tokenHash, classId });
  return session && session.expiresAt > context.now().getTime() ? session : undefined;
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
  keys: readonly SessionKey[],
): Promise<(Session | null)[]> {
  const { sessions } = await querySingleRow<{ sessions: (Session | null)[] }>(
    scope,
    SESSIONS_QUERY,
    {
      tokenHashes: keys.map((key) => key.tokenHash),
      classIds: keys.map((key) => key.classId),
    },
  );
  return sessions;
}
