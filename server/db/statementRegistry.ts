import memoize from 'lodash/memoize';
import { Client, type ClientConfig, type QueryConfig } from 'pg';

const NAMED_PARAMETER = /\$(\w+)/g;

type Statement = { text: string; parameterNames: string[] };

type StatementRegistry = {
  /** Marks `sql` to be prepared, and returns it with its `$name` parameters numbered. */
  register(sql: string): Statement;
  /** A `pg` client that prepares the registered statements, for Sequelize's `dialectModule`. */
  Client: new (config?: ClientConfig) => Client;
};

/** Sequelize cannot prepare statements, and planning our queries costs more than running them. */
export function createStatementRegistry(): StatementRegistry {
  const namesByText = new Map<unknown, string>();

  const register = memoize((sql: string): Statement => {
    const parameterNames = [...new Set(sql.match(NAMED_PARAMETER))].map((match) => match.slice(1));
    const text = sql
      .trim()
      .replace(NAMED_PARAMETER, (_, name) => `$${parameterNames.indexOf(name) + 1}`);
    if (!namesByText.has(text)) namesByText.set(text, `statement_${namesByText.size}`);
    return { text, parameterNames };
  });

  class PreparingClient extends Client {
    constructor(config?: ClientConfig) {
      // Statements issued together in a transaction run in order, without a round trip each.
      super({ ...config, pipeline: true });
    }

    // `never` satisfies every overload of Client.query, whose result is passed through.
    override query(text: unknown, ...rest: unknown[]): never {
      const name = namesByText.get(text);
      return super.query((name ? { name, text } : text) as QueryConfig, ...(rest as [])) as never;
    }
  }

  return { register, Client: PreparingClient };
}
