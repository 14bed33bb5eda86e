import { grantKudos, sendNote } from '../support/actions';
import { createClassroom, signIn } from '../support/builders';
import { expect, test } from './fixtures';
import { chooseOption, clickButton, fillField, getButton, getText } from './steps';

/** Eight days in, everyone has had a public note but the last student. */
async function createClassWithOverlooked(server) {
  const classroom = await createClassroom(server, { students: 8 });
  const overlooked = classroom.students.at(-1);
  server.clock.advanceHours(8 * 24);
  for (const student of classroom.students.slice(0, -1))
    await sendNote(classroom, overlooked, student);
  return { ...classroom, overlooked };
}

test('Insights shows the share recognised and the weekly chart, with text equivalents', async ({
  server,
  openApp,
}) => {
  const page = await openApp((await createClassWithOverlooked(server)).teacher, '/insights');
  await expect(getText(page, '88%')).toBeVisible();
  await expect(getText(page, '1 student overlooked')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Week of 11 Jan: 7 notes.' })).toBeVisible();
});

test('the recipient picker leads with three suggestions that include the overlooked', async ({
  server,
  openApp,
}) => {
  const { students, overlooked } = await createClassWithOverlooked(server);
  const page = await openApp(students[0], '/compose');
  await clickButton(page, /^To:/);
  await expect(page.getByRole('dialog').getByRole('radio').nth(2)).toContainText(overlooked.name);
});

test("a strength starts the sentence, and adds up on the recipient's profile", async ({
  server,
  openApp,
}) => {
  const [a, b] = (await createClassroom(server)).students;
  const page = await openApp(a, '/compose');
  await chooseOption(page, 'To', b.name);
  await page.getByRole('radio', { name: 'Brave' }).click();
  await expect(page.getByRole('textbox')).toHaveValue('It took courage to ');
  await clickButton(page, 'Send');

  await expect(getText(await openApp(b, '/profile'), 'Brave × 1')).toBeVisible();
});

test('a class goal moves live on Home, and is celebrated when reached', async ({
  server,
  openApp,
}) => {
  const classroom = await createClassroom(server);
  const [teacherPage, studentPage] = [
    await openApp(classroom.teacher, '/leaderboard'),
    await openApp(classroom.students[0]),
  ];
  await clickButton(teacherPage, 'Set a class goal');
  await fillField(teacherPage, 'Points target', '10');
  await fillField(teacherPage, 'Reward', 'Film afternoon');
  await clickButton(teacherPage, 'Save goal');
  await expect(getText(studentPage, 'Class goal · 0 of 10 pts')).toBeVisible();

  await grantKudos(classroom, classroom.students[1], 10);
  await expect(getText(studentPage, 'Class goal reached! 10 of 10 pts')).toBeVisible();
});

test('the class display shows the code and picked notes, and nothing that is for staff', async ({
  server,
  openApp,
}) => {
  const classroom = await createClassroom(server);
  await (
    await signIn(server, { name: 'Waiting Applicant' })
  ).call('POST /classes/join', { body: { code: classroom.code } });
  await sendNote(classroom, ...classroom.students, { body: 'Not picked' });
  await sendNote(classroom, ...classroom.students, { body: 'Picked note' });
  const page = await openApp(classroom.teacher, '/feed', {
    viewport: { width: 1366, height: 768 },
  });
  await getButton(page, 'Put on display').first().click();
  await clickButton(page, 'Class display');

  await expect(page.getByRole('img', { name: 'QR code of the class link' })).toBeVisible();
  await expect(getText(page, 'Picked note')).toBeVisible();
  await expect(getText(page, classroom.code)).toBeVisible();
  expect(await page.locator('body').innerText()).not.toMatch(
    /Not picked|Waiting Applicant|Roster|@/,
  );
});
