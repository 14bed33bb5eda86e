import { jest } from '@jest/globals';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { httpClient } from '../../src/api/client';
import { restoreOfflineCache } from '../../src/api/offlineCache';
import { queryClient } from '../../src/api/queryClient';
import { useConnectionStore } from '../../src/stores/connectionStore';
import { useNoticeStore } from '../../src/stores/noticeStore';
import { useSavedCacheStore } from '../../src/stores/savedCacheStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { createMemoryServer } from '../memoryServer/createMemoryServer';
import { buildAccount } from '../memoryServer/records';
import { files, keychain } from './fakeDevice';

function buildViewerAccount(viewer) {
  if (['student', 'teacher', 'moderator', 'admin'].includes(viewer)) return buildAccount(viewer);
  const account = buildAccount('student');
  if (viewer === 'visitor') return account;

  const user = {
    ...account.user,
    isAgeVerified: viewer !== 'unverified',
    canCreateSchool: viewer === 'founder',
  };
  return { ...account, user, school: null, term: null, classes: [] };
}

/** Starts the app as a new process would: with empty memory, and the device's storage as it is. */
export async function restartApp(path = '/', wrapper?) {
  if (!screen.isDetached) screen.unmount();
  queryClient.clear();

  const savedEntries = [keychain, files].map((storage) => [storage, [...storage]]);
  for (const store of [useSessionStore, useSavedCacheStore, useConnectionStore, useNoticeStore])
    store.setState(store.getInitialState());
  for (const [storage, entries] of savedEntries)
    entries.forEach(([key, value]) => storage.set(key, value));

  await useSessionStore.persist.rehydrate();
  await useSavedCacheStore.persist.rehydrate();
  restoreOfflineCache();
  renderRouter('app', { initialUrl: path, wrapper });
  await advanceTime(100);
}

/** Starts the app, signed in as `viewer`, against a new in-memory server. */
export async function launchApp(viewer, path, serverOptions = {}) {
  const server = Object.assign(createMemoryServer(buildViewerAccount(viewer)), serverOptions);
  httpClient.defaults.adapter = server.adapter;
  if (viewer !== 'visitor')
    keychain.set(
      'upnod.session',
      JSON.stringify({ state: { token: 'session-token' }, version: 0 }),
    );

  await restartApp(path);
  return server;
}

export async function advanceTime(milliseconds) {
  // Two steps, because a render's effects run when its act() ends.
  for (const step of [milliseconds, 1]) await act(() => jest.advanceTimersByTimeAsync(step));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(100);
}

export function listRequests(server, route) {
  return server.requests.filter((request) => request.route === route).map(({ config }) => config);
}
