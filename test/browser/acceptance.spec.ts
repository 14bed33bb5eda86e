import { fileReport, grantKudos, publishPost, sendNote } from '../support/actions';
import { addStaff, createClassroom } from '../support/builders';
import { getBalance } from '../support/queries';
import { expect, test } from './fixtures';
import {
  buyAndWearFrame,
  clickButton,
  clickTab,
  composeNote,
  createVisitor,
  enterBirthYear,
  fillField,
  getButton,
  getText,
  signInWithGoogle,
} from './steps';

test('check 1: under-age sign-in', async ({ server, openApp }) => {
  const page = await openApp(createVisitor(server));
  await signInWithGoogle(page);
  await enterBirthYear(page, 2015);

  await expect(getText(page, 'You must be 13 or older.')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
});

test('check 2: class code approval', async ({ server, openApp }) => {
  const { teacher, code } = await createClassroom(server, { students: 0 });
  const studentPage = await openApp(createVisitor(server));
  await signInWithGoogle(studentPage, { name: 'Sam Reyes' });
  await enterBirthYear(studentPage, 2011);
  await fillField(studentPage, 'Class code', code);
  await clickButton(studentPage, 'Ask to join');
  await expect(getText(studentPage, 'Waiting for your teacher')).toBeVisible();

  await clickButton(await openApp(teacher), 'Approve Sam Reyes');

  await expect(
    getText(studentPage, 'No posts yet — be the first to recognise a classmate.'),
  ).toBeVisible();
  await clickTab(studentPage, 'Leaderboard');
  await expect(getButton(studentPage, 'Not ranked yet, Sam Reyes, 0 pts')).toBeVisible();
  await expect(studentPage.getByTestId('own-standing')).toHaveText('Not ranked yet');
});

test('check 3: public note points', async ({ server, openApp }) => {
  const [a, b] = (await createClassroom(server)).students;
  const [senderPage, recipientPage] = [await openApp(a), await openApp(b)];
  await composeNote(senderPage, b, 'Your diagram was the clearest.', 'public');

  await expect(getText(senderPage, '2 pts')).toBeVisible();
  await expect(getText(recipientPage, '1 pts')).toBeVisible();
  await expect(getText(recipientPage, 'Your diagram was the clearest.')).toBeVisible();
  expect([(await getBalance(a)).kudos, (await getBalance(b)).kudos]).toEqual([2, 1]);
});

test('check 4: daily note limit', async ({ server, openApp }) => {
  const classroom = await createClassroom(server, { students: 7 });
  const [a, b, ...others] = classroom.students;
  for (const other of others) await sendNote(classroom, a, other);

  await composeNote(await openApp(a), b, 'The sixth note.', 'private');

  await expect(getText(await openApp(b, '/inbox'), 'The sixth note.')).toBeVisible();
  expect((await getBalance(a)).kudos).toBe(10);
});

test('check 5: private note visibility', async ({ server, openApp }) => {
  const [a, b, c] = (await createClassroom(server, { students: 3 })).students;
  await composeNote(await openApp(a), b, 'Only for you.', 'private');

  const page = await openApp(c);
  await expect(
    getText(page, 'No posts yet — be the first to recognise a classmate.'),
  ).toBeVisible();
  await clickTab(page, 'Inbox');
  await expect(getText(page, 'No notes yet')).toBeVisible();
  expect(await page.content()).not.toContain('Only for you.');
});

test('check 6: tip approval', async ({ server, openApp }) => {
  const { teacher, students } = await createClassroom(server);
  const [authorPage, readerPage] = [
    await openApp(students[0]),
    await openApp(students[1], '/home?tab=posts'),
  ];
  await clickButton(authorPage, 'Compose');
  await clickTab(authorPage, 'Tip or question');
  await fillField(authorPage, 'Title', 'Use flashcards');
  await fillField(authorPage, 'Your tip', 'Ten minutes a day beats one long night.');
  await clickButton(authorPage, 'Send');
  await expect(getText(authorPage, 'Waiting for your teacher')).toBeVisible();

  await clickButton(await openApp(teacher, '/tips'), 'Approve Use flashcards');

  await expect(getText(readerPage, 'Use flashcards')).toBeVisible();
  expect((await getBalance(students[0])).props).toBe(5);
});

test('check 7: homework sync', async ({ startOwnServer, openApp }) => {
  const email = 'sam@school.example';
  const listSubmissions = async () => [
    { assignmentId: 'cells', email, state: 'TURNED_IN' },
    { assignmentId: 'osmosis', email, state: 'TURNED_IN', late: true },
  ];
  const server = await startOwnServer({ classroomSource: { listSubmissions } });
  const { teacher, students } = await createClassroom(server, { students: [{ email }] });
  const page = await openApp(teacher, '/homework');
  await fillField(page, 'Course ID', 'biology');
  await clickButton(page, 'Link course');

  for (const index of [0, 1]) {
    await clickButton(page, 'Sync homework now');
    await expect(getText(page, /^OK · /).nth(index)).toBeVisible();
  }

  expect((await getBalance(students[0])).kudos).toBe(10);
});

test('check 8: purchase', async ({ server, openApp }) => {
  const classroom = await createClassroom(server);
  await grantKudos(classroom, classroom.students[0], 30);
  await grantKudos(classroom, classroom.students[1], 20);
  const page = await openApp(classroom.students[0]);

  await buyAndWearFrame(page);

  await clickTab(page, 'Profile');
  await expect(page.getByTestId('balance-coins')).toHaveText('10Coins');
  await expect(page.getByTestId('balance-total')).toHaveText('30Total');
  await expect(page.getByRole('main').locator('img[src$="frame/sunrise.webp"]')).toBeVisible();
  await expect(getText(page, '#1 in Biology 9B')).toBeVisible();
});

test('check 9: insufficient coins', async ({ server, openApp }) => {
  const classroom = await createClassroom(server, { students: 1 });
  await grantKudos(classroom, classroom.students[0], 10);
  const page = await openApp(classroom.students[0], '/shop');

  await clickTab(page, 'Frames');

  await expect(getButton(page, 'Buy · 20 coins, Sunrise')).toBeDisabled();
  await expect(getButton(page, 'Buy · 10 coins, Bubblegum')).toBeEnabled();
});

test('check 10: upheld report', async ({ server, openApp }) => {
  const classroom = await createClassroom(server, { students: 3 });
  const [author, first, second] = classroom.students;
  const post = await publishPost(classroom, author);
  const reporterPage = await openApp(first, '/home?tab=posts');
  await clickButton(reporterPage, /^Options for/);
  await clickButton(reporterPage, 'Report');
  await reporterPage.getByRole('radio', { name: 'Spam' }).click();
  await clickButton(reporterPage, 'Send report');
  await expect(reporterPage.getByRole('dialog')).toBeHidden();
  await fileReport(classroom, second, 'post', post);

  const moderatorPage = await openApp(await addStaff(server, classroom.admin, 'moderator'));
  await expect(getText(moderatorPage, '2 reporters')).toBeVisible();
  await clickButton(moderatorPage, 'Hide');
  await clickButton(moderatorPage, 'Hide it');

  await expect(getText(reporterPage, 'Use flashcards')).toBeHidden();
  expect(await Promise.all(classroom.students.map(getBalance))).toMatchObject([
    { props: 0 },
    { props: 5 },
    { props: 0 },
  ]);
});

test('check 11: live leaderboard', async ({ server, openApp }) => {
  const classroom = await createClassroom(server, { students: 6 });
  const [a, b, c, d, fifth, sixth] = classroom.students;
  for (const recipient of [b, c, d, fifth, sixth]) await sendNote(classroom, a, recipient);
  const pages = [await openApp(a, '/leaderboard'), await openApp(sixth, '/leaderboard')];
  await expect(getText(pages[1], 'You: #6, 1 pts')).toBeVisible();
  for (const page of pages) await expect(getText(page, 'Live')).toBeVisible();

  await sendNote(classroom, sixth, a);

  for (const page of pages) {
    await expect(getButton(page, `#2, ${sixth.name}, 3 pts`)).toBeVisible({ timeout: 5000 });
    await expect(getButton(page, new RegExp(fifth.name))).toBeHidden();
  }
});

test('check 12: offline writes', async ({ server, openApp }) => {
  const page = await openApp((await createClassroom(server)).students[0]);
  await expect(getText(page, '0 pts')).toBeVisible();
  await page.context().setOffline(true);

  await clickButton(page, 'Compose');

  await expect(getButton(page, "Send: You're offline")).toBeDisabled();
  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(getText(page, 'Offline')).toBeVisible();
});
