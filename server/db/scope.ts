import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import type { Transaction } from 'sequelize';

import type { Database } from './connectDatabase';
import type { Models } from './models/defineModels';

const MAX_BATCH_SIZE = 500;
const MAX_CACHE_ENTRIES = 10_000;

export type BindValues = Record<string, unknown>;

/** Reads many keys with one query, and returns one value per key, in the order of the keys. */
export type BatchQuery<Key, Value> = (
  scope: DatabaseScope,
  keys: readonly Key[],
) => Promise<Value[]>;

/** Where queries run: on the connection pool, or inside one transaction. */
export type DatabaseScope = {
  models: Models;
  transaction: Transaction | undefined;
  cache: LRUCache<string, { version: string | number; value: unknown }>;
  /** Runs SQL with `$name` bind parameters and returns its rows. */
  query<Row extends object>(sql: string, bind?: BindValues): Promise<Row[]>;
  /** Reads one key. On the pool, concurrent loads share a query. */
  load<Key, Value>(batchQuery: BatchQuery<Key, Value>, key: Key): Promise<Value>;
};

export function createPoolScope({ runQuery, models }: Database): DatabaseScope {
  const loaders = new Map<unknown, unknown>();

  const scope: DatabaseScope = {
    models,
    transaction: undefined,
    cache: new LRUCache({ max: MAX_CACHE_ENTRIES }),
    query: runQuery,
    load: <Key, Value>(batchQuery: BatchQuery<Key, Value>, key: Key) => {
      let loader = loaders.get(batchQuery) as DataLoader<Key, Value> | undefined;
      if (!loader) {
        loader = createBatchLoader((keys) => batchQuery(scope, keys));
        loaders.set(batchQuery, loader);
      }
      return loader.load(key);
    },
  };
  return scope;
}

/** Runs one batch at a time. Keys that arrive meanwhile form the next, so batches grow with load. */
function createBatchLoader<Key, Value>(
  runBatch: (keys: readonly Key[]) => Promise<Value[]>,
): DataLoader<Key, Value> {
  let previousBatch: Promise<unknown> = Promise.resolve();
  return new DataLoader(
    (keys) => {
      const values = runBatch(keys);
      previousBatch = Promise.allSettled([values]);
      return values;
    },
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: (dispatch) => void previousBatch.then(() => setImmediate(dispatch)),
    },
  );
}

export function createTransactionScope(
  { runQuery, models }: Database,
  cache: DatabaseScope['cache'],
  transaction: Transaction,
): DatabaseScope {
  const scope: DatabaseScope = {
    models,
    transaction,
    cache,
    query: (sql, bind) => runQuery(sql, bind, transaction),
    load: async <Key, Value>(batchQuery: BatchQuery<Key, Value>, key: Key) =>
      (await batchQuery(scope, [key]))[0] as Value,
  };
  return scope;
}

/** Runs a query that always returns exactly one row, such as an aggregate. */
export async function querySingleRow<Row extends object>(
  scope: DatabaseScope,
  sql: string,
  bind?: BindValues,
): Promise<Row> {
  const [row] = await scope.query<Row>(sql, bind);
  if (!row) throw new Error(`Expected 1 row, got 0, from: ${sql}`);
  return row;
}

/**
 * Returns the cached value if it was computed at `version`. Callers read `version` from the
 * database in the same request, so a change made through any server invalidates the entry.
 */
export async function readVersioned<Value>(
  scope: DatabaseScope,
  cacheKey: string,
  version: string | number,
  compute: () => Promise<Value>,
): Promise<Value> {
  const entry = scope.cache.get(cacheKey);
  if (entry?.version === version) return entry.value as Value;

  const value = await compute();
  scope.cache.set(cacheKey, { version, value });
  return value;
}
