import { randomUUID } from 'node:crypto';

import { createApiClient } from '../../dev/apiClient';

export const SPRING_TERM = { name: 'Spring term', startDate: '2027-01-04', endDate: '2027-03-26' };
export const SUMMER_TERM = { name: 'Summer term', startDate: '2027-04-12', endDate: '2027-07-16' };

export function createEmail() {
  return `user-${randomUUID().slice(0, 13)}@school.example`;
}

/** Signs in through the API. `birthYear: null` stops before the age check. */
export async function signIn(
  server,
  { email = createEmail(), name = 'Test User', birthYear = 2010, claims = {} } = {},
) {
  const idToken = await server.issuer.createIdToken({ email, name }, claims);
  const { token } = await createApiClient(server.url).call('POST /auth/google', {
    body: { idToken },
  });
  const client = createApiClient(server.url, token);
  if (birthYear) await client.call('POST /auth/birth-year', { body: { birthYear } });
  const { user } = await client.call('GET /me');
  return { ...client, id: user.id, email, name, serverUrl: server.url };
}

export async function createSchool(server, { timeZone = 'UTC', term = SPRING_TERM } = {}) {
  const admin = await signIn(server, {
    email: server.takeAdminEmail(),
    name: 'Ada Admin',
    birthYear: 1980,
  });
  await admin.call('POST /schools', { body: { name: 'Test School', timeZone, term } });
  return admin;
}

export async function addStaff(server, admin, role, name = `Test ${role}`) {
  const email = createEmail();
  await admin.call('POST /staff', { body: { email, role } });
  return signIn(server, { email, name, birthYear: 1985 });
}

export async function addClass(teacher, name = 'Biology 9B', students = []) {
  const { id, code } = await teacher.call('POST /classes', { body: { name } });
  const classroom = { classId: id, code, teacher };
  await enrollStudents(classroom, students);
  return classroom;
}

export async function enrollStudents({ classId, code, teacher }, students) {
  if (students.length === 0) return;
  for (const student of students) await student.call('POST /classes/join', { body: { code } });
  await teacher.call('POST /classes/:id/members/approve', {
    params: { id: classId },
    body: { userIds: students.map((student) => student.id) },
  });
}

/** Builds a school with one class. `students` is a count, or a list of `signIn` options. */
export async function createClassroom(server, { students: logins = 2, ...schoolOptions } = {}) {
  const admin = await createSchool(server, schoolOptions);
  const teacher = await addStaff(server, admin, 'teacher', 'Tess Teacher');
  const options = Array.isArray(logins)
    ? logins
    : Array.from({ length: logins }, (_, index) => ({ name: `Student${index + 1} Test` }));
  const students = await Promise.all(options.map((login) => signIn(server, login)));
  return { ...(await addClass(teacher, 'Biology 9B', students)), admin, students };
}
