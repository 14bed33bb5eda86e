import { describe, expect, test } from 'vitest';

import { attemptNote, fileReport, sendNote } from '../support/actions';
import { createClassroom } from '../support/builders';
import { getTotals, listFeed, listIds, listInbox } from '../support/queries';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

describe('block', () => {
  async function createBlock() {
    const classroom = await createClassroom(server, { students: 3 });
    await classroom.students[0].call('POST /blocks', {
      body: { userId: classroom.students[1].id },
    });
    return classroom;
  }

  test('rejects notes both ways, in the same neutral words', async () => {
    const classroom = await createBlock();
    const [a, b] = classroom.students;
    const expected = { status: 403, body: { message: "Notes can't be sent to this person." } };
    expect([await attemptNote(classroom, a, b), await attemptNote(classroom, b, a)]).toMatchObject([
      expected,
      expected,
    ]);
  });

  test('leaves notes to others alone', async () => {
    const classroom = await createBlock();
    const [, b, c] = classroom.students;
    expect((await attemptNote(classroom, b, c)).status).toBe(200);
  });

  test('can be deleted only by the blocker', async () => {
    const classroom = await createBlock();
    const [a, b] = classroom.students;
    const [{ id }] = (await a.call('GET /blocks')).items;
    expect((await b.send('DELETE /blocks/:id', { params: { id } })).status).toBe(404);
    await a.call('DELETE /blocks/:id', { params: { id } });
    expect((await attemptNote(classroom, b, a)).status).toBe(200);
  });
});

describe('taking a note off the feed', () => {
  test("moves it to the recipient's private inbox", async () => {
    const classroom = await createClassroom(server);
    const [a, b] = classroom.students;
    const note = await sendNote(classroom, a, b);
    await listFeed(classroom, a);
    await b.call('POST /notes/:id/unpublish', { params: note });
    expect(await listFeed(classroom, a)).toEqual([]);
    expect(listIds(await listInbox(b))).toEqual([note.id]);
  });

  test('keeps its points and its open report', async () => {
    const classroom = await createClassroom(server);
    const [a, b] = classroom.students;
    const note = await sendNote(classroom, a, b);
    await fileReport(classroom, b, 'note', note);
    await b.call('POST /notes/:id/unpublish', { params: note });
    expect(await getTotals([a, b])).toEqual([2, 1]);
    expect((await classroom.admin.call('GET /reports')).items).toHaveLength(1);
  });
});
