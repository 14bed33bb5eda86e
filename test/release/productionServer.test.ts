import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { spawnServer } from '../../dev/serverProcess';
import { signIn } from '../support/builders';
import { createEnvironment } from '../support/testServer';

const SERVER_SCRIPT = path.resolve('dist/server.js');

const logLines = [];
let environment;
let workingDirectory;
let server;

beforeAll(async () => {
  environment = await createEnvironment();
  workingDirectory = await mkdtemp(path.join(tmpdir(), 'upnod-release-'));
  const envFileLines = Object.entries(environment.env).map(([name, value]) => `${name}=${value}`);
  await writeFile(path.join(workingDirectory, '.env'), envFileLines.join('\n'));
  server = await spawnServer(SERVER_SCRIPT, {
    env: {},
    cwd: workingDirectory,
    onLogLine: (line) => logLines.push(line),
  });
});

afterAll(async () => {
  await server.stop();
  await Promise.all([environment.dispose(), rm(workingDirectory, { recursive: true })]);
});

async function findScriptPath() {
  return /src="([^"]+\.js)"/.exec(await (await fetch(server.url)).text())[1];
}

test("the dev issuer's tokens are rejected", async () => {
  await expect(signIn({ ...environment, url: server.url })).rejects.toThrow('401');
});

test('a deep link gets the web app, which is revalidated on each visit', async () => {
  const response = await fetch(`${server.url}/leaderboard`);
  expect(await response.text()).toContain('<title>Upnod</title>');
  expect(response.headers.get('Cache-Control')).toBe('no-cache');
});

test.each(['br', 'gzip'])('scripts are served with %s and cached for a year', async (encoding) => {
  const { headers } = await fetch(server.url + (await findScriptPath()), {
    headers: { 'Accept-Encoding': encoding },
  });
  expect([headers.get('Content-Encoding'), headers.get('Cache-Control')]).toEqual([
    encoding,
    'public, max-age=31536000, immutable',
  ]);
});

test.each(['/api/unknown', '/_expo/static/js/web/missing.js', '/art/missing.webp'])(
  '%s gets 404, not the web app',
  async (urlPath) => {
    expect((await fetch(server.url + urlPath)).status).toBe(404);
  },
);

test('pages may run only their own scripts', async () => {
  expect((await fetch(server.url)).headers.get('Content-Security-Policy')).toContain(
    "script-src 'self';",
  );
});

test('API responses are not stored', async () => {
  expect((await fetch(`${server.url}/api/health`)).headers.get('Cache-Control')).toBe('no-store');
});

test('each request is logged as a line of JSON', async () => {
  await fetch(`${server.url}/api/me`);
  await expect
    .poll(() => logLines.map((line) => JSON.parse(line)))
    .toContainEqual(expect.objectContaining({ route: '/api/me', status: 401 }));
});

test('with no settings it exits with status 1 and names them', () => {
  const { status, stderr } = spawnSync(process.execPath, [SERVER_SCRIPT], {
    cwd: path.resolve('dist'),
    env: {},
    encoding: 'utf8',
  });
  expect({ status, stderr }).toEqual({
    status: 1,
    stderr: expect.stringContaining('GOOGLE_CLIENT_ID is required'),
  });
});
