import { expect, test } from 'vitest';

import { grantKudos, publishPost, sendNote } from '../support/actions';
import { createClassroom } from '../support/builders';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

async function createRankedClassroom() {
  const classroom = await createClassroom(server, { students: 3 });
  const [winner, runnerUp] = classroom.students;
  await grantKudos(classroom, winner, 10);
  await sendNote(classroom, winner, runnerUp);
  await publishPost(classroom, winner);

  const query = {
    classId: classroom.classId,
    termId: (await classroom.admin.call('GET /me')).term.id,
  };
  return {
    ...classroom,
    query,
    giveAward: (student) =>
      classroom.admin.send('POST /awards', {
        body: { ...query, userId: student.id, prize: 'Book token' },
      }),
    listAwards: async () =>
      (await runnerUp.call('GET /awards', { query: { classId: query.classId } })).items,
  };
}

test('candidates are the ranked students, with where their points came from', async () => {
  const { admin, query } = await createRankedClassroom();
  expect((await admin.call('GET /awards/candidates', { query })).items).toMatchObject([
    { rank: 1, total: 17, sources: { homework: 10, notes: 2, props: 5 } },
    { rank: 2, total: 1, sources: { homework: 0, notes: 1, props: 0 } },
  ]);
});

test('an unranked student cannot be given an award', async () => {
  const { giveAward, students } = await createRankedClassroom();
  expect((await giveAward(students[2])).body.code).toBe('not_ranked');
});

test('the rank is frozen on the award', async () => {
  const classroom = await createRankedClassroom();
  await classroom.giveAward(classroom.students[0]);
  await grantKudos(classroom, classroom.students[1], 30);
  expect(await classroom.listAwards()).toMatchObject([
    { rank: 1, prize: 'Book token', termName: 'Spring term' },
  ]);
});

test('a deleted winner\'s award reads "Former student"', async () => {
  const { giveAward, listAwards, students } = await createRankedClassroom();
  await giveAward(students[0]);
  await students[0].call('DELETE /me');
  expect(await listAwards()).toMatchObject([
    { displayName: 'Former student', userId: null, prize: 'Book token' },
  ]);
});
