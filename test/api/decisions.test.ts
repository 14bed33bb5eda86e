import { describe, expect, test } from 'vitest';

import {
  attemptNote,
  fileReport,
  payHomework,
  publishPost,
  resolveCase,
  sendNote,
  suspendStudent,
} from '../support/actions';
import { addClass, addStaff, createClassroom } from '../support/builders';
import {
  findTablesContaining,
  getLeaderboard,
  getTotals,
  listNotifications,
  listSortedStatuses,
} from '../support/queries';
import { runTick, setUpServer } from '../support/setUpServer';
import { connectSocket } from '../support/sockets';

const server = setUpServer();

/** A note from `author` to `recipient`, reported by `first` and then by `second`. */
async function createReportedNote() {
  const classroom = await createClassroom(server, { students: 4 });
  const [author, recipient, first, second] = classroom.students;
  const note = await sendNote(classroom, author, recipient);
  const reports = [
    await fileReport(classroom, first, 'note', note),
    await fileReport(classroom, second, 'note', note),
  ];
  return { ...classroom, author, first, second, reports };
}

test.each([
  ['hide', [0, 1, 5, 0]],
  ['dismiss', [2, 1, 0, 0]],
])('after %s the author, recipient and two reporters have %j', async (action, totals) => {
  const classroom = await createReportedNote();
  await resolveCase(classroom, classroom.reports[1], action);
  expect(await getTotals(classroom.students)).toEqual(totals);
});

test('of two concurrent decisions, one gets 409', async () => {
  const classroom = await createReportedNote();
  const moderator = await addStaff(server, classroom.admin, 'moderator');
  const input = { params: classroom.reports[0], body: { action: 'hide' } };
  const responses = await Promise.all(
    [moderator, classroom.admin].map((staff) => staff.send('POST /reports/:id/resolve', input)),
  );
  expect(listSortedStatuses(responses)).toEqual([200, 409]);
});

test('nobody is paid when a teacher reported first', async () => {
  const classroom = await createClassroom(server);
  const [author, reporter] = classroom.students;
  await fileReport(classroom, classroom.teacher, 'profile', author);
  await resolveCase(classroom, await fileReport(classroom, reporter, 'profile', author), 'hide');
  expect(await getTotals([classroom.teacher, reporter])).toEqual([0, 0]);
});

test('the reporter is paid in the class that they reported from', async () => {
  const maths = await createClassroom(server);
  const english = await addClass(maths.teacher, 'English', maths.students);
  const [author, reporter] = maths.students;
  await resolveCase(maths, await fileReport(english, reporter, 'profile', author), 'hide');
  expect((await getLeaderboard(english, reporter)).me.total).toBe(5);
});

test('the history says who decided what', async () => {
  const classroom = await createReportedNote();
  await resolveCase(classroom, classroom.reports[0], 'suspend', 7);
  expect((await classroom.admin.call('GET /reports/history')).items).toMatchObject([
    { decision: { action: 'suspend', days: 7, reviewerName: 'Ada Admin' } },
  ]);
});

test("a report's copy and text are erased 30 days after the decision", async () => {
  const classroom = await createClassroom(server);
  const post = await publishPost(classroom, classroom.students[0], { title: 'Retention marker' });
  await resolveCase(
    classroom,
    await fileReport(classroom, classroom.students[1], 'post', post, { text: 'Retention marker' }),
    'hide',
  );

  server.clock.advanceHours(30 * 24 - 1);
  await runTick(server);
  expect(await findTablesContaining(server, 'Retention marker')).toContain('reports');
  server.clock.advanceHours(1);
  await runTick(server);
  expect(await findTablesContaining(server, 'Retention marker')).not.toContain('reports');
});

describe('notices', () => {
  test('report:resolved reaches each reporter', async () => {
    const classroom = await createReportedNote();
    const clients = [await connectSocket(classroom.first), await connectSocket(classroom.second)];
    await resolveCase(classroom, classroom.reports[0], 'hide');
    for (const [index, client] of clients.entries()) {
      await expect
        .poll(() => client.listPayloads('report:resolved'))
        .toEqual([{ id: classroom.reports[index].id, status: 'upheld' }]);
    }
  });

  test('the author of public content learns what was hidden, not who reported it', async () => {
    const classroom = await createReportedNote();
    await resolveCase(classroom, classroom.reports[0], 'hide');
    expect(await listNotifications(classroom.author)).toMatchObject([
      { body: 'Your public note “Thanks for your help!” broke the class rules.' },
    ]);
  });

  test('the author of a private note gets none', async () => {
    const classroom = await createClassroom(server);
    const note = await sendNote(classroom, ...classroom.students, { visibility: 'private' });
    await resolveCase(
      classroom,
      await fileReport(classroom, classroom.students[1], 'note', note),
      'hide',
    );
    expect(await listNotifications(classroom.students[0])).toEqual([]);
  });
});

describe('suspension', () => {
  async function createSuspension(days = 3) {
    const classroom = await createClassroom(server);
    await suspendStudent(classroom, classroom.students[0], days);
    return classroom;
  }

  test.each([undefined, 0, 31])('of %s days gets 400', async (days) => {
    const classroom = await createReportedNote();
    await expect(resolveCase(classroom, classroom.reports[0], 'suspend', days)).rejects.toThrow(
      '400',
    );
  });

  test('rejects a write with the reason and the end time', async () => {
    const classroom = await createSuspension();
    expect(await attemptNote(classroom, ...classroom.students)).toMatchObject({
      status: 403,
      body: { message: 'Your account is suspended until 2027-01-10 12:00 UTC. Reason: bullying.' },
    });
  });

  test('lets points arrive', async () => {
    const classroom = await createSuspension();
    const [suspended, classmate] = classroom.students;
    await sendNote(classroom, classmate, suspended);
    await payHomework(classroom, [suspended]);
    expect(await getTotals([suspended])).toEqual([11]);
  });

  test('ends after its days of elapsed time', async () => {
    const classroom = await createSuspension();
    server.clock.advanceHours(72);
    expect((await attemptNote(classroom, ...classroom.students)).status).toBe(200);
  });

  test('can be lifted early', async () => {
    const classroom = await createSuspension();
    const [{ id }] = (await classroom.admin.call('GET /suspensions')).items;
    await classroom.admin.call('DELETE /suspensions/:id', { params: { id } });
    expect((await attemptNote(classroom, ...classroom.students)).status).toBe(200);
  });

  test('is not shortened by a later, shorter one', async () => {
    const classroom = await createSuspension(30);
    const [suspended, classmate] = classroom.students;
    await resolveCase(
      classroom,
      await fileReport(classroom, classmate, 'profile', suspended),
      'suspend',
      1,
    );
    expect((await suspended.call('GET /me')).user.suspension.until).toBe(
      '2027-02-06T12:00:00.000Z',
    );
  });
});
