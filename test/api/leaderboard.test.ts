import { describe, expect, test } from 'vitest';

import {
  buyItem,
  grantKudos,
  publishPost,
  removeStudent,
  sendNote,
  suspendStudent,
} from '../support/actions';
import { addClass, createClassroom, enrollStudents, signIn } from '../support/builders';
import { getBalance, getLeaderboard, getTopIds, listIds } from '../support/queries';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

test('one balance spans classes, and each leaderboard counts only its own', async () => {
  const maths = await createClassroom(server, { students: 1 });
  const [student] = maths.students;
  const classmate = await signIn(server);
  const english = await addClass(maths.teacher, 'English', [student, classmate]);
  await grantKudos(maths, student, 40);
  await grantKudos(english, student, 10);
  await sendNote(english, student, classmate);
  await buyItem(student, 'frame', 20);
  const art = await addClass(maths.teacher, 'Art', [student]);

  expect(await getBalance(student)).toMatchObject({ total: 52, coins: 32 });
  expect((await getLeaderboard(maths, student)).me.total).toBe(40);
  expect((await getLeaderboard(art, student)).me.total).toBe(0);
});

describe('a tie goes to whoever reached the total first', () => {
  /** The leader joined last, so joining order cannot explain the result. */
  async function createTie() {
    const classroom = await createClassroom(server);
    const [follower, leader] = classroom.students;
    await sendNote(classroom, leader, follower);
    await sendNote(classroom, follower, leader);
    await grantKudos(classroom, leader, 10);
    await grantKudos(classroom, follower, 10);
    return { classroom, leader, follower };
  }

  test.each([
    ['nothing else', async () => {}],
    ['a purchase', ({ leader }) => buyItem(leader, 'frame', 5)],
    ['an unpaid note', ({ classroom, leader, follower }) => sendNote(classroom, leader, follower)],
    [
      'gaining and losing 5',
      async ({ classroom, leader }) =>
        classroom.teacher.call('POST /posts/:id/undo-approval', {
          params: await publishPost(classroom, leader),
        }),
    ],
  ])('after %s', async (_, act) => {
    const tie = await createTie();
    await act(tie);
    expect(await getTopIds(tie.classroom)).toEqual([tie.leader.id, tie.follower.id]);
  });
});

test('students with no points come last, unranked, in joining order', async () => {
  const classroom = await createClassroom(server, { students: [{ name: 'Zed' }] });
  const [amy, bob] = [await signIn(server, { name: 'Amy' }), await signIn(server, { name: 'Bob' })];
  await enrollStudents(classroom, [amy, bob]);
  await grantKudos(classroom, bob, 10);

  expect((await getLeaderboard(classroom, amy)).top).toMatchObject([
    { displayName: 'Bob', rank: 1 },
    { displayName: 'Zed', rank: null },
    { displayName: 'Amy', rank: null },
  ]);
});

describe('with totals 70 to 10, the first removed and the second suspended', () => {
  async function createScenario() {
    const classroom = await createClassroom(server, { students: 7 });
    for (const [index, student] of classroom.students.entries())
      await grantKudos(classroom, student, 70 - 10 * index);
    await removeStudent(classroom, classroom.students[0]);
    await suspendStudent(classroom, classroom.students[1], 1);
    return classroom;
  }

  test('the top five are 50 to 10, ranked 1 to 5', async () => {
    const classroom = await createScenario();
    const { top } = await getLeaderboard(classroom, classroom.teacher);
    expect(top.map(({ rank, total }) => `${rank}:${total}`)).toEqual([
      '1:50',
      '2:40',
      '3:30',
      '4:20',
      '5:10',
    ]);
  });

  test('the suspended student sees the rank that they would hold', async () => {
    const classroom = await createScenario();
    expect((await getLeaderboard(classroom, classroom.students[1])).me).toEqual({
      rank: 1,
      total: 60,
    });
  });

  test('the suspended student returns when the suspension runs out', async () => {
    const classroom = await createScenario();
    await getTopIds(classroom);
    server.clock.advanceHours(24);
    expect(await getTopIds(classroom)).toEqual(listIds(classroom.students.slice(1, 6)));
  });
});

test('a changed name shows on a leaderboard that was already cached', async () => {
  const classroom = await createClassroom(server, { students: 1 });
  await getTopIds(classroom);
  const renamed = await signIn(server, { email: classroom.students[0].email, name: 'New Name' });
  expect((await getLeaderboard(classroom, renamed)).top[0].displayName).toBe('New Name');
});
