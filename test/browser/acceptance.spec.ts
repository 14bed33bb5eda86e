import { sendNote } from '../support/actions';
import { createClassroom } from '../support/builders';
import { getBalance } from '../support/queries';
import { expect, test } from './fixtures';
import {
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
