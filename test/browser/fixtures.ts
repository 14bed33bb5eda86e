import { test as baseTest, expect } from '@playwright/test';

import { presetSession } from '../../dev/browserSession';
import { findFreePort } from '../../dev/findFreePort';
import { START_TIME, startTestServer } from '../support/testServer';

// Chromium itself logs every failed request, including those that a test provokes.
const NETWORK_LOG = /Failed to load resource|WebSocket connection to/;

async function startBrowserTestServer(parts = {}) {
  const port = await findFreePort();
  return startTestServer({
    env: { PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}` },
    parts,
  });
}

export const test = baseTest.extend({
  workerServer: [
    async ({}, provide) => {
      const server = await startBrowserTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** The real server, serving the production web build. */
  server: async ({ workerServer }, provide) => {
    workerServer.clock.set(START_TIME);
    await provide(workerServer);
  },

  /** Starts a server on an empty database, for this test alone. */
  startOwnServer: async ({}, provide) => {
    let server;
    await provide(async (parts) => (server = await startBrowserTestServer(parts)));
    await server?.close();
  },

  /** Opens a page on a new device. The test fails if the page logs a warning or an error. */
  openApp: async ({ browser }, provide) => {
    const contexts = [];
    const consoleProblems = [];

    await provide(async (user, path = '/', { beforeLoad, ...contextOptions } = {}) => {
      const context = await browser.newContext({ baseURL: user.serverUrl, ...contextOptions });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleProblems.push(error.message));
      page.on('console', (message) => {
        const isProblem =
          ['error', 'warning'].includes(message.type()) && !NETWORK_LOG.test(message.text());
        if (isProblem) consoleProblems.push(message.text());
      });
      await presetSession(page, user.token);
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    expect.soft(consoleProblems).toEqual([]);
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
