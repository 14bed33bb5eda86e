import { ensureDatabase, getDatabaseName, runSql } from './postgres';

/** Creates the database and runs `seed` once. Throws if the database holds anyone else's tables. */
export async function prepareDevDatabase(
  databaseUrl: string,
  seed: () => Promise<void>,
): Promise<void> {
  await ensureDatabase(databaseUrl);
  const tables = await runSql<{ name: string }>(
    databaseUrl,
    `SELECT tablename AS name FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );

  if (tables.some(({ name }) => name === 'dev_seed')) {
    const completions = await runSql(databaseUrl, 'SELECT FROM dev_seed');
    if (completions.length > 0) return;
    // An earlier seed was interrupted.
    await runSql(databaseUrl, 'DROP SCHEMA IF EXISTS public, pgboss CASCADE; CREATE SCHEMA public');
  } else if (tables.length > 0) {
    throw new Error(
      `Database "${getDatabaseName(databaseUrl)}" holds data that npm run dev did not seed. ` +
        'Set DATABASE_URL to a new or empty database.',
    );
  }

  await runSql(databaseUrl, 'CREATE TABLE dev_seed (completed_at timestamptz)');
  await seed();
  await runSql(databaseUrl, 'INSERT INTO dev_seed VALUES (now())');
}
