import dotenv from 'dotenv';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const EXAMPLE_URL = 'postgres://user:password@localhost:5432/upnod_dev';
const UNKNOWN_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Returns DATABASE_URL from the environment or `.env`, or else `upnod_dev` on the local server. */
export function getDevDatabaseUrl(): string {
  const fileValues = dotenv.config({ quiet: true, processEnv: {} }).parsed;
  const configuredUrl = process.env.DATABASE_URL || fileValues?.DATABASE_URL;
  if (configuredUrl) return configuredUrl;

  const url = new URL('postgres://localhost/upnod_dev');
  url.username = process.env.PGUSER ?? userInfo().username;
  // A default installation accepts the operating system user on its socket without a password.
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.5432`),
  );
  if (socketDirectory) url.searchParams.set('host', socketDirectory);
  return url.toString();
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.toString();
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function runSql<Row extends object>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists. A failure's message says what to set. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await runSql(databaseUrl, 'SELECT 1').catch(async (error: { code?: string }) => {
      if (error.code !== UNKNOWN_DATABASE) throw error;
      const name = escapeIdentifier(getDatabaseName(databaseUrl));
      await runSql(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    });
  } catch (error) {
    throw new Error(explainFailure(error as Error & { code?: string }, new URL(databaseUrl)));
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runSql(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}

function explainFailure(error: Error & { code?: string }, { username, host }: URL): string {
  const hint = `DATABASE_URL in the environment or in .env, as in ${EXAMPLE_URL}`;
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return (
      `PostgreSQL role "${username}" may not create databases. ` +
      `Run ALTER ROLE "${username}" CREATEDB, or set another role in ${hint}`
    );
  }
  if (error.code?.startsWith('28') || error.message.includes('password')) {
    return `PostgreSQL rejected the login of "${username}" (${error.message}). Set a user and password in ${hint}`;
  }
  return `PostgreSQL is unreachable at ${host} (${error.code ?? error.message}). Start it, or set ${hint}`;
}
