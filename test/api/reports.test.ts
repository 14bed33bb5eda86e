import { describe, expect, test } from 'vitest';

import {
  buildReport,
  fileReport,
  publishPost,
  removeStudent,
  resolveCase,
  sendNote,
  suspendStudent,
} from '../support/actions';
import { createClassroom } from '../support/builders';
import { getProfile, listFeed, listIds } from '../support/queries';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

function attemptReport(classroom, reporter, targetType, target) {
  return reporter.send('POST /reports', { body: buildReport(classroom, targetType, target) });
}

async function listCases({ admin }) {
  return (await admin.call('GET /reports')).items;
}

test('nobody can report their own content', async () => {
  const classroom = await createClassroom(server);
  const note = await sendNote(classroom, ...classroom.students);
  expect((await attemptReport(classroom, classroom.students[0], 'note', note)).body.code).toBe(
    'own_content',
  );
});

test('a second report of one target gets 409, also after a decision', async () => {
  const classroom = await createClassroom(server);
  const note = await sendNote(classroom, ...classroom.students);
  await resolveCase(
    classroom,
    await fileReport(classroom, classroom.students[1], 'note', note),
    'dismiss',
  );
  expect((await attemptReport(classroom, classroom.students[1], 'note', note)).status).toBe(409);
});

test('a third person cannot report a private note', async () => {
  const classroom = await createClassroom(server);
  const note = await sendNote(classroom, ...classroom.students, { visibility: 'private' });
  expect((await attemptReport(classroom, classroom.teacher, 'note', note)).status).toBe(404);
});

test('reporting a private note shows moderators that one note', async () => {
  const classroom = await createClassroom(server);
  await sendNote(classroom, ...classroom.students, { visibility: 'private', body: 'Not reported' });
  const note = await sendNote(classroom, ...classroom.students, {
    visibility: 'private',
    body: 'Reported',
  });
  await fileReport(classroom, classroom.students[1], 'note', note);
  expect(await listCases(classroom)).toMatchObject([
    { copies: [{ kind: 'private_note', body: 'Reported' }] },
  ]);
});

describe('queue', () => {
  test('has one case per target, oldest first', async () => {
    const classroom = await createClassroom(server, { students: 3 });
    const [a, b, c] = classroom.students;
    await fileReport(classroom, a, 'profile', c);
    await fileReport(classroom, a, 'profile', b);
    await fileReport(classroom, b, 'profile', c);
    expect(await listCases(classroom)).toMatchObject([
      { targetId: c.id, reporterCount: 2 },
      { targetId: b.id, reporterCount: 1 },
    ]);
  });

  test("shows the author's upheld cases and the reporter's dismissed ones", async () => {
    const classroom = await createClassroom(server);
    const reportNewNote = async () =>
      fileReport(
        classroom,
        classroom.students[1],
        'note',
        await sendNote(classroom, ...classroom.students),
      );
    for (const action of ['hide', 'dismiss', 'dismiss'])
      await resolveCase(classroom, await reportNewNote(), action);
    await reportNewNote();
    expect(await listCases(classroom)).toMatchObject([
      { authorUpheldCount: 1, reports: [{ reporterDismissedCount: 2 }] },
    ]);
  });
});

describe('automatic hide', () => {
  test.each([
    [2, 1],
    [3, 0],
  ])('%i concurrent reports leave %i posts on the feed', async (reportCount, postCount) => {
    const classroom = await createClassroom(server, { students: reportCount + 1 });
    const [author, ...reporters] = classroom.students;
    const post = await publishPost(classroom, author);
    await Promise.all(reporters.map((reporter) => fileReport(classroom, reporter, 'post', post)));
    expect(await listFeed(classroom, classroom.teacher, 'posts')).toHaveLength(postCount);
  });

  test('of a note is lifted by Dismiss', async () => {
    const classroom = await createClassroom(server, { students: 4 });
    const [author, ...reporters] = classroom.students;
    const note = await sendNote(classroom, author, reporters[0]);
    await listFeed(classroom, author);
    const reports = await Promise.all(
      reporters.map((reporter) => fileReport(classroom, reporter, 'note', note)),
    );
    expect(await listFeed(classroom, author)).toEqual([]);

    await resolveCase(classroom, reports[2], 'dismiss');
    expect(listIds(await listFeed(classroom, author))).toEqual([note.id]);
  });
});

describe('a profile with three reports', () => {
  async function createHiddenProfile() {
    const classroom = await createClassroom(server, { students: 4 });
    const [owner, ...reporters] = classroom.students;
    await owner.call('PATCH /me/profile', {
      body: { goals: 'Rude goal', interests: ['Rude tag'], zodiac: 'leo' },
    });
    const [report] = await Promise.all(
      reporters.map((reporter) => fileReport(classroom, reporter, 'profile', owner)),
    );
    return {
      classroom,
      owner,
      reporter: reporters[0],
      report,
      viewProfile: () => getProfile(classroom, reporters[0], owner),
    };
  }

  test('loses only its free text', async () => {
    const { owner, viewProfile } = await createHiddenProfile();
    expect(await viewProfile()).toMatchObject({
      displayName: owner.name,
      zodiac: 'leo',
      goals: '',
      interests: [],
    });
  });

  test('stays hidden when it is edited', async () => {
    const { owner, viewProfile } = await createHiddenProfile();
    await owner.call('PATCH /me/profile', { body: { goals: 'Edited' } });
    expect((await viewProfile()).goals).toBe('');
  });

  test('keeps the reported text in its copy when it is edited', async () => {
    const { classroom, owner } = await createHiddenProfile();
    await owner.call('PATCH /me/profile', { body: { goals: 'Edited' } });
    expect((await listCases(classroom))[0].copies).toMatchObject([
      { body: expect.stringContaining('Rude goal') },
    ]);
  });

  test.each([
    ['dismiss', 'Rude goal'],
    ['hide', ''],
  ])('after %s has the goals %j', async (action, goals) => {
    const { classroom, owner, report, viewProfile } = await createHiddenProfile();
    await resolveCase(classroom, report, action);
    expect([
      (await viewProfile()).goals,
      (await getProfile(classroom, owner, owner)).goals,
    ]).toEqual([goals, goals]);
  });

  test.each([
    [{ goals: 'New text' }, 200],
    [{ zodiac: 'aries', goals: 'Rude goal' }, 409],
  ])('edited with %o after a decision gets %i when reported again', async (body, status) => {
    const { classroom, owner, reporter, report } = await createHiddenProfile();
    await resolveCase(classroom, report, 'dismiss');
    await owner.call('PATCH /me/profile', { body });
    expect((await attemptReport(classroom, reporter, 'profile', owner)).status).toBe(status);
  });
});

async function exhaustReportLimit(classroom, reporter) {
  const [a, , c] = classroom.students;
  for (let index = 0; index < 20; index += 1) {
    const note = await (index % 2 ? sendNote(classroom, a, c) : sendNote(classroom, c, a));
    await fileReport(classroom, reporter, 'note', note);
  }
}

test('the 21st report in a day gets 429', async () => {
  const classroom = await createClassroom(server, { students: 3 });
  const [a, b] = classroom.students;
  await exhaustReportLimit(classroom, b);
  expect(await attemptReport(classroom, b, 'profile', a)).toMatchObject({
    status: 429,
    body: { message: expect.stringContaining('20') },
  });
});

test.each([
  ['suspended', suspendStudent],
  ['removed from the class', removeStudent],
  ["past the day's limit", exhaustReportLimit],
])('a recipient who is %s can report a note sent to them', async (_, restrictStudent) => {
  const classroom = await createClassroom(server, { students: 3 });
  const [a, b] = classroom.students;
  const note = await sendNote(classroom, a, b);
  await restrictStudent(classroom, b);
  expect((await attemptReport(classroom, b, 'note', note)).status).toBe(200);
});
