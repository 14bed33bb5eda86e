import fc from 'fast-check';
import { expect, test } from 'vitest';

import { attemptNote, attemptPurchase, buildPost, buildReport } from '../support/actions';
import { auditDatabase } from '../support/audit';
import { addClass, createClassroom } from '../support/builders';
import { setUpServer } from '../support/setUpServer';
import { START_TIME } from '../support/testServer';

const SEED = 2027;
const STUDENT_COUNT = 8;
// Under the 30 days that a session lasts.
const MAX_ELAPSED_HOURS = 28 * 24;

const CAPS = {
  'a sender earns for at most five notes a day': `SELECT user_id FROM point_events
    WHERE reason = 'note_exchange' AND amount = 2
    GROUP BY user_id, anonymous_id, (created_at AT TIME ZONE 'UTC')::date HAVING count(*) > 5`,
  'a repeat within 24 hours pays nothing': `SELECT later.id FROM notes AS earlier
    JOIN notes AS later USING (from_id, to_id) JOIN point_events ON source_id = later.id::text
    WHERE later.seq > earlier.seq AND later.created_at < earlier.created_at + interval '24 hours'`,
  'a case pays one reporter': `SELECT source_id FROM point_events
    WHERE reason = 'report_upheld' AND source_id IS NOT NULL GROUP BY 1 HAVING count(*) > 1`,
  'an earning has a value from the table': `SELECT id FROM point_events WHERE reason <> 'adjustment'
    AND (reason, type, amount) NOT IN (('homework_on_time', 'kudos', 10), ('note_exchange', 'kudos', 2),
      ('note_exchange', 'kudos', 1), ('post_approved', 'props', 5), ('report_upheld', 'props', 5))`,
};

let submissions = [];
const server = setUpServer({
  parts: { classroomSource: { listSubmissions: async () => submissions } },
});

function pickItem(items, index) {
  return items[index % items.length] ?? { id: crypto.randomUUID() };
}

async function recordCreated(createdItems, request) {
  const response = await request;
  if (response.status === 200) createdItems.push(response.body);
  return response;
}

/** Each takes the school, a student, a class and a number that selects whatever else it needs. */
const ACTIONS = {
  sendNotes: ({ students, notes }, student, classroom, number) =>
    Promise.all(
      students
        .slice(number % STUDENT_COUNT)
        .map((recipient) => recordCreated(notes, attemptNote(classroom, student, recipient))),
    ),
  submitPost: ({ posts }, student, classroom) =>
    recordCreated(posts, student.send('POST /posts', { body: buildPost(classroom) })),
  approvePost: ({ admin, posts }, _student, _classroom, number) =>
    admin.send('POST /posts/:id/approve', { params: pickItem(posts, number) }),
  undoApproval: ({ admin, posts }, _student, _classroom, number) =>
    admin.send('POST /posts/:id/undo-approval', { params: pickItem(posts, number) }),
  fileReport: ({ notes, posts, reports }, student, classroom, number) => {
    const [targetType, targets] = number % 2 ? ['note', notes] : ['post', posts];
    return recordCreated(
      reports,
      student.send('POST /reports', {
        body: buildReport(classroom, targetType, pickItem(targets, number)),
      }),
    );
  },
  resolveCase: ({ admin, reports }, _student, _classroom, number) =>
    admin.send('POST /reports/:id/resolve', {
      params: pickItem(reports, number),
      body: { action: pickItem(['hide', 'dismiss', 'suspend'], number), days: 1 },
    }),
  buyItem: ({ items }, student, _classroom, number) =>
    attemptPurchase(student, pickItem(items, number)),
  tickHomework: ({ admin, classrooms }, student, _classroom, number) =>
    admin.send('POST /classes/:id/homework', {
      params: { id: classrooms[0].classId },
      body: { assignment: `Week ${number % 3}`, userIds: [student.id] },
    }),
  syncHomework: ({ admin, classrooms }, student, _classroom, number) => {
    submissions.push({
      assignmentId: String(number % 3),
      email: student.email,
      state: 'TURNED_IN',
      late: number % 5 === 0,
    });
    return admin.send('POST /classes/:id/sync', { params: { id: classrooms[1].classId } });
  },
  removeStudent: ({ admin }, student, { classId }) =>
    admin.send('DELETE /classes/:id/members/:userId', {
      params: { id: classId, userId: student.id },
    }),
  restoreStudent: ({ admin }, student, { classId }) =>
    admin.send('POST /classes/:id/members/approve', {
      params: { id: classId },
      body: { userIds: [student.id] },
    }),
  deleteAccount: (_school, student, _classroom, number) =>
    number % 3 === 0 ? student.send('DELETE /me') : [],
  passTime: (school, _student, _classroom, number) => {
    const hours = Math.min(number, MAX_ELAPSED_HOURS - school.elapsedHours);
    school.elapsedHours += hours;
    server.clock.advanceHours(hours);
    return [];
  },
};

async function createSchoolWithShortTerms() {
  server.clock.set(START_TIME);
  submissions = [];
  const term = { name: 'First', startDate: '2027-01-04', endDate: '2027-01-09' };
  const first = await createClassroom(server, { students: STUDENT_COUNT, term });
  const { admin, students } = first;
  await admin.call('POST /terms', {
    body: { name: 'Second', startDate: '2027-01-11', endDate: '2027-03-01' },
  });

  const linked = await addClass(admin, 'Linked', students);
  await admin.call('PATCH /classes/:id', {
    params: { id: linked.classId },
    body: { classroomCourseId: linked.classId },
  });
  const items = (await admin.call('GET /shop')).items.slice(0, 10);
  return {
    admin,
    students,
    classrooms: [first, linked],
    items,
    notes: [],
    posts: [],
    reports: [],
    elapsedHours: 0,
  };
}

const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'sendNotes', 'fileReport'),
  studentIndex: fc.nat(STUDENT_COUNT - 1),
  classIndex: fc.nat(1),
  number: fc.nat(60),
});

test(
  'the audit and the caps hold after every step of a random school history',
  { timeout: 180_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 100, maxLength: 100 }),
      async (steps) => {
        const school = await createSchoolWithShortTerms();
        for (const { action, studentIndex, classIndex, number } of steps) {
          const responses = [
            await ACTIONS[action](
              school,
              school.students[studentIndex],
              school.classrooms[classIndex],
              number,
            ),
          ].flat();
          expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
          expect(await auditDatabase(server.env.DATABASE_URL, CAPS)).toEqual({});
        }
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: 5, endOnFailure: true });

    const reasons = await server.query('SELECT DISTINCT reason FROM point_events');
    expect(reasons, 'the histories reach every kind of event').toHaveLength(5);
  },
);
