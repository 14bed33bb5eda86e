import type { Page } from '@playwright/test';

/** Starts the page's tab signed in with `token`. A later sign-out survives a reload. */
export async function presetSession(page: Page, token: string | undefined): Promise<void> {
  await page.addInitScript((sessionToken) => {
    if (!sessionToken || window.name === 'signed-in' || location.protocol === 'about:') return;
    window.name = 'signed-in';
    sessionStorage.setItem(
      'upnod.session',
      JSON.stringify({ state: { token: sessionToken }, version: 0 }),
    );
  }, token);
}
