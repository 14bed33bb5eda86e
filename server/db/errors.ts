import { DatabaseError as PostgresError } from 'pg';
import { ConnectionError, DatabaseError } from 'sequelize';

const DEADLOCK_DETECTED = '40P01';
const FOREIGN_KEY_VIOLATION = '23503';
// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_STATE = /^(08|53|57)/;

function getSqlState(error: unknown): string | undefined {
  const cause = error instanceof DatabaseError ? error.parent : undefined;
  return cause instanceof PostgresError ? cause.code : undefined;
}

/**
 * True if a concurrent transaction caused the failure. A foreign key fails when a row is deleted
 * between the check and the write; the retry's check then reports it properly.
 */
export function isRetryableConflict(error: unknown): boolean {
  const state = getSqlState(error);
  return state === DEADLOCK_DETECTED || state === FOREIGN_KEY_VIOLATION;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DatabaseError)) return false;
  // Without a SQLSTATE the error came from the socket, not from PostgreSQL.
  const state = getSqlState(error);
  return state === undefined || UNAVAILABLE_STATE.test(state);
}
