import { QueryTypes, Sequelize, type Transaction } from 'sequelize';
import { Umzug, type UmzugStorage } from 'umzug';

import { ACCOUNTS_AND_CLASSES } from './migrations/001-accounts-and-classes';
import { CONTENT_AND_POINTS } from './migrations/002-content-and-points';
import { MODERATION_AND_RECORDS } from './migrations/003-moderation-and-records';

const MIGRATIONS: Record<string, string> = {
  '001-accounts-and-classes': ACCOUNTS_AND_CLASSES,
  '002-content-and-points': CONTENT_AND_POINTS,
  '003-moderation-and-records': MODERATION_AND_RECORDS,
};

/**
 * Applies pending migrations in one transaction. An advisory lock serializes servers that start
 * together, and also covers `installJobQueues`, which deadlocks when run concurrently.
 */
export async function migrateDatabase(
  databaseUrl: string,
  installJobQueues: () => Promise<void>,
): Promise<void> {
  // Its own connection, because a migration may outlast the query timeout of requests.
  const sequelize = new Sequelize(databaseUrl, { logging: false });
  const migration = sequelize.transaction(async (transaction) => {
    await sequelize.query(
      `SELECT pg_advisory_xact_lock(hashtext('upnod.migrations'));
       CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`,
      { transaction },
    );

    const storage = createMigrationStorage(sequelize, transaction);
    const appliedNames = await storage.executed({ context: {} });
    const unknownName = appliedNames.find((name) => !(name in MIGRATIONS));
    if (unknownName) {
      throw new Error(`The database has migration "${unknownName}" from a newer release of Upnod.`);
    }

    const migrations = Object.entries(MIGRATIONS).map(([name, sql]) => ({
      name,
      up: () => sequelize.query(sql, { transaction }),
    }));
    await new Umzug({ migrations, storage, logger: undefined }).up();
    await installJobQueues();
  });
  await migration.finally(() => sequelize.close());
}

/** Umzug's SequelizeStorage would record a migration outside the migration's transaction. */
function createMigrationStorage(sequelize: Sequelize, transaction: Transaction): UmzugStorage {
  const runQuery = (sql: string, bind?: string[]): Promise<{ name: string }[]> =>
    sequelize.query(sql, { bind, transaction, type: QueryTypes.SELECT });

  return {
    executed: async () => (await runQuery('SELECT name FROM migrations')).map((row) => row.name),
    logMigration: async ({ name }) => {
      await runQuery('INSERT INTO migrations (name) VALUES ($1)', [name]);
    },
    unlogMigration: async ({ name }) => {
      await runQuery('DELETE FROM migrations WHERE name = $1', [name]);
    },
  };
}
