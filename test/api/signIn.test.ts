import { SignJWT, UnsecuredJWT, decodeJwt, decodeProtectedHeader, generateKeyPair } from 'jose';
import { hash, randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { createEmail, signIn } from '../support/builders';
import { findTablesContaining } from '../support/queries';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

function createIdToken(claims = {}, email = createEmail()) {
  return server.issuer.createIdToken({ email, name: 'Sam Reyes' }, claims);
}

function submitIdToken(idToken) {
  return server.anonymous.send('POST /auth/google', { body: { idToken } });
}

describe('ID token', () => {
  test.each([
    ['is expired', { exp: Math.floor(Date.now() / 1000) - 60 }],
    ['has no expiry', { exp: undefined }],
    ['has another audience', { aud: 'another-client' }],
    ['has another issuer', { iss: 'https://issuer.invalid' }],
  ])('gets 401 when it %s', async (_, claims) => {
    expect((await submitIdToken(await createIdToken(claims))).status).toBe(401);
  });

  test('gets 401 when it is signed with another key', async () => {
    const genuine = await createIdToken();
    const { privateKey } = await generateKeyPair('RS256');
    const forged = await new SignJWT(decodeJwt(genuine))
      .setProtectedHeader(decodeProtectedHeader(genuine))
      .sign(privateKey);
    expect((await submitIdToken(forged)).status).toBe(401);
  });

  test('gets 401 when it is unsigned', async () => {
    const unsigned = new UnsecuredJWT(decodeJwt(await createIdToken())).encode();
    expect((await submitIdToken(unsigned)).status).toBe(401);
  });

  test.each([
    ['a personal account', { hd: undefined }],
    ['another domain', { hd: 'other.example' }],
    ['an unverified address', { email_verified: false }],
  ])('of %s gets 403 and stores nothing', async (_, claims) => {
    const email = createEmail();
    expect((await submitIdToken(await createIdToken(claims, email))).status).toBe(403);
    expect(await findTablesContaining(server, email)).toEqual([]);
  });
});

describe('identity', () => {
  test('follows the subject, and refreshes the name and address', async () => {
    const claims = { sub: randomUUID(), hd: 'school.example' };
    const first = await signIn(server, { claims });
    const second = await signIn(server, {
      claims,
      name: 'New Name',
      email: ' New@School.Example ',
    });
    expect((await second.call('GET /me')).user).toMatchObject({
      id: first.id,
      displayName: 'New Name',
      email: 'new@school.example',
    });
  });

  test('without a name claim does not use the address as the name', async () => {
    const user = await signIn(server, { claims: { name: undefined } });
    expect((await user.call('GET /me')).user.displayName).toBe('New member');
  });

  test('has bidirectional overrides removed from its name', async () => {
    const user = await signIn(server, { name: '\u202ESam' });
    expect((await user.call('GET /me')).user.displayName).toBe('Sam');
  });

  test('is created once by concurrent first sign-ins', async () => {
    const email = createEmail();
    const users = await Promise.all(Array.from({ length: 8 }, () => signIn(server, { email })));
    expect(new Set(users.map((user) => user.id)).size).toBe(1);
  });
});

describe('session', () => {
  test('token is not stored', async () => {
    const user = await signIn(server);
    expect(await findTablesContaining(server, user.token)).toEqual([]);
  });

  test.each([
    [30 * 24 - 1, 200],
    [30 * 24, 401],
  ])('after %i hours gets %i', async (hours, status) => {
    const user = await signIn(server);
    server.clock.advanceHours(hours);
    expect((await user.send('GET /me')).status).toBe(status);
  });

  test('ends on sign-out, on that device only', async () => {
    const laptop = await signIn(server);
    const phone = await signIn(server, { email: laptop.email });
    await laptop.call('POST /auth/sign-out');
    expect((await laptop.send('GET /me')).status).toBe(401);
    expect((await phone.send('GET /me')).status).toBe(200);
  });
});

describe('code flow', () => {
  const verifier = 'v'.repeat(64);
  const state = 's'.repeat(32);

  async function startFlow(platform) {
    const query = { platform, state, challenge: hash('sha256', verifier, 'base64url') };
    const response = await server.anonymous.send('GET /auth/google/start', { query });
    return new URL(response.headers.get('Location'));
  }

  async function authorize(platform) {
    const chooserUrl = await startFlow(platform);
    const issued = await fetch(`${chooserUrl}&email=${createEmail()}&name=Sam`, {
      redirect: 'manual',
    });
    const query = Object.fromEntries(new URL(issued.headers.get('Location')).searchParams);
    const relayed = await server.anonymous.send('GET /auth/google/callback', {
      query: { ...query, redirect_uri: 'https://other.invalid' },
    });
    return new URL(relayed.headers.get('Location'));
  }

  test('asks the issuer for an account choice, with PKCE', async () => {
    expect(Object.fromEntries((await startFlow('web')).searchParams)).toMatchObject({
      scope: 'openid email profile',
      prompt: 'select_account',
      code_challenge_method: 'S256',
      redirect_uri: 'http://upnod.school.example/api/auth/google/callback',
    });
  });

  test.each([
    ['web', 'http://upnod.school.example/auth-return'],
    ['native', 'upnod://auth-return'],
  ])('returns a %s sign-in to %s only', async (platform, expectedUrl) => {
    expect((await authorize(platform)).href).toContain(`${expectedUrl}?state=${state}&code=`);
  });

  test('exchanges the code for an ID token that signs in', async () => {
    const code = (await authorize('web')).searchParams.get('code');
    const { idToken } = await server.anonymous.call('POST /auth/google/exchange', {
      body: { code, verifier },
    });
    expect((await submitIdToken(idToken)).status).toBe(200);
  });

  test('rejects a code with the wrong verifier', async () => {
    const body = {
      code: (await authorize('web')).searchParams.get('code'),
      verifier: 'w'.repeat(64),
    };
    expect((await server.anonymous.send('POST /auth/google/exchange', { body })).status).toBe(401);
  });
});

test(
  '1,500 students sign in from one address within a minute of the clock',
  { timeout: 180_000 },
  async () => {
    const statuses = [];
    await Promise.all(
      Array.from({ length: 50 }, async () => {
        for (let index = 0; index < 30; index += 1)
          statuses.push((await submitIdToken(await createIdToken())).status);
      }),
    );
    expect(statuses).toEqual(Array(1500).fill(200));
  },
);
