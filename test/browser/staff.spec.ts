import { payHomework, publishPost } from '../support/actions';
import { createClassroom, createSchool, signIn } from '../support/builders';
import { getTotals } from '../support/queries';
import { expect, test } from './fixtures';
import { clickButton, clickTab, fillField, getButton, getText, uploadFile } from './steps';

test('a teacher removes and restores a student', async ({ server, openApp }) => {
  const { teacher, students } = await createClassroom(server, { students: 1 });
  const page = await openApp(teacher);
  await clickButton(page, `Remove ${students[0].name}`);
  await clickButton(page, 'Remove from class');
  await clickButton(page, `Restore ${students[0].name}`);
  await expect(getText(page, 'Spring term · 1 student')).toBeVisible();
});

test('a teacher changes the class code', async ({ server, openApp }) => {
  const { teacher, code } = await createClassroom(server, { students: 0 });
  const page = await openApp(teacher);
  await expect(page.getByTestId('class-code')).toHaveText(code);
  await clickButton(page, 'Change the class code');
  await clickButton(page, 'Change code');
  await expect(page.getByTestId('class-code')).not.toHaveText(code);
});

test('a teacher undoes an approval from the Props list', async ({ server, openApp }) => {
  const classroom = await createClassroom(server, { students: 1 });
  await publishPost(classroom, classroom.students[0]);
  const page = await openApp(classroom.teacher, '/tips');
  await clickTab(page, 'Props awarded');
  await clickButton(page, 'Undo Use flashcards');
  await clickButton(page, 'Undo approval');
  await expect(getText(page, 'Taken back')).toBeVisible();
});

test('a teacher undoes a wrong tick', async ({ server, openApp }) => {
  const classroom = await createClassroom(server);
  await payHomework(classroom, classroom.students, 'Cells');
  const page = await openApp(classroom.teacher, '/homework');
  await clickButton(page, /^Cells/);
  await clickButton(page, 'Undo Student1 Test');
  await expect(page.getByRole('checkbox', { name: 'Student1 Test' })).not.toBeChecked();
  expect(await getTotals(classroom.students)).toEqual([0, 10]);
});

test('an unusable gradebook shows its cause', async ({ server, openApp }) => {
  const page = await openApp((await createClassroom(server)).teacher, '/tick-list');
  await uploadFile(page, 'Upload a gradebook file', {
    name: 'names.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Name,Status\nSam,Done'),
  });
  await expect(page.getByRole('alert')).toContainText('no column of e-mail addresses');
});

test('with no classroom service, the console says so in place of syncing', async ({
  server,
  openApp,
}) => {
  const page = await openApp((await createClassroom(server)).teacher, '/homework');
  await expect(getText(page, 'No classroom service is connected')).toBeVisible();
  await expect(getButton(page, /Sync homework now|Link course/)).toBeHidden();
});

test("a new admin's home has the checklist and warns about mail and the next term", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createSchool(server));
  for (const text of ['0 of 5 done', "E-mail isn't set up", 'There is no next term'])
    await expect(getText(page, text)).toBeVisible();
});

test('an admin adds an item with a picture, then retires it', async ({ server, openApp }) => {
  const page = await openApp(await createSchool(server), '/catalogue');
  await clickButton(page, 'Add an item');
  await uploadFile(page, 'Choose a picture', 'assets/logo.png');
  await expect(page.getByRole('dialog').locator('img')).toBeVisible();
  await fillField(page, 'Name', 'Mascot');
  await fillField(page, 'Price in coins', '7');
  await clickButton(page, 'Save item');
  await expect(getText(page, '7 coins')).toBeVisible();

  await clickButton(page, 'Edit Mascot');
  await page.getByRole('switch', { name: 'On sale' }).click();
  await clickButton(page, 'Save item');
  await expect(getText(page, 'Retired')).toBeVisible();
});

test('an admin renames and archives a class', async ({ server, openApp }) => {
  const page = await openApp((await createClassroom(server)).admin, '/classes');
  await clickButton(page, /^Biology 9B/);
  await fillField(page, 'Class name', 'Biology 2027');
  await page.getByRole('switch', { name: 'Archived' }).click();
  await clickButton(page, 'Save class');
  await expect(getButton(page, /^Biology 2027 Archived/)).toBeVisible();
});

test('an admin resets a mistyped birth year', async ({ server, openApp }) => {
  const blocked = await signIn(server, { birthYear: null });
  await blocked.send('POST /auth/birth-year', { body: { birthYear: 2021 } });
  const page = await openApp(await createSchool(server));
  await clickButton(page, 'Reset a birth year');
  await fillField(page, 'School e-mail address', blocked.email);
  await clickButton(page, 'Reset birth year');
  await expect(getText(page, 'They can enter their birth year again')).toBeVisible();
});
