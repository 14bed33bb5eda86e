import { readFile } from 'node:fs/promises';

import { signIn } from '../support/builders';
import { expect, test } from './fixtures';
import {
  buyAndWearFrame,
  chooseOption,
  clickButton,
  clickTab,
  createVisitor,
  enterBirthYear,
  fillField,
  getText,
  signInWithGoogle,
  uploadFile,
} from './steps';

const LAPTOP = { viewport: { width: 1366, height: 768 } };
const TEACHER = { name: 'Tess Teacher', email: 'tess@school.example' };
const STUDENTS = [1, 2, 3, 4].map((number) => ({
  name: `Student ${number}`,
  email: `s${number}@school.example`,
}));

async function fillTerm(page, name, startDate, endDate) {
  await fillField(page, 'Term name', name);
  await page.getByLabel('Start date').fill(startDate);
  await page.getByLabel('End date').fill(endDate);
}

test('a school year, from an empty database with no classroom service', async ({
  startOwnServer,
  openApp,
}) => {
  const server = await startOwnServer();
  const admin = { name: 'Ada Admin', email: server.takeAdminEmail() };
  const openAs = async (login, path?) => openApp(await signIn(server, login), path, LAPTOP);

  await test.step('the admin creates the school, its next term and a teacher', async () => {
    const page = await openApp(createVisitor(server), '/', LAPTOP);
    await signInWithGoogle(page, admin);
    await enterBirthYear(page, 1980);
    await fillField(page, 'School name', 'Hillside School');
    await fillTerm(page, 'Spring', '2027-01-04', '2027-03-26');
    await clickButton(page, 'Create school');

    await clickButton(page, /There is no next term/);
    await clickButton(page, 'Add a term');
    await fillTerm(page, 'Summer', '2027-04-12', '2027-07-16');
    await clickButton(page, 'Save term');
    await clickButton(page, 'Back');

    await clickButton(page, 'Appoint a teacher');
    await clickButton(page, 'Appoint staff');
    await fillField(page, 'School e-mail address', TEACHER.email);
    await clickButton(page, 'Save role');
    await expect(getText(page, 'Teacher · Not signed in yet')).toBeVisible();
  });

  await test.step('the teacher fills a class and uploads homework', async () => {
    const page = await openAs(TEACHER);
    await fillField(page, 'Class name', 'Biology 9B');
    await clickButton(page, 'Create class');
    await expect(page.getByTestId('class-code')).toHaveText(/^\w{6}$/);
    const code = await page.getByTestId('class-code').innerText();
    for (const login of STUDENTS)
      await (await signIn(server, login)).call('POST /classes/join', { body: { code } });
    await expect(getText(page, 'Student 4')).toBeVisible();
    await clickButton(page, 'Approve all');
    await expect(getText(page, 'Spring · 4 students')).toBeVisible();

    await clickButton(page, 'Pay homework');
    await uploadFile(
      page,
      'Upload a gradebook file',
      'test/fixtures/gradebooks/classroom-all-grades.csv',
    );
    for (const assignment of ['Cells', 'Osmosis']) {
      await chooseOption(page, 'Assignment in the file', assignment);
      await clickButton(page, 'Pay 10 Kudos to 2 students');
      await expect(getText(page, 'Already paid')).toHaveCount(2);
    }
  });

  await test.step('a student buys a frame', async () => {
    await buyAndWearFrame(await openAs(STUDENTS[1]));
  });

  server.clock.set('2027-04-12T12:00:00Z');

  await test.step('in the next term the balance is 0 and the frame is kept', async () => {
    const page = await openAs(STUDENTS[1], '/shop');
    await clickTab(page, 'Frames');
    await expect(getText(page, '0 coins')).toBeVisible();
    await expect(page.getByRole('listitem').filter({ hasText: 'Sunrise' })).toContainText(
      'Wearing',
    );
  });

  await test.step("the admin gives last term's award", async () => {
    const page = await openAs(admin, '/awards');
    await clickButton(page, 'Give an award');
    await chooseOption(page, 'Term', 'Spring');
    await chooseOption(page, 'Class', 'Biology 9B');
    await chooseOption(page, 'Winner', '#1 Student 2 · 20 pts');
    await fillField(page, 'Prize', 'Museum tickets');
    await clickButton(page, 'Record award');
    await expect(page).toHaveTitle('Awards · Upnod');
    await clickTab(page, 'Leaderboard');
    await expect(getText(page, 'Student 2 · #1 in Spring')).toBeVisible();
  });

  await test.step("the teacher exports last term's scores", async () => {
    const page = await openAs(TEACHER, '/homework');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      clickButton(page, 'Export Spring'),
    ]);
    expect(download.suggestedFilename()).toBe('Biology 9B Spring.csv');
    expect(await readFile(await download.path(), 'utf8')).toMatch(
      /^\uFEFFterm,[^]*Spring,Biology 9B,Student 2,20,0,20,/,
    );
  });
});
