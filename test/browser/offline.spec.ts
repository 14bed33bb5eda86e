import { sendNote } from '../support/actions';
import { createClassroom } from '../support/builders';
import { listInbox } from '../support/queries';
import { expect, test } from './fixtures';
import { clickButton, clickTab, draftNote, getButton, getText, signInWithGoogle } from './steps';

function readStorage(page) {
  return page.evaluate(() => JSON.stringify([{ ...sessionStorage }, { ...localStorage }]));
}

/** Opens the recipient's feed, profile and inbox, and waits until the cache has been saved. */
async function browseAsRecipient(server, openApp) {
  const classroom = await createClassroom(server);
  const [sender, user] = classroom.students;
  await sendNote(classroom, sender, user, { body: 'A public note' });
  await sendNote(classroom, sender, user, { body: 'A private note', visibility: 'private' });
  await user.call('PATCH /me/profile', { body: { goals: 'A saved goal' } });

  const page = await openApp(user);
  await expect(getText(page, 'A public note')).toBeVisible();
  await clickTab(page, 'Inbox');
  await expect(getText(page, 'A private note')).toBeVisible();
  await clickTab(page, 'Profile');
  await expect.poll(() => readStorage(page)).toContain('A saved goal');
  return { classroom, user, page };
}

test('with no answer from the server, a reload shows the saved profile and feed', async ({
  server,
  openApp,
}) => {
  const { page } = await browseAsRecipient(server, openApp);
  await page.route(/\/(api|socket\.io)\//, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();

  await expect(getText(page, 'Offline')).toBeVisible();
  await expect(getText(page, 'A saved goal')).toBeVisible();
  await clickTab(page, 'Home');
  await expect(getText(page, 'A public note')).toBeVisible();
});

test('the inbox is never saved', async ({ server, openApp }) => {
  const { page } = await browseAsRecipient(server, openApp);
  expect(await readStorage(page)).not.toContain('A private note');
});

test('coming back online refreshes by itself', async ({ server, openApp }) => {
  const { classroom, page } = await browseAsRecipient(server, openApp);
  await clickTab(page, 'Home');
  await page.context().setOffline(true);
  await expect(getText(page, 'Offline')).toBeVisible();
  await sendNote(classroom, ...classroom.students, { body: 'Sent meanwhile' });

  await page.context().setOffline(false);
  await expect(getText(page, 'Sent meanwhile')).toBeVisible();
  await expect(getText(page, 'Offline')).toBeHidden();
});

test('after an offline sign-out, the next user of the device finds nothing of the last', async ({
  server,
  openApp,
}) => {
  const { user, page } = await browseAsRecipient(server, openApp);
  const [nextUser] = (await createClassroom(server, { students: [{ name: 'Next User' }] }))
    .students;
  await clickButton(page, 'Settings');
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await page.context().setOffline(true);
  await clickButton(page, 'Sign out');
  await expect(page).toHaveURL('/sign-in');

  const traces = new RegExp(
    [
      user.token,
      user.id,
      user.name,
      user.email,
      'A public note',
      'A private note',
      'A saved goal',
    ].join('|'),
  );
  expect((await readStorage(page)) + (await page.content())).not.toMatch(traces);

  await page.context().setOffline(false);
  await signInWithGoogle(page, nextUser);
  await clickTab(page, 'Inbox');
  await expect(getText(page, 'No notes yet')).toBeVisible();
  expect((await readStorage(page)) + (await page.content())).not.toMatch(traces);
});

test('a session that ends elsewhere returns to Sign-in and wipes the cache', async ({
  server,
  openApp,
}) => {
  const { user, page } = await browseAsRecipient(server, openApp);
  await user.call('POST /auth/sign-out');
  await expect(page).toHaveURL('/sign-in');
  expect(await readStorage(page)).not.toContain('A public note');
});

test('Send after a lost response keeps the form and makes one note', async ({
  server,
  openApp,
}) => {
  const [a, b] = (await createClassroom(server)).students;
  const page = await openApp(a);
  await draftNote(page, b, 'Sent once');
  await page.route('**/api/notes', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await clickButton(page, 'Send');
  await expect(getText(page, "Couldn't save — try again")).toBeVisible();
  await clickButton(page, 'Send');

  await expect(page).toHaveTitle('Home · Upnod');
  expect(await listInbox(b)).toMatchObject([{ body: 'Sent once' }]);
});

test('with WebSockets blocked, updates arrive by HTTP polling', async ({ server, openApp }) => {
  const classroom = await createClassroom(server);
  const blockWebSockets = (page) =>
    page.addInitScript(() => {
      window.WebSocket = class extends WebSocket {
        constructor(url) {
          super(url.replace('/socket.io', '/blocked'));
        }
      };
    });
  const page = await openApp(classroom.students[0], '/leaderboard', {
    beforeLoad: blockWebSockets,
  });
  await expect(getText(page, 'Live')).toBeVisible();
  await sendNote(classroom, ...classroom.students);
  await expect(getText(page, 'You: #1, 2 pts')).toBeVisible();
});

test('with no socket, the leaderboard is polled every 15 s', async ({ server, openApp }) => {
  const classroom = await createClassroom(server);
  async function blockSockets(page) {
    await page.clock.install();
    await page.route(/socket\.io/, (route) => route.abort());
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  }
  const page = await openApp(classroom.students[0], '/leaderboard', { beforeLoad: blockSockets });
  await expect(page.getByTestId('own-standing')).toHaveText('Not ranked yet');

  await sendNote(classroom, ...classroom.students);
  await page.clock.fastForward(15_000);
  await expect(getText(page, 'You: #1, 2 pts')).toBeVisible();
  await expect(getText(page, 'Live')).toBeHidden();
});
