import { expect, onTestFinished, test, vi } from 'vitest';

import { sendNote } from '../support/actions';
import { createClassroom } from '../support/builders';
import { runTick, setUpServer } from '../support/setUpServer';

const listSubmissions = vi.fn(async () => []);
const appendRows = vi.fn(async () => {});
const server = setUpServer({
  parts: { classroomSource: { listSubmissions }, sheetSink: { appendRows } },
});

/** Links a class and runs its first sync. Its id is also its name and course, to tell calls apart. */
async function createSyncedClassroom() {
  const classroom = await createClassroom(server);
  const params = { id: classroom.classId };
  await classroom.teacher.call('PATCH /classes/:id', {
    params,
    body: { name: params.id, classroomCourseId: params.id },
  });
  await runDueSyncs();
  return {
    ...classroom,
    countSyncs: () =>
      listSubmissions.mock.calls.filter(([courseId]) => courseId === params.id).length,
    countAppends: () =>
      appendRows.mock.calls.filter(([rows]) => rows[0].class === params.id).length,
  };
}

async function runDueSyncs() {
  await runTick(server);
  await expect
    .poll(() =>
      server.query(
        `SELECT id FROM pgboss.job WHERE name = 'homework-sync' AND state < 'completed'`,
      ),
    )
    .toEqual([]);
}

test('a class is not synced again before 6 hours have passed', async () => {
  const classroom = await createSyncedClassroom();
  server.clock.advanceHours(5.9);
  await runDueSyncs();
  expect(classroom.countSyncs()).toBe(1);
});

test('servers that start after downtime catch up, once between them', async () => {
  const classroom = await createSyncedClassroom();
  server.clock.advanceHours(30);
  for (const instance of await Promise.all([server.startInstance(), server.startInstance()]))
    onTestFinished(instance.close);

  await expect.poll(classroom.countSyncs).toBe(2);
  await runDueSyncs();
  expect(classroom.countSyncs()).toBe(2);
});

test('the sheet is appended to only when a figure has changed', async () => {
  const classroom = await createSyncedClassroom();
  server.clock.advanceHours(6);
  await runDueSyncs();
  expect([classroom.countSyncs(), classroom.countAppends()]).toEqual([2, 1]);

  await sendNote(classroom, ...classroom.students);
  server.clock.advanceHours(6);
  await runDueSyncs();
  expect([classroom.countSyncs(), classroom.countAppends()]).toEqual([3, 2]);
});
