import { describe, expect, test } from 'vitest';

import { attemptNote, sendNote } from '../support/actions';
import { addClass, createClassroom } from '../support/builders';
import { getBalance, getTotals, listSortedStatuses } from '../support/queries';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

test('a note pays the sender 2 Kudos and the recipient 1', async () => {
  const classroom = await createClassroom(server);
  const [a, b] = classroom.students;
  await sendNote(classroom, a, b);
  expect(await getBalance(a)).toEqual({ kudos: 2, props: 0, total: 2, spent: 0, coins: 2 });
  expect(await getBalance(b)).toEqual({ kudos: 1, props: 0, total: 1, spent: 0, coins: 1 });
});

describe('daily cap', () => {
  test('notes to six classmates pay the sender 10 and each of them 1', async () => {
    const classroom = await createClassroom(server, { students: 7 });
    const [a, ...others] = classroom.students;
    for (const other of others) await sendNote(classroom, a, other);
    expect(await getTotals(classroom.students)).toEqual([10, 1, 1, 1, 1, 1, 1]);
  });

  test('counts unpaid notes', async () => {
    const classroom = await createClassroom(server, { students: 3 });
    const [a, b, c] = classroom.students;
    for (const recipient of [b, b, b, b, b, c]) await sendNote(classroom, a, recipient);
    expect(await getTotals([a, b, c])).toEqual([2, 1, 1]);
  });

  test('counts notes in every class', async () => {
    const maths = await createClassroom(server, { students: 7 });
    const english = await addClass(maths.teacher, 'English', maths.students);
    const [a, b, ...others] = maths.students;
    for (const other of others) await sendNote(maths, a, other);
    expect((await sendNote(english, a, b)).earnedKudos).toBe(0);
  });

  test('holds for 20 concurrent notes', async () => {
    const classroom = await createClassroom(server, { students: 21 });
    const [a, ...others] = classroom.students;
    await Promise.all(others.map((other) => sendNote(classroom, a, other)));
    expect(await getTotals(classroom.students)).toEqual([10, ...Array(20).fill(1)]);
  });

  test("follows the school's calendar day, also a 25-hour one", async () => {
    server.clock.set('2026-11-01T07:10:00Z');
    const classroom = await createClassroom(server, {
      students: 8,
      timeZone: 'America/Los_Angeles',
    });
    const [a, b, c, ...others] = classroom.students;
    for (const other of others) await sendNote(classroom, a, other);

    server.clock.set('2026-11-02T07:30:00Z');
    expect((await sendNote(classroom, a, b)).earnedKudos).toBe(0);
    server.clock.set('2026-11-02T08:00:00Z');
    expect((await sendNote(classroom, a, c)).earnedKudos).toBe(2);
  });
});

describe('repeat', () => {
  test('pays nothing across midnight', async () => {
    const classroom = await createClassroom(server);
    server.clock.set('2027-01-07T23:50:00Z');
    await sendNote(classroom, ...classroom.students);
    server.clock.set('2027-01-08T00:10:00Z');
    await sendNote(classroom, ...classroom.students);
    expect(await getTotals(classroom.students)).toEqual([2, 1]);
  });

  test('ends after exactly 24 hours', async () => {
    const classroom = await createClassroom(server);
    await sendNote(classroom, ...classroom.students);
    server.clock.advanceHours(24);
    await sendNote(classroom, ...classroom.students);
    expect(await getTotals(classroom.students)).toEqual([4, 2]);
  });

  test('is measured from the last note, paid or not', async () => {
    const classroom = await createClassroom(server);
    for (const hours of [0, 20, 20]) {
      server.clock.advanceHours(hours);
      await sendNote(classroom, ...classroom.students);
    }
    expect(await getTotals(classroom.students)).toEqual([2, 1]);
  });

  test('applies across classes', async () => {
    const maths = await createClassroom(server);
    const english = await addClass(maths.teacher, 'English', maths.students);
    await sendNote(maths, ...maths.students);
    await sendNote(english, ...maths.students);
    expect(await getTotals(maths.students)).toEqual([2, 1]);
  });

  test('five concurrent notes each way pay 3 each, with no error', async () => {
    const classroom = await createClassroom(server);
    const [a, b] = classroom.students;
    await Promise.all(
      [1, 2, 3, 4, 5].flatMap(() => [sendNote(classroom, a, b), sendNote(classroom, b, a)]),
    );
    expect(await getTotals([a, b])).toEqual([3, 3]);
  });

  test('is announced by the preview', async () => {
    const classroom = await createClassroom(server);
    const [a, b] = classroom.students;
    await sendNote(classroom, a, b);
    expect(await a.call('GET /notes/preview', { query: { toId: b.id } })).toEqual({
      senderKudos: 0,
      isRepeat: true,
      paidNotesLeft: 4,
    });
  });
});

describe('limit', () => {
  test('the eleventh note to one person in a day gets 429', async () => {
    const classroom = await createClassroom(server);
    for (let index = 0; index < 10; index += 1) await sendNote(classroom, ...classroom.students);
    const response = await attemptNote(classroom, ...classroom.students);
    expect(response).toMatchObject({
      status: 429,
      body: { message: expect.stringContaining('10') },
    });
  });

  test('of 63 concurrent notes in a day, 60 are sent', async () => {
    const classroom = await createClassroom(server, { students: 8 });
    const [a, ...others] = classroom.students;
    const responses = await Promise.all(
      Array.from({ length: 63 }, (_, index) => attemptNote(classroom, a, others[index % 7])),
    );
    expect(listSortedStatuses(responses)).toEqual([...Array(60).fill(200), 429, 429, 429]);
  });
});
