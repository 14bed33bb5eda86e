import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { attemptNote, buildNote, removeStudent, sendNote } from '../support/actions';
import { createClassroom } from '../support/builders';
import { listFeed, listIds, listInbox } from '../support/queries';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

describe('body', () => {
  test.each([
    ['500 emoji', '👍'.repeat(500), 200],
    ['501 emoji', '👍'.repeat(501), 400],
    ['500 decomposed letters', 'e\u0301'.repeat(500), 200],
    ['500 letters between spaces', ` ${'a'.repeat(500)}\n`, 200],
    ['only spaces', '  \n ', 400],
    ['only invisible characters', '\u200B\u3164\u2800', 400],
    ['a NUL', 'a\0b', 400],
    ['half a surrogate pair', 'a\uD83D', 400],
    ['more than 100 kB', 'a'.repeat(110_000), 413],
  ])('of %s gets the right status', async (_, body, status) => {
    const classroom = await createClassroom(server);
    expect((await attemptNote(classroom, ...classroom.students, { body })).status).toBe(status);
  });

  test('is stored verbatim when it looks like markup or SQL', async () => {
    const classroom = await createClassroom(server);
    const body = `<b>$1 $now</b> '); -- \\u0000 "quoted" :name ?`;
    await sendNote(classroom, ...classroom.students, { body });
    expect(await listFeed(classroom, classroom.teacher)).toMatchObject([{ body }]);
  });
});

describe('recipient', () => {
  test('cannot be the sender, in any letter case', async () => {
    const classroom = await createClassroom(server);
    const [a] = classroom.students;
    expect((await attemptNote(classroom, a, { id: a.id.toUpperCase() })).status).toBe(400);
  });

  test('must be an active classmate', async () => {
    const classroom = await createClassroom(server);
    await removeStudent(classroom, classroom.students[1]);
    expect((await attemptNote(classroom, ...classroom.students)).status).toBe(404);
  });
});

describe('private note', () => {
  async function createPrivateNote() {
    const classroom = await createClassroom(server, { students: 3 });
    const [a, b, c] = classroom.students;
    return { classroom, a, b, c, note: await sendNote(classroom, a, b, { visibility: 'private' }) };
  }

  test('is in the inboxes of its sender and recipient', async () => {
    const { a, b, note } = await createPrivateNote();
    expect(listIds(await listInbox(a, 'sent'))).toEqual([note.id]);
    expect(listIds(await listInbox(b, 'received'))).toEqual([note.id]);
  });

  test('gives everyone else the response of an unknown id', async () => {
    const { classroom, c, note } = await createPrivateNote();
    for (const user of [c, classroom.teacher, classroom.admin]) {
      const unknown = await user.send('GET /notes/:id', { params: { id: randomUUID() } });
      expect(await user.send('GET /notes/:id', { params: note })).toMatchObject({
        status: 404,
        body: unknown.body,
      });
    }
  });

  test('is marked read by its recipient only', async () => {
    const { a, b, note } = await createPrivateNote();
    await a.call('POST /notes/:id/read', { params: note });
    expect((await b.call('GET /me')).counts.unreadNotes).toBe(1);
    await b.call('POST /notes/:id/read', { params: note });
    expect((await b.call('GET /me')).counts.unreadNotes).toBe(0);
  });
});

test('the feed pages newest first, with no gap or repeat, while the clock stands still', async () => {
  const classroom = await createClassroom(server, { students: 6 });
  const [a, ...others] = classroom.students;
  const sentIds = [];
  for (let index = 0; index < 40; index += 1)
    sentIds.unshift((await sendNote(classroom, a, others[index % 5])).id);

  const query = { classId: classroom.classId, tab: 'notes' };
  const first = await a.call('GET /feed', { query });
  await sendNote(classroom, others[0], a);
  const second = await a.call('GET /feed', { query: { ...query, cursor: first.nextCursor } });

  expect(listIds(first.items)).toEqual(sentIds.slice(0, 20));
  expect(listIds(second.items)).toEqual(sentIds.slice(20));
  expect(second.nextCursor).toBeNull();
});

describe('Idempotency-Key', () => {
  function sendWithKey(classroom, sender, recipient, fields = {}) {
    return sender.send('POST /notes', {
      body: buildNote(classroom, recipient, fields),
      idempotencyKey: 'draft-1',
    });
  }

  test('makes one note from concurrent retries', async () => {
    const classroom = await createClassroom(server);
    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => sendWithKey(classroom, ...classroom.students)),
    );
    const [note, ...duplicates] = await listFeed(classroom, classroom.teacher);
    expect(duplicates).toEqual([]);
    expect(responses.map((response) => response.body.id)).toEqual(Array(4).fill(note.id));
  });

  test('with changed content gets 409', async () => {
    const classroom = await createClassroom(server);
    await sendWithKey(classroom, ...classroom.students);
    const response = await sendWithKey(classroom, ...classroom.students, { body: 'Edited' });
    expect(response).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('earlier version') },
    });
  });

  test('is not used up by a rejection', async () => {
    const classroom = await createClassroom(server);
    const [a, b] = classroom.students;
    await sendWithKey(classroom, a, a);
    expect((await sendWithKey(classroom, a, b)).status).toBe(200);
  });

  test('belongs to one user', async () => {
    const classroom = await createClassroom(server);
    const [a, b] = classroom.students;
    await sendWithKey(classroom, a, b);
    await sendWithKey(classroom, b, a);
    expect(await listFeed(classroom, a)).toHaveLength(2);
  });

  test('applies to other forms too', async () => {
    const { teacher } = await createClassroom(server, { students: 0 });
    const input = { body: { name: 'Art' }, idempotencyKey: 'draft-1' };
    expect(await teacher.call('POST /classes', input)).toEqual(
      await teacher.call('POST /classes', input),
    );
  });
});
