import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';

import { runExpo } from '../../scripts/runExpo';

const NATIVE_DIRECTORY = '.cache/native';
const HERMES_MAGIC_NUMBER = 'c61fbc03';
const DEV_MARKERS = [
  'Riverside School',
  'Maya Okafor',
  'school.example',
  'upnod-local',
  'oauth2-mock-server',
  '/devices/',
  'submissions.json',
];

function listFiles(directory) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function findMarkers(directory) {
  const contents = listFiles(directory)
    .filter((file) => !file.endsWith('.map'))
    .map((file) => readFileSync(file));
  return DEV_MARKERS.filter((marker) => contents.some((content) => content.includes(marker)));
}

function readNativeOutput(platform, extension) {
  return readFileSync(
    listFiles(`${NATIVE_DIRECTORY}/_expo/static/js/${platform}`).find((file) =>
      file.endsWith(extension),
    ),
  );
}

beforeAll(async () => {
  const args = [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    NATIVE_DIRECTORY,
  ];
  await runExpo(args, { EXPO_PUBLIC_SERVER_URL: 'https://upnod.invalid', NODE_ENV: 'production' });
}, 600_000);

test.each(['ios', 'android'])('the %s bundle is Hermes bytecode', (platform) => {
  expect(readNativeOutput(platform, '.hbc').toString('hex', 0, 4)).toBe(HERMES_MAGIC_NUMBER);
});

test.each(['ios', 'android'])(
  'the %s bundle has no module from dev, test or the server',
  (platform) => {
    const { sources } = JSON.parse(readNativeOutput(platform, '.map'));
    expect(sources).toContainEqual(expect.stringContaining('app/compose.tsx'));
    expect(sources.filter((source) => /^\/?(dev|test|bench|server)\//.test(source))).toEqual([]);
  },
);

test('every marker occurs in dev', () => {
  expect(findMarkers('dev')).toEqual(DEV_MARKERS);
});

test.each(['dist', NATIVE_DIRECTORY])('no marker occurs in %s', (directory) => {
  expect(findMarkers(directory)).toEqual([]);
});
