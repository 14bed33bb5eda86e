import PgBoss from 'pg-boss';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';

import { START_TIME, startTestServer } from './testServer';

/** Runs one server for a test file. Each test starts at START_TIME and builds its own school. */
export function setUpServer(options = {}) {
  const server = {};
  beforeAll(async () => {
    Object.assign(
      server,
      await startTestServer(typeof options === 'function' ? await options() : options),
    );
  });
  beforeEach(() => {
    server.clock.set(START_TIME);
  });
  afterAll(() => server.close());
  return server;
}

/** Enqueues the job that the schedule runs every minute, and waits until it has completed. */
export async function runTick(server) {
  const boss = new PgBoss({
    connectionString: server.env.DATABASE_URL,
    schedule: false,
    supervise: false,
    max: 1,
  });
  await boss.start();
  try {
    const jobId = await boss.send('tick', {}, { singletonKey: crypto.randomUUID() });
    await expect.poll(async () => (await boss.getJobById('tick', jobId)).state).toBe('completed');
  } finally {
    await boss.stop({ graceful: false });
  }
}
