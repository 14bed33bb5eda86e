import { describe, expect, test } from 'vitest';

import { fileReport, grantKudos, removeStudent, resolveCase, sendNote } from '../support/actions';
import { createClassroom } from '../support/builders';
import { getLeaderboard, getProfile } from '../support/queries';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

function getInsights({ teacher, classId }) {
  return teacher.call('GET /classes/:id/insights', { params: { id: classId } });
}

async function isOverlooked(classroom, student) {
  return (await getInsights(classroom)).overlooked.some(({ userId }) => userId === student.id);
}

describe('overlooked', () => {
  test.each([
    [7 * 24 - 1, false],
    [7 * 24, true],
  ])('%i hours after joining, with no note: %s', async (hours, expected) => {
    const classroom = await createClassroom(server, { students: 1 });
    server.clock.advanceHours(hours);
    expect(await isOverlooked(classroom, classroom.students[0])).toBe(expected);
  });

  test.each([
    ['public', 13, false],
    ['public', 15, true],
    ['private', 8, true],
  ])('with a %s note %i days ago: %s', async (visibility, days, expected) => {
    const classroom = await createClassroom(server);
    await sendNote(classroom, ...classroom.students, { visibility });
    server.clock.advanceHours(days * 24);
    expect(await isOverlooked(classroom, classroom.students[1])).toBe(expected);
  });

  test('with only a hidden note: true', async () => {
    const classroom = await createClassroom(server);
    const note = await sendNote(classroom, ...classroom.students);
    await resolveCase(
      classroom,
      await fileReport(classroom, classroom.teacher, 'note', note),
      'hide',
    );
    server.clock.advanceHours(8 * 24);
    expect(await isOverlooked(classroom, classroom.students[1])).toBe(true);
  });
});

test("notes are counted by the school's calendar week", async () => {
  const classroom = await createClassroom(server, { timeZone: 'America/Los_Angeles' });
  for (const time of ['2027-01-11T07:59:00Z', '2027-01-11T08:00:00Z', '2027-01-12T08:00:00Z']) {
    server.clock.set(time);
    await sendNote(classroom, ...classroom.students);
  }
  expect((await getInsights(classroom)).weeks.slice(-2)).toEqual([
    { startDate: '2027-01-04', noteCount: 1 },
    { startDate: '2027-01-11', noteCount: 2 },
  ]);
});

describe('suggestions', () => {
  async function listSuggestedIds({ classId }, sender) {
    const { items } = await sender.call('GET /classes/:id/suggestions', {
      params: { id: classId },
    });
    return items.map(({ userId }) => userId);
  }

  test('are three classmates, the overlooked among them', async () => {
    const classroom = await createClassroom(server, { students: 10 });
    const [sender, overlooked, ...others] = classroom.students;
    server.clock.advanceHours(8 * 24);
    for (const other of others) await sendNote(classroom, overlooked, other);

    const suggestedIds = await listSuggestedIds(classroom, sender);
    expect(suggestedIds).toHaveLength(3);
    expect(suggestedIds).toContain(overlooked.id);
  });

  test('leave out recent recipients and anyone in a block with the sender', async () => {
    const classroom = await createClassroom(server, { students: 5 });
    const [sender, recent, blocked, blocker, other] = classroom.students;
    await sendNote(classroom, sender, recent, { visibility: 'private' });
    await sender.call('POST /blocks', { body: { userId: blocked.id } });
    await blocker.call('POST /blocks', { body: { userId: sender.id } });
    expect(await listSuggestedIds(classroom, sender)).toEqual([other.id]);
  });
});

test('strengths add up for their owner only', async () => {
  const classroom = await createClassroom(server);
  const [sender, owner] = classroom.students;
  for (const strength of ['kind', 'brave', 'kind'])
    await sendNote(classroom, sender, owner, { strength });

  expect((await getProfile(classroom, owner, owner)).ownerDetails.strengths).toEqual([
    { strength: 'kind', count: 2 },
    { strength: 'brave', count: 1 },
  ]);
  expect((await getProfile(classroom, classroom.teacher, owner)).ownerDetails).toBeNull();
});

test("the goal counts the active students' points", async () => {
  const classroom = await createClassroom(server, { students: 3 });
  const body = { targetPoints: 50, reward: 'Film' };
  await classroom.teacher.call('PUT /classes/:id/goal', {
    params: { id: classroom.classId },
    body,
  });
  for (const student of classroom.students) await grantKudos(classroom, student, 10);
  await removeStudent(classroom, classroom.students[2]);
  expect((await getLeaderboard(classroom, classroom.students[0])).goal).toEqual({
    ...body,
    currentPoints: 20,
  });
});

describe('display', () => {
  const pickNote = ({ teacher }, params) =>
    teacher.send('PUT /notes/:id/display', { params, body: { isOnDisplay: true } });

  test('cannot hold a private note', async () => {
    const classroom = await createClassroom(server);
    const note = await sendNote(classroom, ...classroom.students, { visibility: 'private' });
    expect((await pickNote(classroom, note)).status).toBe(404);
  });

  test('loses a note that its recipient takes off the feed', async () => {
    const classroom = await createClassroom(server);
    const listDisplay = async () =>
      (
        await classroom.teacher.call('GET /classes/:id/display', {
          params: { id: classroom.classId },
        })
      ).items;
    const note = await sendNote(classroom, ...classroom.students);
    await pickNote(classroom, note);
    expect(await listDisplay()).toHaveLength(1);

    await classroom.students[1].call('POST /notes/:id/unpublish', { params: note });
    expect(await listDisplay()).toEqual([]);
  });
});
