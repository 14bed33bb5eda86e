import { expect, test } from 'vitest';

import { createClassroom, createSchool, signIn } from '../support/builders';
import { findTablesContaining } from '../support/queries';
import { runTick, setUpServer } from '../support/setUpServer';

const server = setUpServer();

async function answerAgeCheck(body, login = {}) {
  const user = await signIn(server, { ...login, birthYear: null });
  return { user, response: await user.send('POST /auth/birth-year', { body }) };
}

test.each([
  [{ birthYear: 2015 }, 403],
  [{ birthYear: 2013 }, 200],
  [{ birthYear: 2014, birthMonth: 6 }, 403],
  [{ birthYear: 2014, birthMonth: 1 }, 403],
  [{ birthYear: 2028 }, 400],
  [{ birthYear: 1800 }, 400],
  [{ birthYear: 2010.5 }, 400],
])('on 7 January 2027, %o gets %i', async (body, status) => {
  expect((await answerAgeCheck(body)).response.status).toBe(status);
});

test('a blocked child sees the specified message', async () => {
  const { response } = await answerAgeCheck({ birthYear: 2015 });
  expect(response.body.message).toBe('You must be 13 or older.');
});

test('the boundary year asks for the month', async () => {
  const { response } = await answerAgeCheck({ birthYear: 2014 });
  expect(response).toMatchObject({ status: 409, body: { code: 'birth_month_needed' } });
});

test('a child born in June 2014 is blocked until 1 July 2027', async () => {
  const birthDate = { birthYear: 2014, birthMonth: 6 };
  const { email } = (await answerAgeCheck(birthDate)).user;

  server.clock.set('2027-06-30T23:59:00Z');
  await expect(signIn(server, { email })).rejects.toThrow('under_age');
  server.clock.set('2027-07-01T00:00:00Z');
  expect((await answerAgeCheck(birthDate, { email })).response.status).toBe(200);
});

test('an impossible year does not count as the answer', async () => {
  const { user } = await answerAgeCheck({ birthYear: 2030 });
  expect((await user.send('POST /auth/birth-year', { body: { birthYear: 2010 } })).status).toBe(
    200,
  );
});

test('2015 and then 2010 is still blocked', async () => {
  const { user } = await answerAgeCheck({ birthYear: 2015 });
  await expect(signIn(server, { email: user.email, birthYear: 2010 })).rejects.toThrow('under_age');
});

test('2010 and then 2015 keeps the account', async () => {
  const { user } = await answerAgeCheck({ birthYear: 2010 });
  await user.send('POST /auth/birth-year', { body: { birthYear: 2015 } });
  expect((await user.call('GET /me')).user.isAgeVerified).toBe(true);
});

test('no name, address or subject of a blocked child is stored', async () => {
  const login = { name: 'Young Child', claims: { sub: 'young-subject' } };
  const { user } = await answerAgeCheck({ birthYear: 2016 }, login);
  for (const text of ['Young Child', 'young-subject', user.email, user.id]) {
    expect(await findTablesContaining(server, text)).toEqual([]);
  }
});

test('an admin resets a block by address', async () => {
  const admin = await createSchool(server);
  const { email } = (await answerAgeCheck({ birthYear: 2015 })).user;
  await admin.call('POST /age-resets', { body: { email: email.toUpperCase() } });
  expect((await answerAgeCheck({ birthYear: 2010 }, { email })).response.status).toBe(200);
});

test("an admin cannot reset another school's student", async () => {
  const { students } = await createClassroom(server, { students: 1 });
  const otherAdmin = await createSchool(server);
  expect(
    (await otherAdmin.send('POST /age-resets', { body: { email: students[0].email } })).status,
  ).toBe(404);
});

test('an account that never answers is deleted once its session has expired', async () => {
  const { email } = await signIn(server, { birthYear: null });
  server.clock.advanceHours(30 * 24);
  await runTick(server);
  expect(await findTablesContaining(server, email)).toEqual([]);
});
