import type { UnitOfWork } from '../unitOfWork';
import { computeHash } from '../hash';
import { HttpError } from './httpError';
import type { RouteArguments } from './parseInput';

const MAX_KEY_LENGTH = 200;

export type IdempotentRequest = { userId: string; key: string; requestHash: string };
export type StoredResponse = IdempotentRequest & { response: unknown };

export function describeIdempotentRequest(
  userId: string,
  key: string,
  routeKey: string,
  { params, query, body }: RouteArguments,
): IdempotentRequest {
  if (key.length > MAX_KEY_LENGTH) {
    const message = `Idempotency-Key must be at most ${MAX_KEY_LENGTH} characters.`;
    throw new HttpError(400, 'invalid_input', message);
  }
  const content = Buffer.isBuffer(body) ? computeHash(body) : body;
  return {
    userId,
    key,
    requestHash: computeHash(JSON.stringify([routeKey, params, query, content])),
  };
}

/** The requests' users must be locked, so that a concurrent retry waits for the first attempt. */
export async function findStoredResponses(
  work: UnitOfWork,
  requests: IdempotentRequest[],
): Promise<StoredResponse[]> {
  if (requests.length === 0) return [];
  return work.query<StoredResponse>(
    `SELECT user_id AS "userId", key, request_hash AS "requestHash", response
     FROM unnest($userIds::uuid[], $keys::text[]) AS requested (user_id, key)
     JOIN idempotency_keys USING (user_id, key)`,
    {
      userIds: requests.map((request) => request.userId),
      keys: requests.map((request) => request.key),
    },
  );
}

/** Returns the earlier success for `request`, and throws 409 if its content has changed. */
export function matchStoredResponse(
  storedResponses: StoredResponse[],
  request: IdempotentRequest | undefined,
): StoredResponse | undefined {
  const stored = storedResponses.find(
    ({ userId, key }) => userId === request?.userId && key === request.key,
  );
  if (stored && stored.requestHash !== request?.requestHash) {
    throw new HttpError(409, 'already_sent', 'An earlier version of this was already sent.');
  }
  return stored;
}

export async function storeResponses(work: UnitOfWork, responses: StoredResponse[]): Promise<void> {
  if (responses.length === 0) return;
  await work.query(
    `INSERT INTO idempotency_keys (user_id, key, request_hash, response, created_at)
     SELECT *, $now FROM json_to_recordset($responses)
       AS stored ("userId" uuid, key text, "requestHash" text, response json)`,
    { responses: JSON.stringify(responses), now: work.now },
  );
}
