import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { payHomework, removeStudent } from '../support/actions';
import { addClass, createClassroom } from '../support/builders';
import { getTotals } from '../support/queries';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

async function findAssignment({ classId, teacher }, name) {
  return (
    await teacher.call('GET /classes/:id/assignment', { params: { id: classId }, query: { name } })
  ).assignment;
}

function uploadGradebook({ classId, teacher }, body) {
  return teacher.send('POST /classes/:id/homework/preview', {
    params: { id: classId },
    query: { fileName: 'plain.csv' },
    body,
  });
}

test('a name pays each student once, whatever its case and outer spaces', async () => {
  const classroom = await createClassroom(server);
  await Promise.all([
    payHomework(classroom, [classroom.students[0]], 'Cells'),
    payHomework(classroom, classroom.students, '  CELLS '),
  ]);
  expect(await getTotals(classroom.students)).toEqual([10, 10]);
});

test('the same name pays again in another class', async () => {
  const maths = await createClassroom(server, { students: 1 });
  await payHomework(maths, maths.students, 'Week 1');
  await payHomework(
    await addClass(maths.teacher, 'English', maths.students),
    maths.students,
    'Week 1',
  );
  expect(await getTotals(maths.students)).toEqual([20]);
});

test('a reused name shows when it was paid, and to whom', async () => {
  const classroom = await createClassroom(server);
  await payHomework(classroom, [classroom.students[0]], 'Cells');
  const { paidAt, paidUserIds } = await findAssignment(classroom, 'cells');
  expect([new Date(paidAt), paidUserIds]).toEqual([server.clock.now(), [classroom.students[0].id]]);
});

test('an undone tick can be ticked again', async () => {
  const classroom = await createClassroom(server, { students: 1 });
  await payHomework(classroom, classroom.students, 'Cells');
  const params = {
    id: (await findAssignment(classroom, 'Cells')).id,
    userId: classroom.students[0].id,
  };

  await classroom.teacher.call('DELETE /assignments/:id/students/:userId', { params });
  expect(await getTotals(classroom.students)).toEqual([0]);
  await payHomework(classroom, classroom.students, 'Cells');
  expect(await getTotals(classroom.students)).toEqual([10]);
});

test('a list with someone outside the class pays nobody', async () => {
  const classroom = await createClassroom(server);
  await removeStudent(classroom, classroom.students[1]);
  await expect(payHomework(classroom, classroom.students)).rejects.toThrow('not_in_class');
  expect(await getTotals(classroom.students)).toEqual([0, 0]);
});

test('an upload is matched to the roster and pays nothing', async () => {
  const classroom = await createClassroom(server, { students: [{ email: 's1@school.example' }] });
  const { body } = await uploadGradebook(
    classroom,
    readFileSync('test/fixtures/gradebooks/plain.csv'),
  );
  expect(body.assignments).toEqual([
    { name: 'Cells', students: [{ userId: classroom.students[0].id, status: 'on_time' }] },
  ]);
  expect(await getTotals(classroom.students)).toEqual([0]);
});

test('an upload over 5 MB gets 413, naming the limit', async () => {
  const response = await uploadGradebook(
    await createClassroom(server, { students: 0 }),
    Buffer.alloc(5 * 1024 * 1024 + 1),
  );
  expect(response).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('5 MB') },
  });
});

test('with no classroom service, a class cannot be linked', async () => {
  const { teacher, classId } = await createClassroom(server, { students: 0 });
  const response = await teacher.send('PATCH /classes/:id', {
    params: { id: classId },
    body: { classroomCourseId: 'course' },
  });
  expect(response.body.code).toBe('no_classroom_service');
});
