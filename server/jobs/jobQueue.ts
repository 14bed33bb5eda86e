import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { QueryTypes } from 'sequelize';

import type { UnitOfWork } from '../unitOfWork';
import { createJobConnection } from './jobConnection';

const STOP_TIMEOUT_MS = 3000;
const MAIL_RETRY_POLICY = {
  retryLimit: 14,
  retryDelay: 2,
  retryBackoff: true,
  expireInSeconds: 300,
};

/** Payloads hold ids only, so that the job tables keep nothing of a deleted account. */
export type JobPayloads = {
  tick: Record<string, never>;
  'appointment-mail': { appointeeId: string };
  'case-mail': { schoolId: string };
  'homework-sync': { classId: string };
};

type JobName = keyof JobPayloads;

// The `short` policy keeps at most one waiting job per payload.
const QUEUE_OPTIONS: Record<JobName, Omit<PgBoss.Queue, 'name'>> = {
  tick: { policy: 'short', retryLimit: 0, retentionMinutes: 60 },
  'appointment-mail': MAIL_RETRY_POLICY,
  'case-mail': { policy: 'short', ...MAIL_RETRY_POLICY, retryLimit: 4 },
  'homework-sync': { policy: 'short', retryLimit: 0 },
};

export type JobQueue = {
  install(): Promise<void>;
  /** With `work`, the job is created only if that transaction commits. */
  enqueue<Name extends JobName>(
    name: Name,
    payload: JobPayloads[Name],
    work?: UnitOfWork,
  ): Promise<void>;
  addWorker<Name extends JobName>(
    name: Name,
    runJob: (payload: JobPayloads[Name]) => Promise<void>,
  ): Promise<void>;
  stop(): Promise<void>;
};

export function createJobQueue(pool: Pool, logger: Logger): JobQueue {
  const connection = createJobConnection(pool, logger);
  const boss = new PgBoss({ db: connection });
  boss.on('error', (err) => logger.warn({ err }, 'job queue error'));

  return {
    async install() {
      await boss.start();
      for (const [name, options] of Object.entries(QUEUE_OPTIONS)) {
        await boss.createQueue(name, { name, ...options });
      }
      await boss.schedule('tick', '* * * * *');
    },

    async enqueue(name, payload, work) {
      const singletonKey = JSON.stringify(payload);
      await boss.send(name, payload, { singletonKey, db: work && adaptTransaction(work) });
    },

    async addWorker<Name extends JobName>(
      name: Name,
      runJob: (payload: JobPayloads[Name]) => Promise<void>,
    ) {
      const workerId = await boss.work<JobPayloads[Name]>(name, async (jobs) => {
        // Fetches the next job at once, instead of after the polling interval.
        boss.notifyWorker(workerId);
        try {
          for (const job of jobs) await runJob(job.data);
        } catch (error) {
          logger.warn({ err: error, job: name }, 'job failed');
          // pg-boss stores the thrown error, and an SMTP error can hold an e-mail address.
          throw new Error(`Job ${name} failed; see the server log.`);
        }
      });
    },

    stop: () => boss.stop({ timeout: STOP_TIMEOUT_MS }).finally(connection.close),
  };
}

function adaptTransaction({ context, transaction }: UnitOfWork): PgBoss.Db {
  return {
    executeSql: async (sql, values: unknown[]) => ({
      rows: await context.database.sequelize.query(sql, {
        // Sequelize rejects undefined bind values, which `pg` treats as NULL.
        bind: values.map((value) => value ?? null),
        transaction,
        type: QueryTypes.SELECT,
      }),
    }),
  };
}
