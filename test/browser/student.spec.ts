import { buyItem, grantKudos, publishPost, sendNote } from '../support/actions';
import { createClassroom } from '../support/builders';
import { getProfile } from '../support/queries';
import { expect, test } from './fixtures';
import {
  chooseOption,
  clickButton,
  clickTab,
  draftNote,
  fillField,
  getButton,
  getText,
} from './steps';

test('Compose starts on Private and says what the note will earn', async ({ server, openApp }) => {
  const page = await openApp((await createClassroom(server)).students[0], '/compose');
  await expect(page.getByRole('switch', { name: 'Public' })).not.toBeChecked();
  await expect(getText(page, 'Earns you +2 Kudos · 5 of 5 left today')).toBeVisible();
});

test('opening a note marks it read', async ({ server, openApp }) => {
  const classroom = await createClassroom(server);
  await sendNote(classroom, ...classroom.students, { visibility: 'private' });
  const page = await openApp(classroom.students[1], '/inbox');
  await getText(page, 'Unread').click();
  await expect(getText(page, 'Only the two of you can read it.')).toBeVisible();

  await clickButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
  await expect(getText(page, 'Unread')).toBeHidden();
});

test('the bell counts new notifications live, until they are opened', async ({
  server,
  openApp,
}) => {
  const classroom = await createClassroom(server);
  const page = await openApp(classroom.students[1]);
  await expect(getButton(page, 'Notifications')).toBeVisible();
  await sendNote(classroom, ...classroom.students);

  await clickButton(page, 'Notifications, 1 new');
  await expect(getText(page, 'New')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('a notification toggle is saved', async ({ server, openApp }) => {
  const [student] = (await createClassroom(server, { students: 1 })).students;
  const page = await openApp(student, '/settings');
  await page.getByRole('switch', { name: 'I get a note' }).click();
  await expect
    .poll(async () => (await student.call('GET /me')).user.mutedNotifications)
    .toEqual(['note_received']);
});

test('the chosen theme survives a reload', async ({ server, openApp }) => {
  const page = await openApp(
    (await createClassroom(server, { students: 1 })).students[0],
    '/settings',
  );
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('Edit profile saves every field, including a tag that was typed but not added', async ({
  server,
  openApp,
}) => {
  const classroom = await createClassroom(server, { students: 1 });
  const [student] = classroom.students;
  const page = await openApp(student, '/profile');
  await clickButton(page, 'Edit');
  await fillField(page, 'Interests', 'Space');
  await page.keyboard.press('Enter');
  await fillField(page, 'Interests', 'Chess');
  await chooseOption(page, 'Zodiac sign', 'Libra');
  await chooseOption(page, 'Personality type', 'ENFP');
  await fillField(page, 'Music', 'Lo-fi');
  await clickButton(page, 'Save');

  await expect(getText(page, 'Libra · ENFP · Not ranked yet')).toBeVisible();
  expect(await getProfile(classroom, student, student)).toMatchObject({
    interests: ['Space', 'Chess'],
    music: 'Lo-fi',
  });
});

test('a question offers a note to its author', async ({ server, openApp }) => {
  const classroom = await createClassroom(server);
  const [author, reader] = classroom.students;
  await publishPost(classroom, author, { kind: 'question' });
  const page = await openApp(reader);
  await clickTab(page, 'Tips & questions');
  await clickButton(page, 'Send note');
  await expect(getButton(page, `To: ${author.name}`)).toBeVisible();
});

test.describe('an owned GIF', () => {
  async function createGifOwner(server) {
    const classroom = await createClassroom(server);
    await grantKudos(classroom, classroom.students[0], 10);
    await buyItem(classroom.students[0], 'gif', 5);
    return classroom.students;
  }

  test('goes in a note, where it can be paused', async ({ server, openApp }) => {
    const [owner, classmate] = await createGifOwner(server);
    const page = await openApp(owner);
    await draftNote(page, classmate, 'With a GIF');
    await page.getByRole('switch', { name: 'Public' }).click();
    await clickButton(page, /Add a GIF/);
    await page.getByRole('radio', { name: 'Thank you' }).click();
    await clickButton(page, 'Send');

    await clickButton(page, 'Pause GIF: Thank you');
    await expect(getButton(page, 'Play GIF: Thank you').locator('img').last()).toHaveAttribute(
      'src',
      /\.webp$/,
    );
  });

  test('starts paused when motion is reduced', async ({ server, openApp }) => {
    const page = await openApp((await createGifOwner(server))[0], '/profile', {
      reducedMotion: 'reduce',
    });
    await expect(getButton(page, 'Play GIF: Thank you')).toBeVisible();
  });
});

test('a right-to-left name does not move the rank or the points', async ({ server, openApp }) => {
  const page = await openApp(
    (await createClassroom(server, { students: [{ name: 'ليلى حداد' }] })).students[0],
    '/leaderboard',
  );
  const row = getButton(page, /ليلى/);
  const [rank, name, points] = await Promise.all(
    ['–', 'ليلى حداد', '0 pts'].map((text) => row.getByText(text).boundingBox()),
  );
  expect(rank.x < name.x && name.x < points.x).toBe(true);
});
