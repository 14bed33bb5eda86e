import { randomBytes } from 'node:crypto';

import { dropDatabase, ensureDatabase, getDevDatabaseUrl, replaceDatabaseName } from './postgres';

export type TemporaryDatabase = { url: string; drop(): Promise<void> };

/** Creates an empty database with a random name, on the server that holds the dev database. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const url = replaceDatabaseName(
    getDevDatabaseUrl(),
    `upnod_test_${randomBytes(6).toString('hex')}`,
  );
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
