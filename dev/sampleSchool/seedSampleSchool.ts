import type { TermInput } from '../../contract/schools';
import type { Submission } from '../../server/outside/classroomSource';
import { startServer } from '../../server/startServer';
import { jsonClassroomSource } from '../classroom/jsonClassroomSource';
import type { LocalIssuer } from '../issuer/startLocalIssuer';
import { getCyclicItem } from '../seededRandom';
import { sendRandomNotes, sendSampleNote, submitSamplePost } from './classActivity';
import {
  ADMIN_NAME,
  createLogin,
  MODERATOR_NAME,
  SAMPLE_CLASSES,
  STUDENT_NAMES,
  TEACHER_NAMES,
  WAITING_STUDENT_NAMES,
} from './people';
import { formatRelativeDate, Simulation, type SampleClass } from './simulation';
import {
  awardLastTermsWinners,
  createSampleCases,
  linkSampleCourse,
  payWeeklyHomework,
  prepareDisplay,
} from './staffActivity';
import { decorateProfiles } from './studentProfiles';
import { SAMPLE_NOTES } from './texts';

// The first week belongs to the previous term.
const WEEK_COUNT = 7;
const STAFF_AGE = 40;
const STUDENT_AGE = 15;

/** Fills an empty database through the API, with activity dated relative to today. */
export async function seedSampleSchool(
  env: Record<string, string>,
  issuer: LocalIssuer,
): Promise<void> {
  const simulation = new Simulation(issuer);
  const server = await startServer(
    { ...env, PORT: '0', LOG_LEVEL: 'warn' },
    {
      issuer: issuer.url,
      now: () => simulation.time,
      classroomSource: { listSubmissions: listFirstAssignment },
    },
  );
  simulation.serverUrl = server.url;

  try {
    simulation.setDaysAgo(WEEK_COUNT * 7);
    await signInEveryone(simulation);
    await createSchool(simulation);
    const classes = await createClasses(simulation);
    for (let weekIndex = 0; weekIndex < WEEK_COUNT; weekIndex += 1) {
      await simulateWeek(simulation, classes, weekIndex);
    }
    const biology = getCyclicItem(classes, 0);
    await awardLastTermsWinners(simulation, classes);
    await decorateProfiles(simulation);
    await createSampleCases(simulation, biology);
    await simulateToday(simulation, biology);
    for (const sampleClass of classes) await prepareDisplay(simulation, sampleClass);
  } finally {
    await server.close();
  }
}

/** The seed syncs only the first assignment, which leaves the rest for "Sync homework now". */
async function listFirstAssignment(courseId: string): Promise<Submission[]> {
  const submissions = await jsonClassroomSource.listSubmissions(courseId);
  return submissions.filter(({ assignmentId }) => assignmentId === submissions[0]?.assignmentId);
}

async function signInEveryone(simulation: Simulation): Promise<void> {
  await simulation.signIn([ADMIN_NAME, MODERATOR_NAME, ...TEACHER_NAMES], STAFF_AGE);
  await simulation.signIn([...STUDENT_NAMES, ...WAITING_STUDENT_NAMES], STUDENT_AGE);
}

async function createSchool(simulation: Simulation): Promise<void> {
  const admin = simulation.getUser(ADMIN_NAME);
  const buildTerm = (name: string, startOffset: number, endOffset: number): TermInput => ({
    name,
    startDate: formatRelativeDate(startOffset),
    endDate: formatRelativeDate(endOffset),
  });

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await admin.call('POST /schools', {
    body: { name: 'Riverside School', timeZone, term: buildTerm('Autumn term', -120, -43) },
  });
  await admin.call('PATCH /school', {
    body: { safeguardingContact: 'Ms Clarke, room 12, at any break time' },
  });
  await admin.call('POST /terms', { body: buildTerm('Spring term', -42, 45) });
  await admin.call('POST /terms', { body: buildTerm('Summer term', 60, 140) });

  await admin.call('POST /staff', {
    body: { email: createLogin(MODERATOR_NAME).email, role: 'moderator' },
  });
  for (const name of TEACHER_NAMES) {
    await admin.call('POST /staff', { body: { email: createLogin(name).email, role: 'teacher' } });
  }
}

async function createClasses(simulation: Simulation): Promise<SampleClass[]> {
  const classes: SampleClass[] = [];
  for (const { name, teacherName, studentNames } of SAMPLE_CLASSES) {
    const teacher = simulation.getUser(teacherName);
    const students = studentNames.map((studentName) => simulation.getUser(studentName));
    const { id, code } = await teacher.call('POST /classes', { body: { name } });

    for (const student of students) await student.call('POST /classes/join', { body: { code } });
    await teacher.call('POST /classes/:id/members/approve', {
      params: { id },
      body: { userIds: students.map((student) => student.id) },
    });
    classes.push({ classId: id, code, teacherName, studentNames });
  }
  return classes;
}

async function simulateWeek(
  simulation: Simulation,
  classes: SampleClass[],
  weekIndex: number,
): Promise<void> {
  // Sessions would expire over the simulated weeks.
  await signInEveryone(simulation);

  for (let dayIndex = 0; dayIndex < 5; dayIndex += 1) {
    simulation.setDaysAgo((WEEK_COUNT - weekIndex) * 7 - dayIndex - 1);
    for (const sampleClass of classes) {
      const notesPerStudent = 0.1 + weekIndex * 0.03 + simulation.random() * 0.15;
      await sendRandomNotes(
        simulation,
        sampleClass,
        sampleClass.studentNames.length * notesPerStudent,
      );
    }
  }
  for (const sampleClass of classes) {
    await payWeeklyHomework(simulation, sampleClass, weekIndex);
    const post = await submitSamplePost(simulation, sampleClass, weekIndex);
    await simulation
      .getUser(sampleClass.teacherName)
      .call('POST /posts/:id/approve', { params: post });
  }
}

async function simulateToday(simulation: Simulation, biology: SampleClass): Promise<void> {
  simulation.setMinutesAgo(130);
  await linkSampleCourse(simulation, biology);
  const { items } = await simulation.getUser('Maya Okafor').call('GET /shop');
  await sendSampleNote(simulation, biology, 'Maya Okafor', 'Noor Haddad', {
    ...getCyclicItem(SAMPLE_NOTES, 6),
    gifItemId: items.find(({ kind, owned }) => kind === 'gif' && owned)?.id,
  });
  for (const index of [7, 8, 9]) await submitSamplePost(simulation, biology, index);
  for (const name of WAITING_STUDENT_NAMES) {
    await simulation.getUser(name).call('POST /classes/join', { body: { code: biology.code } });
  }

  simulation.setMinutesAgo(70);
  await sendSampleNote(
    simulation,
    biology,
    'Jonas Lind',
    'Priya Nair',
    getCyclicItem(SAMPLE_NOTES, 1),
  );
  await sendSampleNote(simulation, biology, 'Noor Haddad', 'Maya Okafor', {
    ...getCyclicItem(SAMPLE_NOTES, 2),
    visibility: 'private',
  });
  simulation.setMinutesAgo(4);
  await sendSampleNote(
    simulation,
    biology,
    'Amara Diallo',
    'Theo Brandt',
    getCyclicItem(SAMPLE_NOTES, 0),
  );
}
