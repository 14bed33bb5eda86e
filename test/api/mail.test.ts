import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { buildTransportUrl } from '../../server/outside/mailer';
import { fileReport, sendNote } from '../support/actions';
import { addStaff, createClassroom, createEmail, createSchool } from '../support/builders';
import { runTick, setUpServer } from '../support/setUpServer';

const messages = [];
let isAcceptingMail = true;

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onConnect: (_session, callback) =>
    callback(isAcceptingMail ? null : new Error('Service unavailable')),
  onData: async (stream, session, callback) => {
    messages.push({
      recipients: session.envelope.rcptTo.map(({ address }) => address),
      source: await readText(stream),
    });
    callback();
  },
});

const server = setUpServer(async () => {
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return { env: { SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}` } };
});
beforeEach(() => {
  isAcceptingMail = true;
});
afterAll(() => smtpServer.close());

const listMail = ({ email }) => messages.filter(({ recipients }) => recipients.includes(email));
const listCaseMail = (user) => listMail(user).filter(({ source }) => source.includes('/reports'));

async function waitForMailJobs() {
  await expect
    .poll(() =>
      server.query(`SELECT id FROM pgboss.job WHERE name LIKE '%mail' AND state < 'completed'`),
    )
    .toEqual([]);
}

test('an appointment is mailed, also when the appointee signs in first', async () => {
  const teacher = await addStaff(server, await createSchool(server), 'teacher');
  await expect
    .poll(() => listMail(teacher)[0]?.source)
    .toContain('Subject: Your teacher role on Upnod');
});

test("a school's name cannot add a mail header", async () => {
  const admin = await createSchool(server);
  await admin.call('PATCH /school', { body: { name: 'School\r\nBcc: other@school.example' } });
  const teacher = await addStaff(server, admin, 'teacher');
  await waitForMailJobs();

  const [{ recipients, source }] = listMail(teacher);
  expect(recipients).toEqual([teacher.email]);
  expect(source.split('\r\n\r\n')[0]).not.toContain('Bcc');
});

describe('a new case', () => {
  test('is mailed to moderators, not to admins', async () => {
    const classroom = await createClassroom(server);
    const moderator = await addStaff(server, classroom.admin, 'moderator');
    await fileReport(classroom, classroom.students[0], 'profile', classroom.students[1]);
    await waitForMailJobs();
    expect([listCaseMail(moderator).length, listCaseMail(classroom.admin).length]).toEqual([1, 0]);
  });

  test('is mailed to admins when there is no moderator, with no content', async () => {
    const classroom = await createClassroom(server);
    const note = await sendNote(classroom, ...classroom.students, { body: 'Hurtful' });
    await fileReport(classroom, classroom.students[1], 'note', note, { text: 'Hurtful' });
    await waitForMailJobs();
    expect(listCaseMail(classroom.admin)).toMatchObject([
      { source: expect.not.stringMatching(/Hurtful|Student\d/) },
    ]);
  });

  test('within 15 minutes of the last mail waits for the next one', async () => {
    const classroom = await createClassroom(server);
    const [a, b] = classroom.students;
    await fileReport(classroom, a, 'profile', b);
    await waitForMailJobs();
    await fileReport(classroom, b, 'profile', a);
    await waitForMailJobs();
    expect(listCaseMail(classroom.admin)).toHaveLength(1);

    server.clock.advanceHours(0.25);
    await runTick(server);
    await expect.poll(() => listCaseMail(classroom.admin)).toHaveLength(2);
  });
});

test("an outage shows on the admin's home until a retry succeeds", async () => {
  const admin = await createSchool(server);
  const getMailStatus = async () => (await admin.call('GET /school')).mailStatus;
  const email = createEmail();

  isAcceptingMail = false;
  await admin.call('POST /staff', { body: { email, role: 'teacher' } });
  await expect.poll(getMailStatus).toBe('failing');

  isAcceptingMail = true;
  await expect.poll(getMailStatus).toBe('ok');
  expect(listMail({ email })).toHaveLength(1);
});

test.each([
  ['smtp://user:password@mail.school.example:587', 'true'],
  ['smtp://127.0.0.1:25', null],
])('for %s requireTLS is %s', (smtpUrl, expected) => {
  expect(new URL(buildTransportUrl(smtpUrl)).searchParams.get('requireTLS')).toBe(expected);
});
