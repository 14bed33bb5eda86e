import { expect, test } from 'vitest';

import { sendNote } from '../support/actions';
import {
  createClassroom,
  createSchool,
  signIn,
  SPRING_TERM,
  SUMMER_TERM,
} from '../support/builders';
import { getBalance, getLeaderboard } from '../support/queries';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

async function createTermWithPoints() {
  const classroom = await createClassroom(server);
  await sendNote(classroom, ...classroom.students);
  await classroom.admin.call('POST /terms', { body: SUMMER_TERM });
  const { term } = await classroom.admin.call('GET /me');
  return { ...classroom, params: { id: term.id } };
}

test.each([
  ['before any term', '2026-12-20T12:00:00Z', 'Spring term'],
  ['in the holidays', '2027-04-01T12:00:00Z', 'Spring term'],
  ['a minute before local midnight', '2027-04-12T06:59:00Z', 'Spring term'],
  ['at local midnight', '2027-04-12T07:00:00Z', 'Summer term'],
])('%s (%s) the current term is %s', async (_, time, expectedName) => {
  const admin = await createSchool(server, { timeZone: 'America/Los_Angeles' });
  await admin.call('POST /terms', { body: SUMMER_TERM });
  server.clock.set(time);
  expect((await (await signIn(server, admin)).call('GET /me')).term.name).toBe(expectedName);
});

test('a new term starts the balance and the leaderboard at zero', async () => {
  const classroom = await createTermWithPoints();
  await getLeaderboard(classroom, classroom.students[0]);
  server.clock.set('2027-04-12T00:00:00Z');
  const student = await signIn(server, classroom.students[0]);
  expect((await getBalance(student)).total).toBe(0);
  expect((await getLeaderboard(classroom, student)).me).toEqual({ rank: null, total: 0 });
});

test.each([
  ['overlaps another by a day', { startDate: '2027-03-26', endDate: '2027-05-01' }, 409],
  ['ends before it starts', { startDate: '2027-05-01', endDate: '2027-04-01' }, 400],
  ['starts in the past', { startDate: '2026-09-01', endDate: '2026-12-18' }, 400],
  ['starts on a day that does not exist', { startDate: '2027-04-31', endDate: '2027-06-01' }, 400],
])('a term that %s is rejected', async (_, dates, status) => {
  const admin = await createSchool(server);
  expect((await admin.send('POST /terms', { body: { name: 'Term', ...dates } })).status).toBe(
    status,
  );
});

test('a later term cannot be moved to start today', async () => {
  server.clock.set('2027-04-01T12:00:00Z');
  const admin = await createSchool(server);
  const params = await admin.call('POST /terms', { body: SUMMER_TERM });
  const body = { ...SUMMER_TERM, startDate: '2027-04-01' };
  expect((await admin.send('PUT /terms/:id', { params, body })).body.code).toBe(
    'term_starts_too_early',
  );
});

test('a term with points cannot be deleted', async () => {
  const { admin, params } = await createTermWithPoints();
  expect((await admin.send('DELETE /terms/:id', { params })).body.code).toBe('term_has_points');
});

test('a term with points cannot have its start moved', async () => {
  const { admin, params } = await createTermWithPoints();
  const body = { ...SPRING_TERM, startDate: '2027-01-05' };
  expect((await admin.send('PUT /terms/:id', { params, body })).body.code).toBe('term_has_points');
});

test('a term with points can be renamed and extended', async () => {
  const { admin, params } = await createTermWithPoints();
  const body = { ...SPRING_TERM, name: 'Lent term', endDate: '2027-04-02' };
  await admin.call('PUT /terms/:id', { params, body });
  expect((await admin.call('GET /me')).term).toMatchObject(body);
});

test('the only term cannot be deleted', async () => {
  const admin = await createSchool(server);
  const { term } = await admin.call('GET /me');
  expect((await admin.send('DELETE /terms/:id', { params: term })).body.code).toBe('last_term');
});
