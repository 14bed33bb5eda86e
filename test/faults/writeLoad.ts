import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { runSql } from '../../dev/postgres';
import { buildNote, buildPost } from '../support/actions';

const RETRY_DELAY_MS = 50;
const ROUND_DELAY_MS = 100;
const MAX_ATTEMPTS = 600;
const MAX_ROUNDS = 1000;

/** Lists every write in the database by the label that `startWriteLoad` gives it. */
export async function listStoredWrites(databaseUrl) {
  const rows = await runSql(
    databaseUrl,
    `SELECT body AS label FROM notes
     UNION ALL SELECT title FROM posts
     UNION ALL SELECT reason || ' ' || source_id FROM point_events WHERE type = 'props'
     UNION ALL SELECT name FROM assignments JOIN point_events ON source_id = assignments.id::text
     UNION ALL SELECT user_id || ' ' || item_id FROM ownerships`,
  );
  return rows.map(({ label }) => label).sort();
}

/** Runs mixed writes for every student. Like the app, a client retries with the same key. */
export async function startWriteLoad(classroom) {
  const { teacher, students, classId } = classroom;
  const { items } = await teacher.call('GET /shop');
  const load = { acknowledged: [], statuses: new Set(), retryCount: 0 };
  let isStopped = false;

  async function submitWrite(label, user, route, input) {
    const idempotencyKey = randomUUID();
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
      const response = await user.send(route, { ...input, idempotencyKey }).catch(() => null);
      if (response) load.statuses.add(response.status);
      if (response?.status === 200) load.acknowledged.push(label);
      if (response && response.status < 500) return response.body;
      load.retryCount += 1;
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`${route} got no answer in ${MAX_ATTEMPTS} attempts.`);
  }

  async function runRound(student, round) {
    const [body, title, assignment] = [randomUUID(), randomUUID(), randomUUID()];
    const classmates = students.filter((other) => other !== student);
    const item = items[round % items.length];

    await submitWrite(body, student, 'POST /notes', {
      body: buildNote(classroom, classmates[round % classmates.length], { body }),
    });
    const params = await submitWrite(title, student, 'POST /posts', {
      body: buildPost(classroom, { title }),
    });
    await submitWrite(`post_approved ${params.id}`, teacher, 'POST /posts/:id/approve', { params });
    if (round % 2)
      await submitWrite(`adjustment ${params.id}`, teacher, 'POST /posts/:id/undo-approval', {
        params,
      });
    await submitWrite(assignment, teacher, 'POST /classes/:id/homework', {
      params: { id: classId },
      body: { assignment, userIds: [student.id] },
    });
    await submitWrite(`${student.id} ${item.id}`, student, 'POST /shop/buy', {
      body: { itemId: item.id, price: item.price },
    });
  }

  const clients = students.map(async (student) => {
    for (let round = 0; round < MAX_ROUNDS && !isStopped; round += 1) {
      await runRound(student, round);
      await sleep(ROUND_DELAY_MS);
    }
  });

  return Object.assign(load, {
    async stop() {
      isStopped = true;
      await Promise.all(clients);
    },
  });
}
