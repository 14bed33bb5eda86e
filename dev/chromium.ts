import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Selects the user's own browser: CHROMIUM_PATH, else one on PATH, else installed Chrome. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  return executablePath ? { executablePath } : { channel: 'chrome' };
}
