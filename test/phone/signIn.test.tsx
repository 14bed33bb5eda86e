import { expect, jest, test } from '@jest/globals';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { openAuthSessionAsync } from 'expo-web-browser';
import { hash } from 'node:crypto';

import { keychain } from './fakeDevice';
import { advanceTime, launchApp, listRequests, pressControl, restartApp } from './launchApp';

const getStartParam = (name) =>
  new URL(jest.mocked(openAuthSessionAsync).mock.calls[0][0]).searchParams.get(name);
const getReturnPath = () => `/auth-return?state=${getStartParam('state')}&code=google-code`;

async function startSignIn(resultType) {
  const server = await launchApp('visitor');
  jest
    .mocked(openAuthSessionAsync)
    .mockImplementation(async () => ({ type: resultType, url: `upnod:/${getReturnPath()}` }));
  await pressControl('Continue with school Google account');
  return server;
}

async function openDeepLink(path) {
  act(() => router.navigate(path));
  await advanceTime(100);
}

test("the browser's result signs in and stores the token in the keychain", async () => {
  await startSignIn('success');
  expect(await screen.findByText('A public note')).toBeOnTheScreen();
  expect(keychain.get('upnod.session')).toContain('session-token');
});

test('the verifier matches the challenge', async () => {
  const server = await startSignIn('success');
  const { verifier } = JSON.parse(listRequests(server, 'POST /auth/google/exchange')[0].data);
  expect(hash('sha256', verifier, 'base64url')).toBe(getStartParam('challenge'));
});

test.each(['dismiss', 'success'])(
  'the return link after the result "%s" signs in once',
  async (resultType) => {
    const server = await startSignIn(resultType);
    await openDeepLink(getReturnPath());
    expect(await screen.findByText('A public note')).toBeOnTheScreen();
    expect(listRequests(server, 'POST /auth/google')).toHaveLength(1);
  },
);

test('the return link signs in after the system has killed the app', async () => {
  await startSignIn('dismiss');
  await restartApp(getReturnPath());
  expect(await screen.findByText('A public note')).toBeOnTheScreen();
});

test('a return link with another state is rejected', async () => {
  const server = await startSignIn('dismiss');
  await openDeepLink('/auth-return?state=another-state&code=google-code');
  expect(await screen.findByText("Sign-in wasn't finished. Try again.")).toBeOnTheScreen();
  expect(listRequests(server, 'POST /auth/google/exchange')).toEqual([]);
});
