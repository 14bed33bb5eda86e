import { describe, expect, onTestFinished, test } from 'vitest';

import { createApiClient } from '../../dev/apiClient';
import {
  attemptNote,
  fileReport,
  payHomework,
  publishPost,
  resolveCase,
  sendNote,
} from '../support/actions';
import { createClassroom } from '../support/builders';
import { listNotifications } from '../support/queries';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

const listPushes = (user) => server.pushes.filter(({ userId }) => userId === user.id);

describe.each([
  ['note_received', (classroom, user, other) => sendNote(classroom, other, user)],
  ['post_approved', (classroom, user) => publishPost(classroom, user)],
  ['homework_paid', (classroom, user) => payHomework(classroom, [user])],
  [
    'report_resolved',
    async (classroom, user, other) =>
      resolveCase(classroom, await fileReport(classroom, user, 'profile', other), 'dismiss'),
  ],
])('%s', (kind, triggerEvent) => {
  test('is stored and pushed once', async () => {
    const classroom = await createClassroom(server);
    await triggerEvent(classroom, ...classroom.students);
    expect(await listNotifications(classroom.students[0])).toMatchObject([{ kind, isRead: false }]);
    expect(listPushes(classroom.students[0])).toHaveLength(1);
  });

  test('is neither stored nor pushed when its toggle is off', async () => {
    const classroom = await createClassroom(server);
    const [user] = classroom.students;
    await user.call('PATCH /me/notifications', { body: { kind, isEnabled: false } });
    await triggerEvent(classroom, ...classroom.students);
    expect([...(await listNotifications(user)), ...listPushes(user)]).toEqual([]);
  });
});

test('marking notifications read clears the unread count', async () => {
  const classroom = await createClassroom(server);
  const [a, b] = classroom.students;
  await sendNote(classroom, a, b);
  expect((await b.call('GET /me')).counts.unreadNotifications).toBe(1);
  await b.call('POST /notifications/read');
  expect((await b.call('GET /me')).counts.unreadNotifications).toBe(0);
});

test('a failing push gateway does not fail the note', async () => {
  const instance = await server.startInstance({
    pushGateway: { send: () => Promise.reject(new Error('Gateway is down')) },
  });
  onTestFinished(instance.close);
  const classroom = await createClassroom(server);
  const [a, b] = classroom.students;
  expect((await attemptNote(classroom, createApiClient(instance.url, a.token), b)).status).toBe(
    200,
  );
});
