import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { NoteVisibility } from '../../contract/enums';
import { PROJECT_ROOT } from '../../server/settings';
import type { ApiClient } from '../apiClient';
import { getCyclicItem } from '../seededRandom';

export const SAMPLE_IMAGE = new Uint8Array(
  readFileSync(path.join(PROJECT_ROOT, 'assets', 'favicon.png')),
).buffer;
export const SAMPLE_POST = {
  kind: 'tip',
  title: 'Use flashcards',
  body: 'Ten minutes a day beats one long night.',
} as const;

export type Actor = ApiClient & { id: string; email: string };

export type FixtureSchool = {
  admin: Actor;
  teacher: Actor;
  classId: string;
  code: string;
  signUpStudent(): Promise<Actor>;
  createIdToken(): Promise<string>;
};

type StudentName =
  'student' | 'author' | 'classmate' | 'offender' | 'leaver' | 'applicant' | 'rejectedApplicant';
type Students = Record<StudentName, Actor>;
type ContentIds = Record<
  | 'publicNoteId'
  | 'privateNoteId'
  | 'receivedNoteId'
  | 'postId'
  | 'rejectedPostId'
  | 'reportId'
  | 'suspensionId'
  | 'blockId',
  string
>;
type RecordIds = Record<
  'termId' | 'futureTermId' | 'linkedClassId' | 'assignmentId' | 'imageId' | 'itemId' | 'awardId',
  string
>;

/** One of everything that a route can refer to. `student` is the one who calls student routes. */
export type RouteFixture = FixtureSchool &
  Students &
  ContentIds &
  RecordIds & { idToken: string; privateNoteBody: string; freeYear: number };

export async function createRouteFixture(school: FixtureSchool): Promise<RouteFixture> {
  const students = await enrollStudents(school);
  const privateNoteBody = `Private ${randomUUID()}`;
  const lastTerm = (await school.admin.call('GET /terms')).items.at(-1);
  const freeYear = Number(lastTerm?.endDate.slice(0, 4)) + 1;

  return {
    ...school,
    ...students,
    ...(await createContent(school, students, privateNoteBody)),
    ...(await createRecords(school, students, freeYear)),
    idToken: await school.createIdToken(),
    privateNoteBody,
    freeYear,
  };
}

async function enrollStudents({
  teacher,
  classId,
  code,
  signUpStudent,
}: FixtureSchool): Promise<Students> {
  async function createApplicant(): Promise<Actor> {
    const applicant = await signUpStudent();
    await applicant.call('POST /classes/join', { body: { code } });
    return applicant;
  }
  async function createMember(): Promise<Actor> {
    const member = await createApplicant();
    await teacher.call('POST /classes/:id/members/approve', {
      params: { id: classId },
      body: { userIds: [member.id] },
    });
    return member;
  }

  return {
    student: await createMember(),
    author: await createMember(),
    classmate: await createMember(),
    offender: await createMember(),
    leaver: await createMember(),
    applicant: await createApplicant(),
    rejectedApplicant: await createApplicant(),
  };
}

async function createContent(
  { admin, teacher, classId }: FixtureSchool,
  students: Students,
  privateNoteBody: string,
): Promise<ContentIds> {
  const { student, author, classmate, offender, leaver } = students;
  const sendNote = async (
    toId: string,
    visibility: NoteVisibility,
    body: string,
  ): Promise<string> =>
    (await author.call('POST /notes', { body: { classId, toId, visibility, body } })).id;
  const submitPost = async (): Promise<string> =>
    (await author.call('POST /posts', { body: { ...SAMPLE_POST, classId } })).id;
  const reportProfile = async (targetId: string): Promise<string> =>
    (
      await leaver.call('POST /reports', {
        body: { classId, targetType: 'profile', targetId, reason: 'spam' },
      })
    ).id;

  await admin.call('POST /reports/:id/resolve', {
    params: { id: await reportProfile(offender.id) },
    body: { action: 'suspend', days: 1 },
  });
  await student.call('POST /blocks', { body: { userId: offender.id } });

  return {
    publicNoteId: await sendNote(classmate.id, 'public', 'Great presentation!'),
    privateNoteId: await sendNote(classmate.id, 'private', privateNoteBody),
    receivedNoteId: await sendNote(student.id, 'public', 'Thanks for your help!'),
    postId: await submitPost(),
    rejectedPostId: await submitPost(),
    reportId: await reportProfile(author.id),
    suspensionId: getCyclicItem((await admin.call('GET /suspensions')).items, 0).id,
    blockId: getCyclicItem((await student.call('GET /blocks')).items, 0).id,
  };
}

async function createRecords(
  { admin, teacher, classId }: FixtureSchool,
  { student, classmate }: Students,
  freeYear: number,
): Promise<RecordIds> {
  const params = { id: classId };
  const termId = (await admin.call('GET /me')).term?.id ?? '';
  const futureTerm = await admin.call('POST /terms', {
    body: { name: 'Future term', startDate: `${freeYear}-01-10`, endDate: `${freeYear}-03-20` },
  });

  const linkedClass = await teacher.call('POST /classes', { body: { name: 'Linked class' } });
  await teacher.call('PATCH /classes/:id', {
    params: { id: linkedClass.id },
    body: { classroomCourseId: 'course' },
  });
  await teacher.call('POST /classes/:id/homework', {
    params,
    body: { assignment: randomUUID(), userIds: [student.id, classmate.id] },
  });

  const image = await admin.call('POST /images', { body: SAMPLE_IMAGE });
  const item = await admin.call('POST /shop/items', {
    body: { kind: 'frame', name: 'Frame', price: 5, imageId: image.id },
  });
  const award = await admin.call('POST /awards', {
    body: { classId, termId, userId: classmate.id, prize: 'Book' },
  });

  return {
    termId,
    futureTermId: futureTerm.id,
    linkedClassId: linkedClass.id,
    assignmentId: getCyclicItem(
      (await teacher.call('GET /classes/:id/homework', { params })).recentAssignments,
      0,
    ).id,
    imageId: image.id,
    itemId: item.id,
    awardId: award.id,
  };
}
