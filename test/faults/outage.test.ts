import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';

import { createApiClient } from '../../dev/apiClient';
import { payHomework } from '../support/actions';
import { auditDatabase } from '../support/audit';
import { createClassroom, createEmail, createSchool } from '../support/builders';
import { connectSocket } from '../support/sockets';
import { startDatabaseProxy } from './databaseProxy';
import { createDeployment } from './deployment';
import { listStoredWrites, startWriteLoad } from './writeLoad';

// More than the background pool's size, so that a connection leaked per outage would exhaust it.
const OUTAGE_COUNT = 5;

async function startBehindProxy(env = {}) {
  const deployment = await createDeployment();
  const proxy = await startDatabaseProxy(deployment.env.DATABASE_URL);
  const serverProcess = await deployment.startProcess({ ...env, DATABASE_URL: proxy.url });
  const getHealthStatus = async () =>
    (await createApiClient(deployment.url).send('GET /health')).status;
  const listListeners = () =>
    deployment.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
    );

  async function runOutages(outageCount) {
    for (let index = 0; index < outageCount; index += 1) {
      proxy.cutConnections();
      await expect.poll(getHealthStatus).toBe(503);
      await expect.poll(listListeners).toHaveLength(0);
      proxy.acceptConnections();
      await expect.poll(getHealthStatus).toBe(200);
      await expect.poll(listListeners).toHaveLength(1);
    }
  }
  return { deployment, proxy, serverProcess, getHealthStatus, runOutages };
}

test(
  'outages under load give 503, never 401 or 500, and lose nothing',
  { timeout: 120_000 },
  async () => {
    const { deployment, runOutages } = await startBehindProxy();
    const load = await startWriteLoad(await createClassroom(deployment, { students: 10 }));
    await runOutages(OUTAGE_COUNT);
    await load.stop();

    expect([...load.statuses].filter((status) => status === 401 || status >= 500)).toEqual([503]);
    expect(await listStoredWrites(deployment.env.DATABASE_URL)).toEqual(load.acknowledged.sort());
    expect(await auditDatabase(deployment.env.DATABASE_URL)).toEqual({});
  },
);

test("after an outage, sockets get another server's updates again", async () => {
  const { deployment, runOutages } = await startBehindProxy();
  const classroom = await createClassroom(deployment, { students: 1 });
  await runOutages(1);

  const client = await connectSocket(classroom.students[0]);
  const otherServer = await deployment.startProcess({ PORT: '0' });
  await payHomework(
    { ...classroom, teacher: createApiClient(otherServer.url, classroom.teacher.token) },
    classroom.students,
  );
  await expect.poll(() => client.getLastLeaderboard()?.me.total).toBe(10);
});

test('after an outage, jobs run again', async () => {
  const { deployment, serverProcess, runOutages } = await startBehindProxy();
  const admin = await createSchool(deployment);
  await runOutages(1);

  const email = createEmail();
  const nextMessage = once(serverProcess.child, 'message');
  await admin.call('POST /staff', { body: { email, role: 'teacher' } });
  expect((await nextMessage)[0]).toEqual({ mailedTo: email });
});

test('a job that ends during an outage leaves the server running', async () => {
  const mailDelayMs = 500;
  const { deployment, proxy, serverProcess, getHealthStatus } = await startBehindProxy({
    MAIL_DELAY_MS: String(mailDelayMs),
  });
  const admin = await createSchool(deployment);
  const jobStart = once(serverProcess.child, 'message');
  await admin.call('POST /staff', { body: { email: createEmail(), role: 'teacher' } });
  await jobStart;

  proxy.cutConnections();
  await setTimeout(3 * mailDelayMs);
  proxy.acceptConnections();

  await expect.poll(getHealthStatus).toBe(200);
});

test('after an outage, SIGTERM still exits with status 0', async () => {
  const { serverProcess, runOutages } = await startBehindProxy();
  await runOutages(1);
  expect(await serverProcess.stop('SIGTERM')).toBe(0);
});
