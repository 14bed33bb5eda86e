import { describe, expect, test } from 'vitest';

import { removeStudent, sendNote } from '../support/actions';
import { addClass, createClassroom, signIn } from '../support/builders';
import { getBalance, getTopIds, listInbox, listSortedStatuses } from '../support/queries';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

function enterCode(student, code) {
  return student.send('POST /classes/join', { body: { code } });
}

function decideRequests({ classId, teacher }, decision, students) {
  return teacher.send(`POST /classes/:id/members/${decision}`, {
    params: { id: classId },
    body: { userIds: students.map((student) => student.id) },
  });
}

async function listStatuses(student) {
  return (await student.call('GET /me')).classes.map(({ status }) => status);
}

describe('class code', () => {
  test('has six characters, none of them 0, O, 1, I or L', async () => {
    const { teacher } = await createClassroom(server, { students: 0 });
    for (let index = 0; index < 20; index += 1) {
      expect((await addClass(teacher)).code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
    }
  });

  test('ignores letter case and spaces', async () => {
    const { code } = await createClassroom(server, { students: 0 });
    const typedCode = ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase();
    expect((await enterCode(await signIn(server), typedCode)).body.status).toBe('pending');
  });

  test('is not found once it has been changed', async () => {
    const { classId, code, teacher } = await createClassroom(server, { students: 0 });
    await teacher.call('POST /classes/:id/code', { params: { id: classId } });
    expect(await enterCode(await signIn(server), code)).toMatchObject({
      status: 404,
      body: { message: 'Code not found' },
    });
  });

  test('of another school is not found', async () => {
    const { students } = await createClassroom(server, { students: 1 });
    const other = await createClassroom(server, { students: 0 });
    expect((await enterCode(students[0], other.code)).status).toBe(404);
  });

  test('gets 429 after ten wrong tries, including concurrent ones', async () => {
    const student = await signIn(server);
    const responses = await Promise.all(
      Array.from({ length: 12 }, () => enterCode(student, '000000')),
    );
    expect(listSortedStatuses(responses)).toEqual([...Array(10).fill(404), 429, 429]);
  });

  test('works again an hour after the wrong tries', async () => {
    const { code } = await createClassroom(server, { students: 0 });
    const student = await signIn(server);
    for (let index = 0; index < 10; index += 1) await enterCode(student, '000000');
    expect((await enterCode(student, code)).status).toBe(429);
    server.clock.advanceHours(1);
    expect((await enterCode(student, code)).status).toBe(200);
  });
});

describe('join request', () => {
  test.each([
    ['approve', ['active']],
    ['reject', []],
  ])('%s applies to many students at once', async (decision, expectedStatuses) => {
    const classroom = await createClassroom(server, { students: 0 });
    const students = [await signIn(server), await signIn(server)];
    for (const student of students) await enterCode(student, classroom.code);
    await decideRequests(classroom, decision, students);
    for (const student of students) expect(await listStatuses(student)).toEqual(expectedStatuses);
  });

  test('is needed before an approval', async () => {
    const classroom = await createClassroom(server, { students: 0 });
    expect((await decideRequests(classroom, 'approve', [await signIn(server)])).status).toBe(404);
  });

  test('by an active member leaves them active', async () => {
    const { code, students } = await createClassroom(server, { students: 1 });
    await enterCode(students[0], code);
    expect(await listStatuses(students[0])).toEqual(['active']);
  });

  test('to a second school ends when the first school approves', async () => {
    const first = await createClassroom(server, { students: 0 });
    const second = await createClassroom(server, { students: 0 });
    const student = await signIn(server);
    await enterCode(student, first.code);
    await enterCode(student, second.code);
    await decideRequests(first, 'approve', [student]);
    await decideRequests(second, 'approve', [student]);
    expect((await student.call('GET /me')).classes).toMatchObject([{ id: first.classId }]);
  });
});

describe('removal', () => {
  test('keeps the balance and the inbox', async () => {
    const classroom = await createClassroom(server);
    const [a, b] = classroom.students;
    await sendNote(classroom, a, b, { visibility: 'private' });
    await removeStudent(classroom, b);
    expect((await getBalance(b)).total).toBe(1);
    expect(await listInbox(b)).toHaveLength(1);
  });

  test('is undone, with the rank, by approving again', async () => {
    const classroom = await createClassroom(server);
    const [a, b] = classroom.students;
    await sendNote(classroom, b, a);
    await removeStudent(classroom, b);
    expect(await getTopIds(classroom)).toEqual([a.id]);
    await decideRequests(classroom, 'approve', [b]);
    expect(await getTopIds(classroom)).toEqual([b.id, a.id]);
  });
});

describe('archived class', () => {
  async function createArchivedClassroom() {
    const classroom = await createClassroom(server);
    await classroom.admin.call('PATCH /classes/:id', {
      params: { id: classroom.classId },
      body: { isArchived: true },
    });
    return classroom;
  }

  test("leaves its students' class lists", async () => {
    expect(await listStatuses((await createArchivedClassroom()).students[0])).toEqual([]);
  });

  test('accepts no join request', async () => {
    expect(
      (await enterCode(await signIn(server), (await createArchivedClassroom()).code)).status,
    ).toBe(404);
  });

  test('accepts no note', async () => {
    const classroom = await createArchivedClassroom();
    await expect(sendNote(classroom, ...classroom.students)).rejects.toThrow('403');
  });
});
