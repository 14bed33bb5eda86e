// Retakes the pictures in docs/images from the built app and the sample school.
import { chromium, type Browser } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

import { createApiClient } from '../dev/apiClient';
import { presetSession } from '../dev/browserSession';
import { getChromiumLaunchOptions } from '../dev/chromium';
import { ADMIN_NAME, createLogin, MODERATOR_NAME, TEACHER_NAMES } from '../dev/sampleSchool/people';
import { startSampleServer, type SampleServer } from '../dev/sampleSchool/startSampleServer';
import { PROJECT_ROOT } from '../server/settings';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'docs', 'images');
const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.25 };
const LAPTOP = { viewport: { width: 1366, height: 800 } };

const LAPTOP_SHOTS = { roster: TEACHER_NAMES[0], reports: MODERATOR_NAME, school: ADMIN_NAME };
const STUDENT_SHOTS = [
  ['home', 'light'],
  ['compose', 'light'],
  ['leaderboard', 'light'],
  ['shop', 'dark'],
] as const;

type PageOptions = Parameters<Browser['newPage']>[0];

async function captureScreen(
  browser: Browser,
  server: SampleServer,
  userName: string,
  screenName: string,
  options: PageOptions,
): Promise<Buffer> {
  const body = { idToken: await server.issuer.createIdToken(createLogin(userName)) };
  const { token } = await createApiClient(server.url).call('POST /auth/google', { body });

  const page = await browser.newPage(options);
  await presetSession(page, token);
  await page.goto(`${server.url}/${screenName}`, { waitUntil: 'networkidle' });
  return page.screenshot();
}

async function saveImage(image: Sharp, name: string): Promise<void> {
  await image
    .png({ palette: true, quality: 100 })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

async function takeScreenshots(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const [browser, server] = await Promise.all([
    chromium.launch(getChromiumLaunchOptions()),
    startSampleServer(),
  ]);
  try {
    const phoneShots: Buffer[] = [];
    for (const [screenName, colorScheme] of STUDENT_SHOTS) {
      phoneShots.push(
        await captureScreen(browser, server, 'Maya Okafor', screenName, { ...PHONE, colorScheme }),
      );
    }
    await saveImage(
      sharp(phoneShots, { join: { across: phoneShots.length, shim: 16, background: '#D9D5E8' } }),
      'student',
    );

    for (const [screenName, userName] of Object.entries(LAPTOP_SHOTS)) {
      await saveImage(
        sharp(await captureScreen(browser, server, userName, screenName, LAPTOP)),
        screenName,
      );
    }
  } finally {
    await Promise.all([browser.close(), server.close()]);
  }
}

void takeScreenshots();
