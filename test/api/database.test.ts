import pino from 'pino';
import { expect, onTestFinished, test } from 'vitest';

import { connectDatabase } from '../../server/db/connectDatabase';
import { parseSettings } from '../../server/settings';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

test('every model attribute is a column of the migrated schema', async () => {
  const database = connectDatabase(parseSettings(server.env), pino({ level: 'silent' }));
  onTestFinished(database.close);
  for (const model of Object.values(database.models)) expect(await model.findAll()).toEqual([]);
});

test('the server does not start on a database from a newer release', async () => {
  await server.query(`INSERT INTO migrations VALUES ('999-future')`);
  await expect(server.startInstance()).rejects.toThrow('999-future');
});
