import { expect, test } from 'vitest';

import { createApiClient } from '../../dev/apiClient';
import {
  attemptNote,
  fileReport,
  removeStudent,
  resolveCase,
  sendNote,
  suspendStudent,
} from '../support/actions';
import { auditDatabase } from '../support/audit';
import { createClassroom } from '../support/builders';
import { getLeaderboard, getTotals, listFeed } from '../support/queries';
import { connectSocket } from '../support/sockets';
import { createDeployment } from './deployment';

/** `remoteStudent` is the first student's session, used through the second server. */
async function startTwoServers(studentCount = 2) {
  const deployment = await createDeployment({ clockSpeed: 1 });
  const [, second] = await Promise.all([
    deployment.startProcess(),
    deployment.startProcess({ PORT: '0' }),
  ]);
  const classroom = await createClassroom(deployment, { students: studentCount });
  const [student, classmate] = classroom.students;
  const remoteStudent = { ...createApiClient(second.url, student.token), serverUrl: second.url };
  return { deployment, classroom, student, classmate, remoteStudent };
}

test('two servers started together on an empty database migrate it once', async () => {
  const { deployment } = await startTwoServers();
  expect(await deployment.query('SELECT DISTINCT xmin::text FROM migrations')).toHaveLength(1);
});

test('a note sent through one moves the leaderboard on the other', async () => {
  const { classroom, student, classmate, remoteStudent } = await startTwoServers();
  const client = await connectSocket(remoteStudent);
  await sendNote(classroom, classmate, student);
  await expect.poll(() => client.getLastLeaderboard()?.me.total).toBe(1);
});

test('the daily cap holds across both', async () => {
  const { deployment, classroom, student, remoteStudent } = await startTwoServers(13);
  await Promise.all(
    classroom.students
      .slice(1)
      .map((recipient, index) =>
        sendNote(classroom, index % 2 ? student : remoteStudent, recipient),
      ),
  );
  expect(await getTotals([student])).toEqual([10]);
  expect(await auditDatabase(deployment.env.DATABASE_URL)).toEqual({});
});

test('a sign-out on one holds on the other', async () => {
  const { student, remoteStudent } = await startTwoServers();
  const { socket } = await connectSocket(remoteStudent);
  await student.call('POST /auth/sign-out');
  expect((await remoteStudent.send('GET /me')).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
});

test('a removal on one holds on the other', async () => {
  const { classroom, student, remoteStudent } = await startTwoServers();
  await getLeaderboard(classroom, remoteStudent);
  await removeStudent(classroom, student);
  await expect(getLeaderboard(classroom, remoteStudent)).rejects.toThrow('403');
});

test('a suspension on one holds on the other', async () => {
  const { classroom, student, classmate, remoteStudent } = await startTwoServers();
  await suspendStudent(classroom, student);
  expect((await attemptNote(classroom, remoteStudent, classmate)).body.code).toBe('suspended');
});

test("a note hidden on one leaves the other's cached feed", async () => {
  const { classroom, student, classmate, remoteStudent } = await startTwoServers();
  const note = await sendNote(classroom, classmate, student);
  await listFeed(classroom, remoteStudent);
  await resolveCase(classroom, await fileReport(classroom, student, 'note', note), 'hide');
  expect(await listFeed(classroom, remoteStudent)).toEqual([]);
});
