import pg, { Pool, type ClientConfig, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import { QueryTypes, Sequelize, type Transaction } from 'sequelize';

import type { Settings } from '../settings';
import { defineModels, type Models } from './models/defineModels';
import { createStatementRegistry } from './statementRegistry';

const CONNECT_TIMEOUT_MS = 5000;
const ACQUIRE_TIMEOUT_MS = 30_000;

// Ends the wait on a connection whose packets are being dropped.
const QUERY_TIMEOUT_MS = 30_000;

const CLIENT_OPTIONS: ClientConfig = {
  application_name: 'upnod',
  connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // Frees the row locks of a server that lost its network in the middle of a transaction.
  idle_in_transaction_session_timeout: 60_000,
};

export type Database = {
  sequelize: Sequelize;
  models: Models;
  /** Connections for pg-boss and the Socket.IO adapter, which both need a `pg` pool. */
  backgroundPool: Pool;
  /** Runs constant SQL with `$name` parameters as a prepared statement, and returns its rows. */
  runQuery<Row extends object>(
    sql: string,
    values?: Record<string, unknown>,
    transaction?: Transaction,
  ): Promise<Row[]>;
  close(): Promise<void>;
};

export function connectDatabase(settings: Settings, logger: Logger): Database {
  const statements = createStatementRegistry();
  const sequelize = new Sequelize(settings.DATABASE_URL, {
    logging: false,
    dialectModule: { ...pg, Client: statements.Client },
    pool: { max: settings.DATABASE_POOL_SIZE, acquire: ACQUIRE_TIMEOUT_MS, idle: 300_000 },
    dialectOptions: { ...CLIENT_OPTIONS, query_timeout: QUERY_TIMEOUT_MS },
    define: { underscored: true, timestamps: false, freezeTableName: true },
  });
  const backgroundPool = createBackgroundPool(settings.DATABASE_URL, logger);

  return {
    sequelize,
    models: defineModels(sequelize),
    backgroundPool,
    runQuery: (sql, values = {}, transaction) => {
      const { text, parameterNames } = statements.register(sql);
      const bind = parameterNames.map((name) => values[name]);
      return sequelize.query(text, { bind, transaction, type: QueryTypes.SELECT });
    },
    close: async () => {
      await Promise.all([sequelize.close(), backgroundPool.end()]);
    },
  };
}

function createBackgroundPool(connectionString: string, logger: Logger): Pool {
  const pool = new Pool({ ...CLIENT_OPTIONS, connectionString, max: 4 });
  const logConnectionError = (err: Error): void => logger.warn({ err }, 'database connection lost');
  pool.on('error', logConnectionError);

  // The Socket.IO adapter neither handles errors on its LISTEN connection nor releases it when it
  // ends. Without these listeners an outage would crash the process or leak a pool slot.
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.on('error', logConnectionError);
    client.on('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    });
  });
  return pool;
}
