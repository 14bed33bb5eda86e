import { expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { queryClient } from '../../src/api/queryClient';
import { files, keychain, sockets } from './fakeDevice';
import { advanceTime, launchApp, listRequests, pressControl, restartApp } from './launchApp';

const readDevice = () => JSON.stringify([...keychain, ...files]);

async function browseAsStudent() {
  const server = await launchApp('student', '/home');
  for (const tab of ['Inbox', 'Profile']) await pressControl(tab, 'tab');
  await advanceTime(3000);
  return server;
}

test('after a restart with no network, the feed and profile open under the Offline banner', async () => {
  const server = await browseAsStudent();
  server.isReachable = false;
  await restartApp();

  expect(await screen.findByText('A public note')).toBeOnTheScreen();
  await pressControl('Profile', 'tab');
  expect(screen.getByText('A saved goal')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('files hold neither the token nor the inbox', async () => {
  await browseAsStudent();
  expect([...files.values()].join()).toContain('A public note');
  expect([...files.values()].join()).not.toMatch(/session-token|A private note/);
});

test('no staff screen is saved', async () => {
  await launchApp('admin', '/roster');
  await pressControl('Reports', 'tab');
  await advanceTime(3000);
  expect(readDevice()).not.toContain('Theo');
});

test('signing out wipes the device and closes the socket', async () => {
  await browseAsStudent();
  await pressControl('Settings');
  await pressControl('Sign out');
  await advanceTime(3000);

  expect(readDevice()).not.toMatch(/session-token|Maya|A public note/);
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
});

test('a response that arrives after sign-out is dropped', async () => {
  let releaseFeed;
  await launchApp('student', '/home', {
    delays: { 'GET /feed': new Promise((resolve) => (releaseFeed = resolve)) },
  });
  await pressControl('Profile', 'tab');
  await pressControl('Settings');
  await pressControl('Sign out');

  releaseFeed();
  await advanceTime(3000);
  expect(JSON.stringify(queryClient.getQueriesData({})) + readDevice()).not.toContain(
    'A public note',
  );
});

test('an export is written as bytes and handed to the share sheet', async () => {
  await launchApp('teacher', '/roster');
  await pressControl('Export to spreadsheet');

  const uri = 'file:///cache/exports/Biology 9B Spring term.csv';
  expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'text/csv' }));
  expect([...files.get(uri)]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
});

test('signing out deletes exported files', async () => {
  await launchApp('student', '/settings');
  await pressControl('Download my data');
  expect(readDevice()).toContain('upnod-data.json');
  await pressControl('Sign out');
  expect(readDevice()).not.toContain('upnod-data.json');
});

test('a picked gradebook is uploaded as bytes, and its copy is deleted', async () => {
  const server = await launchApp('teacher', '/tick-list');
  files.set('file:///cache/picked.csv', 'abc');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ name: 'Cells.csv', uri: 'file:///cache/picked.csv' }] });

  await pressControl('Upload a gradebook file');

  const [{ data, params }] = listRequests(server, 'POST /classes/:id/homework/preview');
  expect([[...new Uint8Array(data)], params]).toEqual([[97, 98, 99], { fileName: 'Cells.csv' }]);
  expect(files.has('file:///cache/picked.csv')).toBe(false);
});
