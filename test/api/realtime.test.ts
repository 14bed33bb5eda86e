import { describe, expect, test } from 'vitest';

import { removeStudent, sendNote } from '../support/actions';
import { createClassroom, enrollStudents, signIn } from '../support/builders';
import { getLeaderboard } from '../support/queries';
import { setUpServer } from '../support/setUpServer';
import { connectSocket } from '../support/sockets';

const server = setUpServer();

describe('connection', () => {
  test('is rejected for an unknown token', async () => {
    await expect(connectSocket({ token: 'unknown' }, server.url)).rejects.toThrow('unauthorized');
  });

  test('is rejected before the age check', async () => {
    await expect(connectSocket(await signIn(server, { birthYear: null }))).rejects.toThrow(
      'unauthorized',
    );
  });

  test('works over HTTP polling', async () => {
    const classroom = await createClassroom(server);
    const client = await connectSocket(classroom.students[0], server.url, {
      transports: ['polling'],
    });
    await sendNote(classroom, ...classroom.students);
    await expect.poll(() => client.getLastLeaderboard()?.me.total).toBe(2);
  });

  test('is closed by sign-out', async () => {
    const user = await signIn(server);
    const { socket } = await connectSocket(user);
    await user.call('POST /auth/sign-out');
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('is closed, with no further event, once its session has expired', async () => {
    const classroom = await createClassroom(server);
    const [a, b] = classroom.students;
    const client = await connectSocket(b);
    server.clock.advanceHours(31 * 24);
    await sendNote(classroom, await signIn(server, a), b);
    await expect.poll(() => client.socket.connected).toBe(false);
    expect(client.events).toEqual([]);
  });
});

describe('leaderboard:update', () => {
  test('gives each socket its own rank', async () => {
    const classroom = await createClassroom(server);
    const [first, second] = await Promise.all(
      classroom.students.map((student) => connectSocket(student)),
    );
    await sendNote(classroom, ...classroom.students);
    await expect.poll(() => first.getLastLeaderboard()?.me).toEqual({ rank: 1, total: 2 });
    await expect.poll(() => second.getLastLeaderboard()?.me).toEqual({ rank: 2, total: 1 });
  });

  test('never goes back to an older version, and ends at the current leaderboard', async () => {
    const classroom = await createClassroom(server, { students: 6 });
    const { students } = classroom;
    const client = await connectSocket(students[0]);
    await Promise.all(
      students.flatMap((from) =>
        students.filter((to) => to !== from).map((to) => sendNote(classroom, from, to)),
      ),
    );
    await expect
      .poll(client.getLastLeaderboard)
      .toEqual(await getLeaderboard(classroom, students[0]));
    const versions = client.listPayloads('leaderboard:update').map(({ version }) => version);
    expect(versions).toEqual(versions.toSorted((a, b) => a - b));
  });

  test('reaches a socket that connected before the approval', async () => {
    const classroom = await createClassroom(server, { students: 0 });
    const student = await signIn(server);
    const client = await connectSocket(student);
    await enrollStudents(classroom, [student]);
    await expect.poll(() => client.getLastLeaderboard()?.classId).toBe(classroom.classId);
  });
});

test("a removed student's socket gets no more class events", async () => {
  const classroom = await createClassroom(server, { students: 3 });
  const [a, b, c] = classroom.students;
  const [member, removed] = [await connectSocket(a), await connectSocket(c)];
  await removeStudent(classroom, c);
  await sendNote(classroom, a, b);

  await expect.poll(() => member.getLastLeaderboard()?.me.total).toBe(2);
  expect(removed.events).toEqual([{ name: 'data:changed', payload: { topics: ['account'] } }]);
});

test('note:received reaches the recipient alone', async () => {
  const classroom = await createClassroom(server, { students: 3 });
  const [a, b, c] = classroom.students;
  const [recipient, classmate] = [await connectSocket(b), await connectSocket(c)];
  const note = await sendNote(classroom, a, b);

  await expect.poll(() => recipient.listPayloads('note:received')).toMatchObject([{ id: note.id }]);
  await expect.poll(classmate.getLastLeaderboard).toBeDefined();
  expect(classmate.listPayloads('note:received')).toEqual([]);
});
