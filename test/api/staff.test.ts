import { expect, test } from 'vitest';

import {
  addStaff,
  createClassroom,
  createEmail,
  createSchool,
  signIn,
  SPRING_TERM,
} from '../support/builders';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const NEW_SCHOOL = { name: 'School', timeZone: 'UTC', term: SPRING_TERM };

function appoint(admin, { email }, role) {
  return admin.send('POST /staff', { body: { email, role } });
}

async function getRole(user) {
  return (await user.call('GET /me')).user.role;
}

test('an address outside ADMIN_EMAILS cannot create a school', async () => {
  const user = await signIn(server);
  expect((await user.send('POST /schools', { body: NEW_SCHOOL })).status).toBe(403);
});

test('creating a school makes its creator the admin', async () => {
  expect(await getRole(await createSchool(server))).toBe('admin');
});

test('a school needs a real time zone', async () => {
  await expect(createSchool(server, { timeZone: 'Mars/Olympus' })).rejects.toThrow('400');
});

test('an appointment made before the first sign-in applies at sign-in', async () => {
  const admin = await createSchool(server);
  const email = createEmail();
  await appoint(admin, { email: ` ${email.toUpperCase()} ` }, 'moderator');
  expect(await getRole(await signIn(server, { email }))).toBe('moderator');
});

test('an appointment applies at once to a signed-in user', async () => {
  const user = await signIn(server);
  await appoint(await createSchool(server), user, 'teacher');
  expect(await getRole(user)).toBe('teacher');
});

test('a revoked invitation does not apply', async () => {
  const admin = await createSchool(server);
  const email = createEmail();
  await appoint(admin, { email }, 'teacher');
  await appoint(admin, { email }, 'student');
  expect(await getRole(await signIn(server, { email }))).toBe('student');
});

test('a demoted teacher does not regain the role by signing in', async () => {
  const { admin, teacher } = await createClassroom(server, { students: 0 });
  await appoint(admin, teacher, 'student');
  const account = await (await signIn(server, { email: teacher.email })).call('GET /me');
  expect(account).toMatchObject({ user: { role: 'student' }, classes: [] });
});

test('an active class member cannot be appointed', async () => {
  const { admin, students } = await createClassroom(server, { students: 1 });
  expect((await appoint(admin, students[0], 'teacher')).status).toBe(409);
});

test("another school's staff cannot be appointed", async () => {
  const otherAdmin = await createSchool(server);
  expect((await appoint(await createSchool(server), otherAdmin, 'student')).status).toBe(409);
});

test('the last admin cannot be demoted', async () => {
  const admin = await createSchool(server);
  expect((await appoint(admin, admin, 'teacher')).body.code).toBe('last_admin');
});

test('two admins who demote themselves concurrently leave one admin', async () => {
  const first = await createSchool(server);
  const second = await addStaff(server, first, 'admin');
  await Promise.all([appoint(first, first, 'teacher'), appoint(second, second, 'teacher')]);
  expect([await getRole(first), await getRole(second)].sort()).toEqual(['admin', 'teacher']);
});

test('a moderator can be made the teacher of a class', async () => {
  const { admin, classId } = await createClassroom(server, { students: 1 });
  const moderator = await addStaff(server, admin, 'moderator');
  await admin.call('PATCH /classes/:id', {
    params: { id: classId },
    body: { teacherIds: [moderator.id] },
  });
  expect(
    (await moderator.call('GET /classes/:id/members', { params: { id: classId } })).items,
  ).toHaveLength(1);
});
