import type { Created } from '../../contract/common';
import type { NewReport } from '../../contract/moderation';
import { getCyclicItem } from '../seededRandom';
import { sendSampleNote } from './classActivity';
import { ADMIN_NAME, MODERATOR_NAME } from './people';
import type { SampleClass, Simulation } from './simulation';
import { ASSIGNMENT_NAMES } from './texts';

const ON_TIME_PROBABILITY = 0.85;
const GOAL_POINTS_PER_STUDENT = 100;
const PRIZES = [
  'Science museum tickets',
  'First in the lunch queue for a week',
  'A book of your choice',
];

export async function payWeeklyHomework(
  simulation: Simulation,
  sampleClass: SampleClass,
  weekIndex: number,
): Promise<void> {
  const onTimeNames = sampleClass.studentNames.filter(
    () => simulation.random() < ON_TIME_PROBABILITY,
  );
  await simulation.getUser(sampleClass.teacherName).call('POST /classes/:id/homework', {
    params: { id: sampleClass.classId },
    body: {
      assignment: getCyclicItem(ASSIGNMENT_NAMES, weekIndex),
      userIds: onTimeNames.map((name) => simulation.getUser(name).id),
    },
  });
}

export async function awardLastTermsWinners(
  simulation: Simulation,
  classes: SampleClass[],
): Promise<void> {
  const admin = simulation.getUser(ADMIN_NAME);
  const termId = getCyclicItem((await admin.call('GET /terms')).items, 0).id;

  for (const [index, { classId }] of classes.entries()) {
    const candidates = await admin.call('GET /awards/candidates', { query: { classId, termId } });
    const { userId } = getCyclicItem(candidates.items, 0);
    await admin.call('POST /awards', {
      body: { classId, termId, userId, prize: getCyclicItem(PRIZES, index) },
    });
  }
}

export async function prepareDisplay(
  simulation: Simulation,
  { classId, teacherName, studentNames }: SampleClass,
): Promise<void> {
  const teacher = simulation.getUser(teacherName);
  const body = {
    targetPoints: studentNames.length * GOAL_POINTS_PER_STUDENT,
    reward: 'A lesson outdoors',
  };
  await teacher.call('PUT /classes/:id/goal', { params: { id: classId }, body });

  const { items } = await teacher.call('GET /feed', { query: { classId, tab: 'notes' } });
  for (const { id } of items.slice(0, 3)) {
    await teacher.call('PUT /notes/:id/display', { params: { id }, body: { isOnDisplay: true } });
  }
}

export async function linkSampleCourse(
  simulation: Simulation,
  { classId, teacherName }: SampleClass,
): Promise<void> {
  const teacher = simulation.getUser(teacherName);
  await teacher.call('PATCH /classes/:id', {
    params: { id: classId },
    body: { classroomCourseId: 'biology-9b' },
  });
  await teacher.call('POST /classes/:id/sync', { params: { id: classId } });
}

/** Leaves one decided case, with its suspension, and two open ones. */
export async function createSampleCases(
  simulation: Simulation,
  biology: SampleClass,
): Promise<void> {
  const fileReport = (reporterName: string, report: Omit<NewReport, 'classId'>): Promise<Created> =>
    simulation
      .getUser(reporterName)
      .call('POST /reports', { body: { ...report, classId: biology.classId } });

  const spam = await sendSampleNote(simulation, biology, 'Kenji Mori', 'Isla Fraser', {
    body: 'Follow my channel for all the quiz answers',
  });
  const params = await fileReport('Isla Fraser', {
    targetType: 'note',
    targetId: spam.id,
    reason: 'spam',
  });
  await simulation
    .getUser(MODERATOR_NAME)
    .call('POST /reports/:id/resolve', { params, body: { action: 'suspend', days: 5 } });

  const taunt = await sendSampleNote(simulation, biology, 'Mateo Silva', 'Freya Holm', {
    body: 'Wow, you actually got one right for once.',
  });
  const tauntReport = { targetType: 'note', targetId: taunt.id, reason: 'bullying' } as const;
  await fileReport('Freya Holm', {
    ...tauntReport,
    text: 'He says this kind of thing in every lesson.',
  });
  await fileReport('Priya Nair', tauntReport);
  await fileReport('Eli Marsh', tauntReport);

  const jonas = simulation.getUser('Jonas Lind');
  await jonas.call('PATCH /me/profile', { body: { goals: 'Destroy everyone at chess club' } });
  await fileReport('Zoë Nguyen', {
    targetType: 'profile',
    targetId: jonas.id,
    reason: 'other',
    text: 'Not sure if this is a joke.',
  });
}
