import type { Pool } from 'pg';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';

const queryErrors = new WeakSet<Error>();

/**
 * Runs pg-boss's queries on `pool`. pg-boss 10 does not await the query that completes or fails a
 * job, so an outage at that moment would end the process with an unhandled rejection. Those
 * rejections are logged instead, and the job expires under its queue's retry policy.
 */
export function createJobConnection(pool: Pool, logger: Logger): PgBoss.Db & { close(): void } {
  const logQueryRejection = (err: unknown): void => {
    if (!(err instanceof Error && queryErrors.has(err))) throw err;
    logger.warn({ err }, 'job result not stored');
  };
  process.on('unhandledRejection', logQueryRejection);

  return {
    executeSql: (sql, values) =>
      pool.query(sql, values).catch((error: Error) => {
        queryErrors.add(error);
        throw error;
      }),
    close: () => process.off('unhandledRejection', logQueryRejection),
  };
}
