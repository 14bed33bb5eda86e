import { randomUUID } from 'node:crypto';

export function buildNote({ classId }, recipient, fields = {}) {
  return {
    classId,
    toId: recipient.id,
    body: 'Thanks for your help!',
    visibility: 'public',
    ...fields,
  };
}

export function sendNote(classroom, sender, recipient, fields = {}) {
  return sender.call('POST /notes', { body: buildNote(classroom, recipient, fields) });
}

/** Like `sendNote`, but resolves with the status and body of any response. */
export function attemptNote(classroom, sender, recipient, fields = {}) {
  return sender.send('POST /notes', { body: buildNote(classroom, recipient, fields) });
}

export function buildPost({ classId }, fields = {}) {
  return {
    classId,
    kind: 'tip',
    title: 'Use flashcards',
    body: 'Ten minutes a day beats one long night.',
    ...fields,
  };
}

export function submitPost(classroom, author, fields = {}) {
  return author.call('POST /posts', { body: buildPost(classroom, fields) });
}

export async function publishPost(classroom, author, fields = {}) {
  const post = await submitPost(classroom, author, fields);
  await classroom.teacher.call('POST /posts/:id/approve', { params: post });
  return post;
}

export function payHomework(
  { classId, teacher },
  students,
  assignment = `Homework ${randomUUID()}`,
) {
  return teacher.call('POST /classes/:id/homework', {
    params: { id: classId },
    body: { assignment, userIds: students.map((student) => student.id) },
  });
}

/** Pays `kudos`, a multiple of 10, through homework. */
export async function grantKudos(classroom, student, kudos) {
  for (let paid = 0; paid < kudos; paid += 10) await payHomework(classroom, [student]);
}

export function removeStudent({ classId, teacher }, student) {
  return teacher.call('DELETE /classes/:id/members/:userId', {
    params: { id: classId, userId: student.id },
  });
}

export function buildReport({ classId }, targetType, target, fields = {}) {
  return { classId, targetType, targetId: target.id, reason: 'bullying', ...fields };
}

export function fileReport(classroom, reporter, targetType, target, fields = {}) {
  return reporter.call('POST /reports', {
    body: buildReport(classroom, targetType, target, fields),
  });
}

export function resolveCase({ admin }, report, action, days?) {
  return admin.call('POST /reports/:id/resolve', {
    params: { id: report.id },
    body: { action, days },
  });
}

/** The teacher files the report, so that no student is paid for it. */
export async function suspendStudent(classroom, student, days = 3) {
  const report = await fileReport(classroom, classroom.teacher, 'profile', student);
  await resolveCase(classroom, report, 'suspend', days);
}

export async function findItem(student, kind, price) {
  const { items } = await student.call('GET /shop');
  return items.find((item) => item.kind === kind && item.price === price);
}

export function attemptPurchase(student, item) {
  return student.send('POST /shop/buy', { body: { itemId: item.id, price: item.price } });
}

export async function buyItem(student, kind, price) {
  const item = await findItem(student, kind, price);
  await student.call('POST /shop/buy', { body: { itemId: item.id, price } });
  return item;
}
