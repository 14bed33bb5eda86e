import { createClassroom } from '../support/builders';
import { listFeed } from '../support/queries';
import { expect, test } from './fixtures';
import { getButton } from './steps';

const MAX_TAB_PRESSES = 40;

async function tabTo(page, locator) {
  await expect(locator).toBeVisible();
  for (let press = 0; press < MAX_TAB_PRESSES; press += 1) {
    if (await locator.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(locator).toBeFocused();
  await expect(locator).not.toHaveCSS('outline-style', 'none');
}

async function activateByKey(page, locator, key) {
  await tabTo(page, locator);
  await page.keyboard.press(key);
}

test('a public note can be sent by keyboard alone, with visible focus', async ({
  server,
  openApp,
}) => {
  const classroom = await createClassroom(server);
  const [a, b] = classroom.students;
  const page = await openApp(a);

  await activateByKey(page, getButton(page, 'Compose'), 'Enter');
  await activateByKey(page, getButton(page, /^To:/), 'Space');
  await activateByKey(page, page.getByRole('radio', { name: b.name }), 'Space');
  await tabTo(page, page.getByRole('textbox'));
  await page.keyboard.type('Typed by keyboard');
  await activateByKey(page, page.getByRole('switch', { name: 'Public' }), 'Space');
  await activateByKey(page, getButton(page, 'Send'), 'Enter');

  await expect(page.getByRole('status').filter({ hasText: 'Note sent' })).toBeVisible();
  expect(await listFeed(classroom, b)).toMatchObject([{ body: 'Typed by keyboard' }]);
});

test('a sheet holds the focus, and returns it on Escape', async ({ server, openApp }) => {
  const page = await openApp((await createClassroom(server)).students[0]);
  const opener = getButton(page, 'Biology 9B, switch class');
  await activateByKey(page, opener, 'Enter');

  for (let press = 0; press < 8; press += 1) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
});
