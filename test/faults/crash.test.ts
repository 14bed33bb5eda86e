import { expect, test } from 'vitest';

import { auditDatabase } from '../support/audit';
import { createClassroom } from '../support/builders';
import { getTotals } from '../support/queries';
import { createDeployment } from './deployment';
import { listStoredWrites, startWriteLoad } from './writeLoad';

const KILL_COUNT = 20;
const FAST_POLL = { interval: 5 };

test(
  'every acknowledged write is stored exactly once across 20 kills',
  { timeout: 300_000 },
  async () => {
    const deployment = await createDeployment();
    let serverProcess = await deployment.startProcess();
    const load = await startWriteLoad(await createClassroom(deployment, { students: 12 }));

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
      const nextKillAt = load.acknowledged.length + 20 + 3 * killIndex;
      await expect.poll(() => load.acknowledged.length, FAST_POLL).toBeGreaterThan(nextKillAt);
      await serverProcess.stop('SIGKILL');
      serverProcess = await deployment.startProcess();
    }
    await load.stop();

    expect(load.retryCount).toBeGreaterThan(KILL_COUNT);
    expect(await listStoredWrites(deployment.env.DATABASE_URL)).toEqual(load.acknowledged.sort());
    expect(await auditDatabase(deployment.env.DATABASE_URL)).toEqual({});
  },
);

test('an interrupted sync ends as failed, and the next pays only what is missing', async () => {
  const assignmentCount = 5000;
  const deployment = await createDeployment();
  const serverProcess = await deployment.startProcess();
  const { teacher, students, classId } = await createClassroom(deployment, { students: 6 });
  const params = { id: classId };
  await deployment.setSubmissions(
    students.flatMap(({ email }) =>
      Array.from({ length: assignmentCount }, (_, index) => ({
        email,
        assignmentId: `${index}`,
        state: 'TURNED_IN',
      })),
    ),
  );
  await teacher.call('PATCH /classes/:id', { params, body: { classroomCourseId: 'course' } });

  const interruptedRequest = teacher.send('POST /classes/:id/sync', { params }).catch(() => null);
  await expect
    .poll(() => deployment.query('SELECT FROM point_events LIMIT 1'), FAST_POLL)
    .toHaveLength(1);
  await serverProcess.stop('SIGKILL');
  expect(await interruptedRequest).toBeNull();

  await deployment.startProcess();
  expect(
    (await teacher.call('GET /classes/:id/homework', { params })).syncLog.at(-1),
  ).toMatchObject({ result: 'failed', isRunning: false });
  expect((await teacher.call('POST /classes/:id/sync', { params })).result).toBe('ok');
  expect(await getTotals(students)).toEqual(Array(6).fill(10 * assignmentCount));
  expect(await auditDatabase(deployment.env.DATABASE_URL)).toEqual({});
});

test('SIGTERM under load exits with status 0 and loses nothing', async () => {
  const deployment = await createDeployment();
  const serverProcess = await deployment.startProcess();
  const load = await startWriteLoad(await createClassroom(deployment, { students: 8 }));
  await expect.poll(() => load.acknowledged.length, FAST_POLL).toBeGreaterThan(30);

  expect(await serverProcess.stop('SIGTERM')).toBe(0);
  await deployment.startProcess();
  await load.stop();
  expect([...load.statuses].filter((status) => status >= 500)).toEqual([]);
  expect(await listStoredWrites(deployment.env.DATABASE_URL)).toEqual(load.acknowledged.sort());
});
