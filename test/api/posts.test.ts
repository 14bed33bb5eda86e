import { describe, expect, test } from 'vitest';

import {
  buildPost,
  buyItem,
  fileReport,
  grantKudos,
  publishPost,
  resolveCase,
  submitPost,
} from '../support/actions';
import { addClass, createClassroom, signIn, SUMMER_TERM } from '../support/builders';
import { getBalance, listFeed, listIds, listSortedStatuses } from '../support/queries';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

test.each([
  [4, 20, 400],
  [5, 20, 200],
  [5, 19, 400],
  [80, 2000, 200],
  [81, 2000, 400],
  [80, 2001, 400],
])('a title of %i and a body of %i characters get %i', async (titleLength, bodyLength, status) => {
  const classroom = await createClassroom(server, { students: 1 });
  const body = buildPost(classroom, {
    title: 't'.repeat(titleLength),
    body: 'b'.repeat(bodyLength),
  });
  expect((await classroom.students[0].send('POST /posts', { body })).status).toBe(status);
});

test('only the author sees a pending or rejected post', async () => {
  const classroom = await createClassroom(server);
  const [author, classmate] = classroom.students;
  await classroom.teacher.call('POST /posts/:id/reject', {
    params: await submitPost(classroom, author),
  });
  await submitPost(classroom, author);

  expect(await listFeed(classroom, author, 'posts')).toMatchObject([
    { status: 'pending' },
    { status: 'rejected' },
  ]);
  expect(await listFeed(classroom, classmate, 'posts')).toEqual([]);
});

test('an author can have five posts pending', async () => {
  const classroom = await createClassroom(server, { students: 1 });
  const attempts = Array.from({ length: 6 }, () =>
    classroom.students[0].send('POST /posts', { body: buildPost(classroom) }),
  );
  expect(listSortedStatuses(await Promise.all(attempts))).toEqual([200, 200, 200, 200, 200, 429]);
});

test("a teacher's queue spans their classes, oldest first", async () => {
  const maths = await createClassroom(server, { students: 1 });
  const english = await addClass(maths.teacher, 'English', maths.students);
  const otherTeachersClass = await addClass(maths.admin, 'Art', maths.students);
  const posts = [
    await submitPost(english, maths.students[0]),
    await submitPost(maths, maths.students[0]),
  ];
  await submitPost(otherTeachersClass, maths.students[0]);

  expect(listIds((await maths.teacher.call('GET /posts/pending')).items)).toEqual(listIds(posts));
});

test('two teachers approving together pay 5 Props once', async () => {
  const classroom = await createClassroom(server, { students: 1 });
  const params = await submitPost(classroom, classroom.students[0]);
  await Promise.all(
    [classroom.teacher, classroom.admin].map((staff) =>
      staff.call('POST /posts/:id/approve', { params }),
    ),
  );
  expect(await getBalance(classroom.students[0])).toMatchObject({ props: 5, total: 5 });
});

test('the Props list does not name a reporter', async () => {
  const classroom = await createClassroom(server);
  const [reporter, author] = classroom.students;
  await resolveCase(classroom, await fileReport(classroom, reporter, 'profile', author), 'hide');

  const { items } = await classroom.teacher.call('GET /props');
  expect(items).toMatchObject([{ amount: 5, post: null }]);
  expect(JSON.stringify(items)).not.toContain(reporter.id);
});

describe('undoing an approval', () => {
  const undoApproval = (teacher, params) =>
    teacher.call('POST /posts/:id/undo-approval', { params });

  test('takes the post off the feed', async () => {
    const classroom = await createClassroom(server);
    await undoApproval(classroom.teacher, await publishPost(classroom, classroom.students[0]));
    expect(await listFeed(classroom, classroom.students[1], 'posts')).toEqual([]);
  });

  test('reverses the Props once, even if a report is upheld too', async () => {
    const classroom = await createClassroom(server);
    const post = await publishPost(classroom, classroom.students[0]);
    const report = await fileReport(classroom, classroom.students[1], 'post', post);
    await Promise.all([
      undoApproval(classroom.teacher, post),
      undoApproval(classroom.teacher, post),
      resolveCase(classroom, report, 'hide'),
    ]);
    expect((await getBalance(classroom.students[0])).props).toBe(0);
  });

  test('can leave coins below zero', async () => {
    const classroom = await createClassroom(server, { students: 1 });
    const [student] = classroom.students;
    await grantKudos(classroom, student, 10);
    await publishPost(classroom, student);
    const post = await publishPost(classroom, student);
    await buyItem(student, 'frame', 20);
    await undoApproval(classroom.teacher, post);
    expect(await getBalance(student)).toMatchObject({ total: 15, spent: 20, coins: -5 });
  });

  test('in a later term is recorded in the term of the approval', async () => {
    const classroom = await createClassroom(server, { students: 1 });
    const post = await publishPost(classroom, classroom.students[0]);
    await classroom.admin.call('POST /terms', { body: SUMMER_TERM });
    server.clock.set('2027-04-12T12:00:00Z');
    await undoApproval(await signIn(server, classroom.teacher), post);

    const balances = await server.query('SELECT total FROM balances WHERE user_id = $1', [
      classroom.students[0].id,
    ]);
    expect(balances).toEqual([{ total: 0 }]);
  });
});
