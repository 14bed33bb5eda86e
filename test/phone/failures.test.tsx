import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from 'expo-router/testing-library';

import { THEO } from '../memoryServer/records';
import { keychain } from './fakeDevice';
import { advanceTime, launchApp, listRequests, pressControl, restartApp } from './launchApp';

const getBodyInput = () => screen.getByLabelText('What did they do well?');

async function sendNoteWithFault(fault) {
  const server = await launchApp('student', `/compose?to=${THEO.userId}`, {
    faults: { 'POST /notes': fault },
  });
  fireEvent.changeText(getBodyInput(), 'My draft 👍');
  await pressControl('Send');
  return server;
}

describe('a write', () => {
  test.each([403, 409, 'timeout'])(
    'that fails with %s shows the toast and keeps the form',
    async (fault) => {
      await sendNoteWithFault(fault);
      expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
      expect(getBodyInput()).toHaveDisplayValue('My draft 👍');
    },
  );

  test("that is rejected shows the server's reason", async () => {
    await sendNoteWithFault(403);
    await advanceTime(10_000);
    expect(screen.getByText("The server's reason for 403.")).toBeOnTheScreen();
  });

  test('that gets 401 goes to Sign-in and wipes the token', async () => {
    await sendNoteWithFault(401);
    expect(await screen.findByText('Continue with school Google account')).toBeOnTheScreen();
    expect(keychain.get('upnod.session')).not.toContain('session-token');
  });

  test('that timed out is not sent again by itself', async () => {
    const server = await sendNoteWithFault('timeout');
    await advanceTime(60_000);
    expect(listRequests(server, 'POST /notes')).toHaveLength(1);
  });

  test('that timed out keeps its Idempotency-Key for the next try', async () => {
    const server = await sendNoteWithFault('timeout');
    await advanceTime(5000);
    await pressControl('Send');

    const [firstKey, secondKey] = listRequests(server, 'POST /notes').map(
      ({ headers }) => headers['Idempotency-Key'],
    );
    expect(firstKey).toHaveLength(36);
    expect(secondKey).toBe(firstKey);
  });
});

describe('a read of a saved feed', () => {
  async function restartWithFeedFault(fault) {
    const server = await launchApp('student', '/home');
    await advanceTime(3000);
    server.faults['GET /feed'] = fault;
    await restartApp('/home');
  }

  test('that times out shows the saved notes', async () => {
    await restartWithFeedFault('timeout');
    expect(screen.getByText('A public note')).toBeOnTheScreen();
  });

  test.each([401, 403, 404])('that gets %i does not show the saved notes', async (status) => {
    await restartWithFeedFault(status);
    expect(screen.queryByText('A public note')).toBeNull();
  });
});

test('a screen that throws is replaced by the error screen', async () => {
  const server = await launchApp('student', '/home');
  server.responses['GET /profiles/:userId'] = {};
  jest.mocked(console.error).mockImplementation(() => {});

  await pressControl('Profile', 'tab');

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  jest.mocked(console.error).mockClear();
});
