import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { buildSampleRequests } from '../../dev/routeSweep/sampleRequests';
import { signIn } from '../support/builders';
import { createTestFixture, EMPTY_CLASSROOM_SOURCE } from '../support/routeFixture';
import { setUpServer } from '../support/setUpServer';

const SEED = 2027;
const REQUESTS_PER_ROUTE = 72;

const server = setUpServer({ parts: { classroomSource: EMPTY_CLASSROOM_SOURCE } });

// prettier-ignore
const malformedText = fc.oneof(
  fc.constantFrom('', ' ', '\0', "'; --", '$1', '$now', '%', '../..', '__proto__', 'constructor', '-1', '1e99', '9'.repeat(30), 'a'.repeat(3000), '2027-02-30'),
  fc.string({ unit: 'grapheme' }),
  fc.uuid(),
);
const malformedValue = fc.oneof(
  malformedText,
  fc.constantFrom(undefined, null, '\uD800', 2 ** 31, -1, 0.5, [], [null], { $ne: null }),
  fc.jsonValue({ maxDepth: 2 }),
);

function replaceOneField(object, extraNames, values) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(object), ...extraNames), values)
    .map(([name, value]) => ({ ...object, [name]: value }));
}

function corruptBytes(bytes) {
  const index = fc.nat(bytes.length - 1);
  return fc.oneof(
    fc.uint8Array({ maxLength: 300 }),
    index.map((length) => bytes.slice(0, length)),
    fc.tuple(index, fc.nat(255)).map(([position, byte]) => bytes.with(position, byte)),
    fc.uint8Array().map((tail) => Buffer.concat([Buffer.from('PK\x03\x04'), tail])),
  );
}

/** Returns the ways to break one part of a valid request. */
function listMutations({ params, query, body }) {
  const isUpload = body instanceof ArrayBuffer;
  return [
    params && fc.record({ params: replaceOneField(params, [], malformedText) }),
    query && fc.record({ query: replaceOneField(query, ['cursor'], malformedText) }),
    isUpload && fc.record({ body: corruptBytes(new Uint8Array(body)) }),
    body &&
      !isUpload &&
      fc.record({
        body: fc.oneof(
          { weight: 5, arbitrary: replaceOneField(body, ['id'], malformedValue) },
          malformedValue,
        ),
      }),
  ].filter(Boolean);
}

async function createFingerprintReader() {
  const client = new Client(server.env.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());

  // A wrong class code is the one rejection that is recorded, for its hourly limit.
  const { rows } = await client.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('code_failures', 'socket_io_attachments')`,
  );
  const text = `SELECT ${rows.map(({ tablename }) => `(SELECT sum(xmin::text::bigint) FROM ${tablename}) AS ${tablename}`).join(', ')}`;
  return async () => (await client.query({ name: 'fingerprint', text })).rows[0];
}

test(
  'malformed requests get no 500, and a rejected one writes nothing',
  { timeout: 240_000 },
  async () => {
    await server.query('DELETE FROM pgboss.schedule; DELETE FROM pgboss.job');
    const fixture = await createTestFixture(server);
    const readFingerprint = await createFingerprintReader();
    let fingerprint = await readFingerprint();
    let requestCount = 0;

    for (const [route, input] of Object.entries(buildSampleRequests(fixture))) {
      const mutations = listMutations(input);
      if (mutations.length === 0) continue;

      for (const mutation of fc.sample(fc.oneof(...mutations), {
        seed: SEED + requestCount,
        numRuns: REQUESTS_PER_ROUTE,
      })) {
        const description = `${route} ${JSON.stringify(mutation).slice(0, 300)}`;
        const { status, body } = await fixture[input.actor].send(route, {
          ...input,
          ...mutation,
          idempotencyKey: randomUUID(),
        });
        const nextFingerprint = await readFingerprint();

        expect([200, 302, 400, 401, 403, 404, 409, 413, 429], description).toContain(status);
        if (status >= 400) {
          expect(body, description).toEqual({
            code: expect.any(String),
            message: expect.any(String),
          });
          expect(nextFingerprint, description).toEqual(fingerprint);
        }
        fingerprint = nextFingerprint;
        requestCount += 1;
      }
    }
    expect(requestCount).toBeGreaterThanOrEqual(5000);
  },
);

test.each([
  ['truncated JSON', '/api/classes/join', { body: '{"code":' }],
  [
    'an unknown charset',
    '/api/classes/join',
    { body: '{}', headers: { 'Content-Type': 'application/json; charset=ebcdic' } },
  ],
  [
    'a body that is not gzip',
    '/api/classes/join',
    { body: '{}', headers: { 'Content-Encoding': 'gzip' } },
  ],
  [
    'an oversized Idempotency-Key',
    '/api/notifications/read',
    { headers: { 'Idempotency-Key': 'k'.repeat(3000) } },
  ],
  ['invalid percent-encoding', '/api/notes/%E0%A4%A/read', {}],
])('a request with %s gets 400', async (_, path, { body, headers }) => {
  const { token } = await signIn(server);
  const response = await fetch(server.url + path, {
    method: 'POST',
    body,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
  });
  expect(response.status).toBe(400);
});
