import { describe, expect, test } from 'vitest';

import { buildSampleRequests } from '../../dev/routeSweep/sampleRequests';
import {
  buyItem,
  fileReport,
  grantKudos,
  publishPost,
  resolveCase,
  sendNote,
} from '../support/actions';
import { addClass, addStaff, createClassroom } from '../support/builders';
import { findTablesContaining } from '../support/queries';
import { createTestFixture } from '../support/routeFixture';
import { setUpServer } from '../support/setUpServer';
import { connectSocket } from '../support/sockets';

const LEAVER = {
  name: 'Leaver Markername',
  email: 'leaver-marker@school.example',
  claims: { sub: 'leaver-subject' },
};
const outgoing = [];

const server = setUpServer({
  parts: {
    mailer: { send: async (message) => void outgoing.push(message) },
    sheetSink: { appendRows: async (rows) => void outgoing.push(rows) },
    classroomSource: {
      listSubmissions: async () => [
        { assignmentId: 'cells', email: LEAVER.email, state: 'TURNED_IN' },
      ],
    },
  },
});

describe("a private note's text and id", () => {
  test("are in no third party's response, on any route", async () => {
    for (const role of ['student', 'teacher', 'admin', 'moderator']) {
      const fixture = await createTestFixture(server);
      const caller = fixture[role] ?? (await addStaff(server, fixture.admin, role));
      // Also aims every route that takes a note at the private one.
      const requests = buildSampleRequests({
        ...fixture,
        publicNoteId: fixture.privateNoteId,
        receivedNoteId: fixture.privateNoteId,
      });

      for (const [route, input] of Object.entries(requests)) {
        const { body } = await caller.send(route, input);
        const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
        expect(text, `${role}: ${route}`).not.toMatch(
          new RegExp(`${fixture.privateNoteBody}|${fixture.privateNoteId}`),
        );
      }
    }
  });

  test("are in no third party's socket frame", async () => {
    const classroom = await createClassroom(server, { students: 3 });
    const [a, b, c] = classroom.students;
    const clients = await Promise.all(
      [c, classroom.teacher, classroom.admin].map((user) => connectSocket(user)),
    );
    const note = await sendNote(classroom, a, b, { visibility: 'private', body: 'Socket marker' });

    for (const client of clients) {
      await expect.poll(client.getLastLeaderboard).toBeDefined();
      expect(JSON.stringify(client.events)).not.toMatch(new RegExp(`Socket marker|${note.id}`));
    }
  });
});

test("a reported private note's text is in no notification, push, mail or log", async () => {
  const classroom = await createClassroom(server);
  const note = await sendNote(classroom, ...classroom.students, {
    visibility: 'private',
    body: 'Channel marker',
  });
  const report = await fileReport(classroom, classroom.students[1], 'note', note);
  await expect.poll(() => outgoing.some(({ to }) => to === classroom.admin.email)).toBe(true);
  await resolveCase(classroom, report, 'hide');

  expect(JSON.stringify([outgoing, server.pushes, server.logLines])).not.toContain(
    'Channel marker',
  );
  expect(await findTablesContaining(server, 'Channel marker')).toEqual(['notes', 'reports']);
});

test('the log holds no token, class code or address', async () => {
  const { student, code, idToken } = await createTestFixture(server);
  await server.anonymous.send('POST /auth/google', { body: { idToken } });
  await server.anonymous.send('GET /auth/google/callback', {
    query: { state: 'web.state', code: 'authorization-code' },
  });

  const log = server.logLines.join('');
  for (const secret of [student.token, student.email, idToken, code, 'authorization-code'])
    expect(log).not.toContain(secret);
});

test("after a deletion, the user's name, address and texts are in no table but a report's copy", async () => {
  const classroom = await createClassroom(server, { students: [LEAVER, {}] });
  const { admin, teacher, classId } = classroom;
  const [leaver, classmate] = classroom.students;

  await sendNote(classroom, leaver, classmate, { body: 'Leaver text in a public note' });
  await sendNote(classroom, classmate, leaver, {
    body: 'Leaver text received',
    visibility: 'private',
  });
  await publishPost(classroom, leaver, { title: 'Leaver text in a title' });
  await leaver.call('PATCH /me/profile', {
    body: { goals: 'Leaver text in a profile' },
    idempotencyKey: 'profile',
  });
  await fileReport(classroom, leaver, 'profile', classmate, { text: 'Leaver text in a report' });
  await fileReport(
    classroom,
    classmate,
    'note',
    await sendNote(classroom, leaver, classmate, { body: 'Reported words' }),
  );
  await grantKudos(classroom, leaver, 10);
  await buyItem(leaver, 'frame', 5);
  const termId = (await admin.call('GET /me')).term.id;
  await admin.call('POST /awards', {
    body: { classId, termId, userId: leaver.id, prize: 'Book' },
    idempotencyKey: 'award',
  });
  const params = { id: (await addClass(teacher, 'Class without the leaver')).classId };
  await teacher.call('PATCH /classes/:id', { params, body: { classroomCourseId: 'course' } });
  await teacher.call('POST /classes/:id/sync', { params });
  // A later sync would rightly list the address again, because the source still has it.
  await server.query('UPDATE classes SET classroom_course_id = NULL');

  await leaver.call('DELETE /me');

  for (const text of ['Leaver text', LEAVER.email, LEAVER.claims.sub])
    expect(await findTablesContaining(server, text), text).toEqual([]);
  for (const text of [LEAVER.name, 'Reported words'])
    expect(await findTablesContaining(server, text), text).toEqual(['reports']);
});
