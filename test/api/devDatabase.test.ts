import { expect, onTestFinished, test, vi } from 'vitest';

import { findFreePort } from '../../dev/findFreePort';
import { ensureDatabase, getDevDatabaseUrl, runSql } from '../../dev/postgres';
import { prepareDevDatabase } from '../../dev/prepareDevDatabase';
import { createTemporaryDatabase } from '../../dev/temporaryDatabase';

async function createEmptyDatabase() {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  return database.url;
}

test('a database is seeded once', async () => {
  const [url, seed] = [await createEmptyDatabase(), vi.fn()];
  await prepareDevDatabase(url, seed);
  await prepareDevDatabase(url, seed);
  expect(seed).toHaveBeenCalledOnce();
});

test('an interrupted seed starts again from an empty database', async () => {
  const url = await createEmptyDatabase();
  const createTable = () => runSql(url, 'CREATE TABLE notes ()');
  await prepareDevDatabase(url, () =>
    createTable().then(() => Promise.reject(new Error('Interrupted'))),
  ).catch(() => {});
  await expect(prepareDevDatabase(url, createTable)).resolves.toBeUndefined();
});

test('a database with other data is rejected', async () => {
  const url = await createEmptyDatabase();
  await runSql(url, 'CREATE TABLE payroll ()');
  await expect(prepareDevDatabase(url, vi.fn())).rejects.toThrow('did not seed');
});

test('an unreachable server says what to set', async () => {
  await expect(
    ensureDatabase(`postgres://127.0.0.1:${await findFreePort()}/upnod`),
  ).rejects.toThrow(/unreachable.*DATABASE_URL/);
});

test('a failed login says what to set', async () => {
  const url = Object.assign(new URL(getDevDatabaseUrl()), { username: 'upnod_no_such_role' });
  await expect(ensureDatabase(url.toString())).rejects.toThrow(/rejected the login.*DATABASE_URL/);
});
