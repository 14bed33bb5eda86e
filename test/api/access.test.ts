import { expect, test } from 'vitest';

import { buildSampleRequests } from '../../dev/routeSweep/sampleRequests';
import { removeStudent, suspendStudent } from '../support/actions';
import { addClass, addStaff, createSchool, signIn } from '../support/builders';
import {
  createTestFixture,
  EMPTY_CLASSROOM_SOURCE,
  listRegisteredRoutes,
} from '../support/routeFixture';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer({ parts: { classroomSource: EMPTY_CLASSROOM_SOURCE } });

/** In the order of the columns of ACCESS_TABLE. */
const CALLERS = {
  nobody: () => server.anonymous,
  'a user before the age check': () => signIn(server, { birthYear: null }),
  'a pending student': (fixture) => fixture.applicant,
  'a removed student': (fixture) =>
    removeStudent(fixture, fixture.student).then(() => fixture.student),
  'a suspended student': (fixture) =>
    suspendStudent(fixture, fixture.student).then(() => fixture.student),
  "the class's student": (fixture) => fixture.student,
  "another class's student": async (fixture) => {
    const student = await signIn(server);
    await addClass(fixture.admin, 'Other class', [student]);
    return student;
  },
  "another class's teacher": async (fixture) =>
    (await addClass(await addStaff(server, fixture.admin, 'teacher'))).teacher,
  'a moderator': (fixture) => addStaff(server, fixture.admin, 'moderator'),
  "the class's teacher": (fixture) => fixture.teacher,
  "the school's admin": (fixture) => fixture.admin,
  "another school's admin": () => createSchool(server),
};

// prettier-ignore
const ACCESS_TABLE = [
  // nobody   pending   suspended other student  moderator admin
  //     unverified removed  student   other teacher  teacher   other admin
  [[200, 200, 200, 200, 200, 200, 200, 200, 200, 200, 200, 200], ['GET /health', 'POST /auth/google', 'GET /images/:id', 'GET /images/:id/still']],
  [[302, 302, 302, 302, 302, 302, 302, 302, 302, 302, 302, 302], ['GET /auth/google/start', 'GET /auth/google/callback']],
  [[401, 401, 401, 401, 401, 401, 401, 401, 401, 401, 401, 401], ['POST /auth/google/exchange']],
  [[401, 200, 200, 200, 200, 200, 200, 200, 200, 200, 200, 200], ['GET /me', 'POST /auth/birth-year', 'POST /auth/sign-out']],
  [[401, 403, 200, 200, 200, 200, 200, 200, 200, 200, 200, 200], [
    'GET /me/export', 'GET /time-zones', 'GET /inbox', 'GET /notifications', 'POST /notifications/read', 'PATCH /me/notifications']],
  [[401, 403, 200, 200, 200, 200, 200, 200, 200, 200, 409, 409], ['DELETE /me']],
  [[401, 403, 403, 200, 200, 200, 200, 200, 200, 200, 200, 200], ['GET /shop']],
  [[401, 403, 403, 403, 200, 200, 403, 403, 403, 200, 200, 404], [
    'GET /leaderboard', 'GET /feed', 'GET /awards', 'GET /classes/:id/classmates', 'GET /profiles/:userId']],
  [[401, 403, 404, 404, 200, 200, 404, 404, 404, 200, 200, 404], ['GET /notes/:id']],
  [[401, 403, 403, 403, 403, 200, 403, 403, 403, 200, 200, 404], ['POST /reports']],

  [[401, 403, 403, 403, 200, 200, 403, 403, 403, 403, 403, 403], ['GET /classes/:id/suggestions']],
  [[401, 403, 403, 200, 200, 200, 200, 403, 403, 403, 403, 403], ['GET /notes/preview']],
  [[401, 403, 403, 403, 403, 200, 403, 403, 403, 403, 403, 403], ['POST /notes', 'POST /posts']],
  [[401, 403, 404, 200, 200, 200, 404, 404, 404, 404, 404, 404], ['POST /notes/:id/read', 'POST /notes/:id/unpublish']],
  [[401, 403, 403, 200, 403, 200, 409, 403, 403, 403, 403, 403], ['POST /shop/buy']],
  [[401, 403, 200, 200, 403, 200, 200, 403, 403, 403, 403, 403], ['PATCH /me/profile', 'POST /classes/join', 'DELETE /classes/:id/request']],
  [[401, 403, 200, 200, 200, 200, 200, 403, 403, 403, 403, 403], ['GET /blocks']],
  [[401, 403, 404, 200, 200, 200, 404, 403, 403, 403, 403, 403], ['POST /blocks', 'DELETE /blocks/:id']],

  [[401, 403, 403, 403, 403, 403, 403, 200, 200, 200, 200, 200], ['GET /classes', 'POST /classes', 'GET /terms', 'GET /posts/pending', 'GET /props']],
  [[401, 403, 403, 403, 403, 403, 403, 403, 403, 200, 200, 404], [
    'GET /classes/:id', 'PATCH /classes/:id', 'POST /classes/:id/code', 'GET /classes/:id/members',
    'POST /classes/:id/members/approve', 'POST /classes/:id/members/reject', 'DELETE /classes/:id/members/:userId',
    'POST /posts/:id/approve', 'POST /posts/:id/reject', 'POST /posts/:id/undo-approval',
    'GET /classes/:id/homework', 'POST /classes/:id/homework', 'POST /classes/:id/homework/preview',
    'GET /classes/:id/assignment', 'DELETE /assignments/:id/students/:userId',
    'POST /classes/:id/sync', 'POST /classes/:id/export', 'GET /classes/:id/insights',
    'PUT /classes/:id/goal', 'DELETE /classes/:id/goal', 'GET /classes/:id/display', 'PUT /notes/:id/display']],

  [[401, 403, 403, 403, 403, 403, 403, 403, 200, 403, 200, 200], ['GET /reports', 'GET /reports/history', 'GET /suspensions']],
  [[401, 403, 403, 403, 403, 403, 403, 403, 200, 403, 200, 404], ['POST /reports/:id/resolve', 'DELETE /suspensions/:id']],

  [[401, 403, 403, 403, 403, 403, 403, 403, 403, 403, 403, 403], ['POST /schools']],
  [[401, 403, 403, 403, 403, 403, 403, 403, 403, 403, 200, 200], ['GET /school', 'PATCH /school', 'GET /staff', 'POST /staff', 'POST /terms', 'POST /images']],
  [[401, 403, 403, 403, 403, 403, 403, 403, 403, 403, 200, 404], [
    'PUT /terms/:id', 'DELETE /terms/:id', 'POST /shop/items', 'PATCH /shop/items/:id',
    'GET /awards/candidates', 'POST /awards', 'DELETE /awards/:id', 'POST /age-resets', 'POST /account-deletions']],
];

/** Sign-out and deletion end the caller's session, so the routes after them get a new one. */
const SESSION_ENDING_ROUTES = ['POST /auth/sign-out', 'DELETE /me'];

test('the table covers every registered route', () => {
  expect(ACCESS_TABLE.flatMap(([, routes]) => routes).sort()).toEqual(
    listRegisteredRoutes().sort(),
  );
});

test.each(Object.keys(CALLERS).map((name, columnIndex) => [name, columnIndex]))(
  '%s gets exactly what the table allows',
  async (name, columnIndex) => {
    const fixture = await createTestFixture(server);
    let caller = await CALLERS[name](fixture);

    const actual = {};
    for (const [route, input] of Object.entries(buildSampleRequests(fixture))) {
      actual[route] = (await caller.send(route, input)).status;
      if (SESSION_ENDING_ROUTES.includes(route) && actual[route] === 200)
        caller = await signIn(server, { ...caller, birthYear: null });
    }

    const expected = ACCESS_TABLE.flatMap(([statuses, routes]) =>
      routes.map((route) => [route, statuses[columnIndex]]),
    );
    expect(actual).toEqual(Object.fromEntries(expected));
  },
);
