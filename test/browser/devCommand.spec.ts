import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { findFreePort } from '../../dev/findFreePort';
import { createTemporaryDatabase } from '../../dev/temporaryDatabase';
import { test as baseTest, expect } from './fixtures';
import { clickButton, clickTab, composeNote, getText } from './steps';

const START_TIMEOUT_MS = 180_000;

const test = baseTest.extend({
  devAppUrl: async ({}, provide) => {
    const database = await createTemporaryDatabase();
    const ports = await Promise.all(Array.from({ length: 4 }, findFreePort));
    const child = spawn(
      process.execPath,
      ['--import', 'tsx', 'dev/startDev.ts', '--ports', ports.join(',')],
      {
        env: { ...process.env, DATABASE_URL: database.url },
        stdio: ['ignore', 'ignore', 'inherit'],
      },
    );
    const exit = once(child, 'exit');

    await provide(`http://localhost:${ports[0]}`);

    child.kill();
    await exit;
    await database.drop();
  },
});

test('the dev command runs the class loop in two windows', async ({ devAppUrl, openApp }) => {
  test.setTimeout(2 * START_TIMEOUT_MS);
  await expect(() => fetch(devAppUrl)).toPass({ timeout: START_TIMEOUT_MS });

  async function signInAs(name) {
    const page = await openApp({ serverUrl: devAppUrl });
    await clickButton(page, 'Continue with school Google account');
    await page.getByText(name).click();
    await page.waitForURL(/\/home/);
    return page;
  }
  const sender = await signInAs('Maya Okafor');
  const recipient = await signInAs('Theo Brandt');
  await clickTab(recipient, 'Leaderboard');
  await expect(getText(recipient, 'Live')).toBeVisible();
  const ownRank = getText(recipient, /^You: #/);
  const rankBefore = await ownRank.textContent();

  await composeNote(sender, { name: 'Theo' }, 'Thanks for helping me clean up the lab.');

  await expect(getText(recipient, 'You got a note')).toBeVisible();
  await expect(ownRank).not.toHaveText(rankBefore);
});
