import { expect, jest, test } from '@jest/globals';
import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { PushGatewayContext } from '../../src/device/pushGateway';
import { MAYA } from '../memoryServer/records';
import { sockets } from './fakeDevice';
import { advanceTime, launchApp, listRequests, restartApp } from './launchApp';

const NOTIFICATION = { kind: 'note_received', title: 'You got a note' };

async function emitEvent(name, payload) {
  act(() => sockets.at(-1).listeners[name](payload));
  await advanceTime(200);
}

async function launchWithPushGateway() {
  const gateway = { register: jest.fn(async () => {}), send: jest.fn() };
  await launchApp('student');
  await restartApp('/', ({ children }) => (
    <PushGatewayContext value={gateway}>{children}</PushGatewayContext>
  ));
  return gateway;
}

test('an older leaderboard does not replace a newer one', async () => {
  const leaderboard = (await launchApp('student', '/leaderboard')).responses['GET /leaderboard'];
  await emitEvent('leaderboard:update', { ...leaderboard, version: 3, me: { rank: 1, total: 99 } });
  await emitEvent('leaderboard:update', { ...leaderboard, version: 2, me: { rank: 2, total: 90 } });
  expect(screen.getByText('You: #1, 99 pts')).toBeOnTheScreen();
});

test('earning points is celebrated', async () => {
  await launchApp('student');
  await emitEvent('points:changed', { kudos: 10, props: 0 });
  expect(screen.getByText('+10 Kudos')).toBeOnTheScreen();
});

test('with no push gateway, a notification shows a toast', async () => {
  await launchApp('student');
  await emitEvent('notification:created', NOTIFICATION);
  expect(screen.getByText(NOTIFICATION.title)).toBeOnTheScreen();
});

test('with a push gateway, the banner is left to it', async () => {
  await launchWithPushGateway();
  await emitEvent('notification:created', NOTIFICATION);
  expect(screen.queryByText(NOTIFICATION.title)).toBeNull();
});

test('the user is registered with the push gateway', async () => {
  expect((await launchWithPushGateway()).register).toHaveBeenCalledWith(MAYA.userId);
});

test('returning from the background refetches stale data', async () => {
  const server = await launchApp('student', '/home');
  const changeAppState = (state) =>
    act(() =>
      jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)),
    );

  changeAppState('background');
  await advanceTime(60_000);
  changeAppState('active');
  await advanceTime(100);
  expect(listRequests(server, 'GET /feed')).toHaveLength(2);
});
