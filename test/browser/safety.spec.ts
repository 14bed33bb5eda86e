import { readFile } from 'node:fs/promises';

import { attemptNote, fileReport, sendNote } from '../support/actions';
import { createClassroom } from '../support/builders';
import { expect, test } from './fixtures';
import { clickButton, clickTab, getText } from './steps';

async function openReceivedNote(server, openApp, visibility) {
  const classroom = await createClassroom(server);
  await classroom.admin.call('PATCH /school', {
    body: { safeguardingContact: 'Ms Clarke, room 12' },
  });
  const note = await sendNote(classroom, ...classroom.students, { visibility });
  const page = await openApp(classroom.students[1], `/note/${note.id}`);
  await clickButton(page, /^Options for/);
  return { classroom, page };
}

test('the report form for a private note says who will see it, and who to talk to', async ({
  server,
  openApp,
}) => {
  const { page } = await openReceivedNote(server, openApp, 'private');
  await clickButton(page, 'Report');
  await expect(getText(page, 'Moderators will see this one private note')).toBeVisible();
  await expect(getText(page, 'Ms Clarke, room 12')).toBeVisible();
});

test('a recipient takes a note off the feed', async ({ server, openApp }) => {
  const { page } = await openReceivedNote(server, openApp, 'public');
  await clickButton(page, 'Remove from feed');
  await clickButton(page, 'Make it private');
  await expect(getText(page, 'Only the two of you can read it.')).toBeVisible();
});

test('a student blocks a classmate, and unblocks them in Settings', async ({ server, openApp }) => {
  const { classroom, page } = await openReceivedNote(server, openApp, 'private');
  await clickButton(page, 'Block Student1');
  await clickButton(page, 'Block');
  await expect(getText(page, 'Blocked')).toBeVisible();
  expect((await attemptNote(classroom, ...classroom.students)).status).toBe(403);

  await page.goto('/settings');
  await clickButton(page, 'Blocked classmates');
  await clickButton(page, 'Unblock Student1 Test');
  await clickButton(page, 'Unblock');
  await expect(getText(page, "You haven't blocked anyone")).toBeVisible();
});

test('three reports take a note off an open feed', async ({ server, openApp }) => {
  const classroom = await createClassroom(server, { students: 4 });
  const [author, ...reporters] = classroom.students;
  const note = await sendNote(classroom, author, reporters[0], { body: 'Unkind words' });
  const page = await openApp(reporters[0]);
  await expect(getText(page, 'Unkind words')).toBeVisible();

  for (const reporter of reporters) await fileReport(classroom, reporter, 'note', note);
  await expect(getText(page, 'Unkind words')).toBeHidden();
});

test('a moderator suspends a student from the live queue, and lifts it', async ({
  server,
  openApp,
}) => {
  const classroom = await createClassroom(server);
  const [author, reporter] = classroom.students;
  const [queuePage, authorPage] = [
    await openApp(classroom.admin, '/reports'),
    await openApp(author, '/', { timezoneId: 'UTC' }),
  ];
  await expect(getText(queuePage, 'No open reports')).toBeVisible();
  await fileReport(classroom, reporter, 'profile', author);

  await clickButton(queuePage, 'Suspend user');
  await clickButton(queuePage, 'One day more');
  await clickButton(queuePage, 'Hide and suspend');
  await expect(getText(authorPage, 'Suspended until Mon 11 Jan at 12:00')).toBeVisible();

  await clickTab(queuePage, 'Suspensions');
  await clickButton(queuePage, `Lift suspension of ${author.name}`);
  await clickButton(queuePage, 'Lift suspension');
  await expect(getText(authorPage, /Suspended until/)).toBeHidden();
});

test('a student downloads their data', async ({ server, openApp }) => {
  const [student] = (await createClassroom(server, { students: 1 })).students;
  const page = await openApp(student, '/settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Download my data'),
  ]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).account).toMatchObject([
    { email: student.email },
  ]);
});

test('a student deletes their account', async ({ server, openApp }) => {
  const [student] = (await createClassroom(server, { students: 1 })).students;
  const page = await openApp(student, '/settings');
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete for good');

  await expect(page).toHaveURL('/sign-in');
  expect(await server.query('SELECT FROM users WHERE id = $1', [student.id])).toEqual([]);
});
