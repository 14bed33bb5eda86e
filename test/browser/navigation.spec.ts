import { removeStudent, sendNote } from '../support/actions';
import { addClass, addStaff, createClassroom, signIn } from '../support/builders';
import { expect, test } from './fixtures';
import {
  chooseOption,
  clickButton,
  clickTab,
  createVisitor,
  draftNote,
  enterBirthYear,
  fillField,
  getButton,
  getText,
  pressBrowserBack,
  signInWithGoogle,
} from './steps';

for (const [role, forbiddenPaths, homePath] of [
  ['visitor', ['/home', '/settings'], '/sign-in'],
  ['student', ['/roster', '/terms', '/sign-in'], '/home'],
  ['teacher', ['/home', '/reports', '/compose'], '/roster'],
  ['moderator', ['/roster', '/staff'], '/reports'],
  ['admin', ['/shop', '/join'], '/school'],
]) {
  test(`a ${role} lands on ${homePath}, also from a route that is not theirs`, async ({
    server,
    openApp,
  }) => {
    const { admin, teacher, students } = await createClassroom(server, { students: 1 });
    const users = { visitor: createVisitor(server), student: students[0], teacher, admin };
    const page = await openApp(users[role] ?? (await addStaff(server, admin, role)));

    await expect(page).toHaveURL(homePath);
    for (const path of forbiddenPaths) {
      await page.goto(path);
      await expect(page).toHaveURL(homePath);
    }
  });
}

test('a class link fills in the code after sign-in', async ({ server, openApp }) => {
  const { code } = await createClassroom(server, { students: 0 });
  const page = await openApp(createVisitor(server), `/join?code=${code.toLowerCase()}`);
  await signInWithGoogle(page);
  await enterBirthYear(page, 2011);
  await expect(page.getByRole('textbox', { name: 'Class code' })).toHaveValue(code);
});

test('the boundary birth year asks for the month', async ({ server, openApp }) => {
  server.clock.set('2027-07-01T12:00:00Z');
  const page = await openApp(await signIn(server, { birthYear: null }));
  await enterBirthYear(page, 2014);
  await chooseOption(page, 'Birth month', 'June');
  await clickButton(page, 'Continue');
  await expect(page).toHaveURL('/join');
});

test('a wrong class code shows "Code not found"', async ({ server, openApp }) => {
  const page = await openApp(await signIn(server));
  await fillField(page, 'Class code', '000000');
  await clickButton(page, 'Ask to join');
  await expect(page.getByRole('alert')).toContainText('Code not found');
});

test('the class switcher changes the feed', async ({ server, openApp }) => {
  const { teacher, students } = await createClassroom(server);
  await sendNote(await addClass(teacher, 'English', students), ...students, {
    body: 'A note in English',
  });
  const page = await openApp(students[0]);
  await clickButton(page, 'Biology 9B, switch class');
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(getText(page, 'A note in English')).toBeVisible();
});

test('a student who joins a second class goes to it once approved', async ({ server, openApp }) => {
  const { teacher, students } = await createClassroom(server, { students: 1 });
  const { code, classId } = await addClass(teacher, 'English');
  const page = await openApp(students[0]);
  await clickButton(page, 'Biology 9B, switch class');
  await clickButton(page, 'Join another class');
  await fillField(page, 'Class code', code);
  await clickButton(page, 'Ask to join');
  await expect(getText(page, 'Waiting for your teacher')).toBeVisible();

  await teacher.call('POST /classes/:id/members/approve', {
    params: { id: classId },
    body: { userIds: [students[0].id] },
  });
  await expect(getButton(page, 'English, switch class')).toBeVisible();
});

test('a removed student leaves the class screens at once, and keeps their inbox', async ({
  server,
  openApp,
}) => {
  const classroom = await createClassroom(server);
  await sendNote(classroom, ...classroom.students, { visibility: 'private', body: 'Still here' });
  const page = await openApp(classroom.students[1], '/leaderboard');
  await expect(getText(page, 'Live')).toBeVisible();

  await removeStudent(classroom, classroom.students[1]);
  await expect(getText(page, 'Still here')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Leaderboard' })).toBeHidden();
});

test("the browser's Back retraces tabs and screens", async ({ server, openApp }) => {
  const page = await openApp((await createClassroom(server)).students[0]);
  await clickTab(page, 'Shop');
  await clickTab(page, 'Profile');
  await clickButton(page, 'Settings');
  await expect(page).toHaveTitle('Settings · Upnod');

  for (const title of ['Profile', 'Shop', 'Home']) {
    await page.goBack();
    await expect(page).toHaveTitle(`${title} · Upnod`);
  }
});

test('the side rail opens a tab from a screen above the tabs', async ({ server, openApp }) => {
  const { admin } = await createClassroom(server);
  const page = await openApp(admin, '/', { viewport: { width: 1366, height: 768 } });
  await clickButton(page, /^Terms/);
  await clickTab(page, 'Reports');
  await expect(page).toHaveTitle('Reports · Upnod');
  await clickTab(page, 'Roster');
  await expect(page).toHaveTitle('Roster · Upnod');
});

test('closing a draft asks first', async ({ server, openApp }) => {
  const [a, b] = (await createClassroom(server)).students;
  const page = await openApp(a);
  await draftNote(page, b, 'Half a thought');

  await clickButton(page, 'Close');
  await clickButton(page, 'Keep editing');
  await expect(page.getByRole('textbox')).toHaveValue('Half a thought');
  await clickButton(page, 'Close');
  await clickButton(page, 'Discard');
  await expect(page).toHaveTitle('Home · Upnod');
});

test("the browser's Back asks before it discards a draft", async ({ server, openApp }) => {
  const [a, b] = (await createClassroom(server)).students;
  const page = await openApp(a);
  await draftNote(page, b, 'Half a thought');

  await pressBrowserBack(page);
  await clickButton(page, 'Keep editing');
  await expect(page.getByRole('textbox')).toHaveValue('Half a thought');
  await pressBrowserBack(page);
  await clickButton(page, 'Discard');
  await expect(page).toHaveTitle('Home · Upnod');
});

test("the browser's Back asks before it discards a sheet's form", async ({ server, openApp }) => {
  const page = await openApp((await createClassroom(server)).admin);
  await clickButton(page, /^Terms/);
  await clickButton(page, 'Add a term');
  await page.getByRole('textbox').first().fill('Summer');

  await pressBrowserBack(page);
  await clickButton(page, 'Keep editing');
  await expect(page.getByRole('textbox').first()).toHaveValue('Summer');
});
