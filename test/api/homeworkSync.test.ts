import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { payHomework } from '../support/actions';
import { addClass, createClassroom, signIn, SUMMER_TERM } from '../support/builders';
import { getTopIds, getTotals, listIds, listNotifications } from '../support/queries';
import { setUpServer } from '../support/setUpServer';

const listSubmissions = vi.fn();
const appendRows = vi.fn();
const server = setUpServer({
  parts: { classroomSource: { listSubmissions }, sheetSink: { appendRows } },
});

beforeEach(async () => {
  listSubmissions.mockReset().mockResolvedValue([]);
  appendRows.mockReset();
  // These tests sync by hand; a scheduled sync would add rows of its own.
  await server.query('DELETE FROM pgboss.schedule; DELETE FROM pgboss.job');
});

function linkCourse({ classId, teacher }, classroomCourseId = 'course') {
  return teacher.call('PATCH /classes/:id', {
    params: { id: classId },
    body: { classroomCourseId },
  });
}

async function createLinkedClassroom(students = 1) {
  const classroom = await createClassroom(server, { students });
  await linkCourse(classroom);
  return classroom;
}

function syncClass({ classId, teacher }, submissions) {
  if (submissions) listSubmissions.mockResolvedValue(submissions);
  return teacher.call('POST /classes/:id/sync', { params: { id: classId } });
}

function getOverview({ classId, teacher }) {
  return teacher.call('GET /classes/:id/homework', { params: { id: classId } });
}

function buildSubmission({ email }, fields = {}) {
  return { assignmentId: 'cells', email, state: 'TURNED_IN', ...fields };
}

test.each([
  [{}, 10],
  [{ state: 'RETURNED', late: false }, 10],
  [{ late: true }, 0],
  [{ state: 'CREATED' }, 0],
  [{ state: 'RECLAIMED_BY_STUDENT' }, 0],
  [{ submittedAt: '2027-01-04T00:00:00Z' }, 10],
  [{ submittedAt: '2027-01-03T23:59:00Z' }, 0],
])('a submission with %o pays %i, and the result is ok', async (fields, kudos) => {
  const classroom = await createLinkedClassroom();
  expect(
    (await syncClass(classroom, [buildSubmission(classroom.students[0], fields)])).result,
  ).toBe('ok');
  expect(await getTotals(classroom.students)).toEqual([kudos]);
});

test('addresses match whatever their case and outer spaces', async () => {
  const classroom = await createLinkedClassroom();
  await syncClass(classroom, [
    buildSubmission({ email: ` ${classroom.students[0].email.toUpperCase()} ` }),
  ]);
  expect(await getTotals(classroom.students)).toEqual([10]);
});

test('a sync pays in hand-in order', async () => {
  const classroom = await createLinkedClassroom(3);
  const [a, b, c] = classroom.students;
  await syncClass(classroom, [
    buildSubmission(a),
    buildSubmission(b, { submittedAt: '2027-01-06T10:00:00Z' }),
    buildSubmission(c, { submittedAt: '2027-01-06T10:30:00+01:00' }),
  ]);
  expect(await getTopIds(classroom)).toEqual(listIds([c, b, a]));
});

test('a student gets one notification per sync', async () => {
  const classroom = await createLinkedClassroom();
  const [student] = classroom.students;
  await syncClass(
    classroom,
    Array.from({ length: 1200 }, () => buildSubmission(student, { assignmentId: randomUUID() })),
  );
  expect(await listNotifications(student)).toMatchObject([
    { body: expect.stringContaining('12000 Kudos') },
  ]);
});

describe('an assignment pays once', () => {
  test('across ten concurrent syncs', async () => {
    const classroom = await createLinkedClassroom(2);
    await Promise.all(
      Array.from({ length: 10 }, () =>
        syncClass(
          classroom,
          classroom.students.map((student) => buildSubmission(student)),
        ),
      ),
    );
    expect(await getTotals(classroom.students)).toEqual([10, 10]);
  });

  test('across two classes linked to one course', async () => {
    const first = await createLinkedClassroom();
    const second = await addClass(first.teacher, 'Second', first.students);
    await linkCourse(second);
    await Promise.all(
      [first, second].map((classroom) =>
        syncClass(classroom, [buildSubmission(first.students[0])]),
      ),
    );
    expect(await getTotals(first.students)).toEqual([10]);
  });

  test('across relinking', async () => {
    const classroom = await createLinkedClassroom();
    await syncClass(classroom, [buildSubmission(classroom.students[0])]);
    await linkCourse(classroom, null);
    await linkCourse(classroom);
    await syncClass(classroom);
    expect(await getTotals(classroom.students)).toEqual([10]);
  });

  test('and a later late mark takes nothing back', async () => {
    const classroom = await createLinkedClassroom();
    await syncClass(classroom, [buildSubmission(classroom.students[0])]);
    await syncClass(classroom, [buildSubmission(classroom.students[0], { late: true })]);
    expect(await getTotals(classroom.students)).toEqual([10]);
  });
});

describe('in the next term', () => {
  async function syncAcrossTerms(secondFields) {
    const classroom = await createLinkedClassroom();
    await classroom.admin.call('POST /terms', { body: SUMMER_TERM });
    await syncClass(classroom, [buildSubmission(classroom.students[0])]);
    server.clock.set('2027-04-12T12:00:00Z');
    await syncClass({ ...classroom, teacher: await signIn(server, classroom.teacher) }, [
      buildSubmission(classroom.students[0], secondFields),
    ]);
    return getTotals([await signIn(server, classroom.students[0])]);
  }

  test('paid work does not pay again', async () => {
    expect(await syncAcrossTerms({})).toEqual([0]);
  });

  test('work handed in since the last good sync pays', async () => {
    expect(
      await syncAcrossTerms({ assignmentId: 'osmosis', submittedAt: '2027-04-11T20:00:00Z' }),
    ).toEqual([10]);
  });
});

describe('after homework was paid by hand this term', () => {
  async function createBaseline() {
    const classroom = await createClassroom(server, { students: 1 });
    await payHomework(classroom, classroom.students, 'Cells');
    await linkCourse(classroom);
    await syncClass(classroom, [buildSubmission(classroom.students[0])]);
    return classroom;
  }

  test('what the first sync finds never pays', async () => {
    const classroom = await createBaseline();
    await syncClass(classroom);
    expect(await getTotals(classroom.students)).toEqual([10]);
  });

  test('later work pays', async () => {
    const classroom = await createBaseline();
    await syncClass(classroom, [
      buildSubmission(classroom.students[0], { assignmentId: 'osmosis' }),
    ]);
    expect(await getTotals(classroom.students)).toEqual([20]);
  });

  test('the linked class accepts no tick-list', async () => {
    const classroom = await createBaseline();
    await expect(payHomework(classroom, classroom.students)).rejects.toThrow('class_linked');
  });
});

describe('result', () => {
  test.each([
    [
      'an unmatched student',
      buildSubmission({ email: 'visitor@school.example' }),
      'visitor@school.example',
    ],
    ['a null row', null, '1 malformed row'],
    [
      'a late flag that is not a boolean',
      buildSubmission({ email: 'a@school.example' }, { late: 'no' }),
      '1 malformed row',
    ],
  ])('is partial for %s, and the other rows pay', async (_, row, expectedText) => {
    const classroom = await createLinkedClassroom();
    const outcome = await syncClass(classroom, [row, buildSubmission(classroom.students[0])]);
    expect(outcome).toEqual({ result: 'partial', message: expect.stringContaining(expectedText) });
    expect(await getTotals(classroom.students)).toEqual([10]);
  });

  test('is partial when the sheet fails, and the last sync time moves', async () => {
    const classroom = await createLinkedClassroom();
    appendRows.mockRejectedValue(new Error('Quota exceeded'));
    await syncClass(classroom, []);
    expect(await getOverview(classroom)).toMatchObject({
      lastSyncAt: '2027-01-07T12:00:00.000Z',
      syncLog: [{ result: 'partial' }],
    });
  });

  test.each([
    ['throws', () => Promise.reject(new Error('Forbidden'))],
    ['returns no array', async () => ({ rows: [] })],
    ['hangs for 60 s', () => new Promise(() => {})],
  ])(
    'is failed when the source %s, and the last sync time stays',
    { timeout: 120_000 },
    async (_, implementation) => {
      const classroom = await createLinkedClassroom();
      listSubmissions.mockImplementation(implementation);
      await syncClass(classroom);
      expect(await getOverview(classroom)).toMatchObject({
        lastSyncAt: null,
        syncLog: [{ result: 'failed', isRunning: false }],
      });
    },
  );
});

test("a sync ends by appending the class's rows to the sheet", async () => {
  const classroom = await createLinkedClassroom();
  await syncClass(classroom, [buildSubmission(classroom.students[0])]);
  expect(appendRows).toHaveBeenCalledExactlyOnceWith([
    {
      term: 'Spring term',
      class: 'Biology 9B',
      name: 'Student1 Test',
      kudos: 10,
      props: 0,
      total: 10,
      timestamp: '2027-01-07T12:00:00.000Z',
    },
  ]);
});
