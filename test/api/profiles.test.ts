import { describe, expect, test } from 'vitest';

import {
  buyItem,
  fileReport,
  findItem,
  grantKudos,
  publishPost,
  resolveCase,
  sendNote,
  suspendStudent,
} from '../support/actions';
import { addClass, createClassroom } from '../support/builders';
import { getLeaderboard, getProfile } from '../support/queries';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

describe('editing', () => {
  test('saves every field at its limit', async () => {
    const classroom = await createClassroom(server);
    const [owner, classmate] = classroom.students;
    const tags = Array.from({ length: 10 }, (_, index) => `${index}`.repeat(30));
    const body = {
      zodiac: 'libra',
      mbti: 'ENFP',
      interests: tags,
      activities: ['$1 {"a",b}'],
      music: 'm'.repeat(140),
      goals: 'g'.repeat(280),
    };
    await owner.call('PATCH /me/profile', { body });
    expect(await getProfile(classroom, classmate, owner)).toMatchObject(body);
  });

  test.each([
    ['zodiac', 'ophiuchus'],
    ['mbti', 'ABCD'],
    ['interests', Array(11).fill('tag')],
    ['activities', ['t'.repeat(31)]],
    ['activities', [' ']],
    ['music', 'm'.repeat(141)],
    ['goals', 'g'.repeat(281)],
  ])('rejects an invalid %s', async (field, value) => {
    const { students } = await createClassroom(server, { students: 1 });
    const response = await students[0].send('PATCH /me/profile', { body: { [field]: value } });
    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(field) },
    });
  });

  test('rejects a frame that is not owned', async () => {
    const [owner] = (await createClassroom(server, { students: 1 })).students;
    const frame = await findItem(owner, 'frame', 5);
    expect(
      (await owner.send('PATCH /me/profile', { body: { frameItemId: frame.id } })).status,
    ).toBe(403);
  });

  test('rejects an owned frame as the avatar', async () => {
    const classroom = await createClassroom(server, { students: 1 });
    const [owner] = classroom.students;
    await grantKudos(classroom, owner, 10);
    const frame = await buyItem(owner, 'frame', 5);
    expect(
      (await owner.send('PATCH /me/profile', { body: { avatarItemId: frame.id } })).status,
    ).toBe(403);
  });

  test('shows a new frame on a leaderboard that was already cached', async () => {
    const classroom = await createClassroom(server, { students: 1 });
    const [owner] = classroom.students;
    await grantKudos(classroom, owner, 10);
    const frame = await buyItem(owner, 'frame', 5);
    await getLeaderboard(classroom, owner);
    await owner.call('PATCH /me/profile', { body: { frameItemId: frame.id } });
    expect((await getLeaderboard(classroom, owner)).top[0].frameUrl).toBe(frame.imageUrl);
  });
});

describe('recent events', () => {
  async function createMixedHistory() {
    const classroom = await createClassroom(server, { students: 3 });
    const [owner, b, c] = classroom.students;
    await grantKudos(classroom, owner, 10);
    await sendNote(classroom, owner, b);
    await sendNote(classroom, c, owner, { visibility: 'private' });
    await publishPost(classroom, owner);
    await classroom.teacher.call('POST /posts/:id/undo-approval', {
      params: await publishPost(classroom, owner),
    });
    await resolveCase(classroom, await fileReport(classroom, owner, 'profile', c), 'hide');
    return classroom;
  }

  const listAmounts = ({ events }) => events.map(({ amount }) => amount);

  test('are all shown to their owner, newest first', async () => {
    const classroom = await createMixedHistory();
    const [owner] = classroom.students;
    expect(listAmounts(await getProfile(classroom, owner, owner))).toEqual([5, -5, 5, 5, 1, 2, 10]);
  });

  test('are shown to others only if they are public and standing', async () => {
    const classroom = await createMixedHistory();
    const [owner, classmate] = classroom.students;
    for (const viewer of [classmate, classroom.teacher])
      expect(listAmounts(await getProfile(classroom, viewer, owner))).toEqual([5, 2, 10]);
  });

  test("leave out classes that are not the viewer's", async () => {
    const classroom = await createClassroom(server);
    const [owner, classmate] = classroom.students;
    await grantKudos(await addClass(classroom.teacher, 'Art', [owner]), owner, 10);
    expect((await getProfile(classroom, classmate, owner)).events).toEqual([]);
  });

  test('are limited to ten', async () => {
    const classroom = await createClassroom(server);
    const [owner] = classroom.students;
    await grantKudos(classroom, owner, 120);
    expect((await getProfile(classroom, owner, owner)).events).toHaveLength(10);
  });
});

test('a classmate gets no e-mail address, birth year or suspension', async () => {
  const classroom = await createClassroom(server);
  const [owner, classmate] = classroom.students;
  await suspendStudent(classroom, owner);
  expect(JSON.stringify(await getProfile(classroom, classmate, owner))).not.toMatch(
    /@|birth|suspen/i,
  );
});
