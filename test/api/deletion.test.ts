import { describe, expect, test } from 'vitest';

import { attemptNote, fileReport, resolveCase, sendNote, suspendStudent } from '../support/actions';
import { createClassroom, createSchool, enrollStudents, signIn } from '../support/builders';
import { getTopIds, getTotals, listFeed } from '../support/queries';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

describe('after a deletion', () => {
  async function createDeletion() {
    const classroom = await createClassroom(server);
    const [leaver, classmate] = classroom.students;
    await sendNote(classroom, leaver, classmate);
    await sendNote(classroom, classmate, leaver);
    await Promise.all([getTopIds(classroom), listFeed(classroom, classmate)]);
    await leaver.call('DELETE /me', { idempotencyKey: 'deletion' });
    return { classroom, leaver, classmate };
  }

  test('the session has ended', async () => {
    expect((await (await createDeletion()).leaver.send('GET /me')).status).toBe(401);
  });

  test('the notes sent and received are gone', async () => {
    const { classroom, classmate } = await createDeletion();
    expect(await listFeed(classroom, classmate)).toEqual([]);
  });

  test('the user is off the leaderboard', async () => {
    const { classroom, classmate } = await createDeletion();
    expect(await getTopIds(classroom)).toEqual([classmate.id]);
  });

  test('others keep their points', async () => {
    expect(await getTotals([(await createDeletion()).classmate])).toEqual([3]);
  });

  test('the point events remain under one new id, without their sources', async () => {
    const { classroom, leaver } = await createDeletion();
    const events = await server.query(
      'SELECT * FROM point_events WHERE class_id = $1 AND user_id IS NULL ORDER BY id',
      [classroom.classId],
    );
    expect(events).toMatchObject([
      { amount: 2, source_id: null, anonymous_id: expect.not.stringContaining(leaver.id) },
      { amount: 1, source_id: null, anonymous_id: events[0].anonymous_id },
    ]);
  });
});

test("a recipient's deletion does not give the sender back a paid note", async () => {
  const classroom = await createClassroom(server, { students: 7 });
  const [a, b, ...others] = classroom.students;
  for (const other of others) await sendNote(classroom, a, other);
  await others[0].call('DELETE /me');
  expect((await sendNote(classroom, a, b)).earnedKudos).toBe(0);
});

describe('deleting and signing up again', () => {
  async function recreateAccount(user) {
    await user.call('DELETE /me');
    return signIn(server, user);
  }

  test('keeps a suspension', async () => {
    const classroom = await createClassroom(server, { students: 1 });
    await suspendStudent(classroom, classroom.students[0]);
    const user = await recreateAccount(classroom.students[0]);
    expect(
      (await user.send('POST /classes/join', { body: { code: classroom.code } })).body.code,
    ).toBe('suspended');
  });

  test("keeps another user's block", async () => {
    const classroom = await createClassroom(server);
    const [blocked, blocker] = classroom.students;
    await blocker.call('POST /blocks', { body: { userId: blocked.id } });
    const user = await recreateAccount(blocked);
    await enrollStudents(classroom, [user]);
    expect((await attemptNote(classroom, user, blocker)).status).toBe(403);
  });

  test('keeps an open case, whose decision applies to the new account', async () => {
    const classroom = await createClassroom(server);
    const report = await fileReport(
      classroom,
      classroom.students[1],
      'note',
      await sendNote(classroom, ...classroom.students),
    );
    const user = await recreateAccount(classroom.students[0]);
    await resolveCase(classroom, report, 'suspend', 2);
    expect((await user.call('GET /me')).user.suspension).toMatchObject({ reason: 'bullying' });
  });
});

test('the last admin cannot delete their account', async () => {
  expect((await (await createSchool(server)).send('DELETE /me')).body.code).toBe('last_admin');
});

test("an admin deletes a leaver's account by address", async () => {
  const { admin, students } = await createClassroom(server, { students: 1 });
  await admin.call('POST /account-deletions', { body: { email: students[0].email } });
  expect((await students[0].send('GET /me')).status).toBe(401);
});

test('the data download holds the account, its notes and its points', async () => {
  const classroom = await createClassroom(server);
  const [a, b] = classroom.students;
  await sendNote(classroom, a, b, { visibility: 'private', body: 'Kept' });
  expect(await a.call('GET /me/export')).toMatchObject({
    account: [{ email: a.email }],
    notes: [{ body: 'Kept' }],
    points: [{ amount: 2 }],
  });
});
