import type { Page } from '@playwright/test';

/** Starts the page's tab signed in with `token`. A later sign-out survives a reload. */
export async function presetSession(page: Page, token: string | undefined): Promise<void> {
  await page.addInitScript((sessionToken) => {
    if (!sessionToken || location.protocol === 'about:' || sessionStorage.getItem('is-preset'))
      return;
    sessionStorage.setItem('is-preset', 'true');
    sessionStorage.setItem(
      'upnod.session',
      JSON.stringify({ state: { token: sessionToken }, version: 0 }),
    );
  }, token);
}
