// The only module that writes point_events, balances and class_scores.
import { randomUUID } from 'node:crypto';

import { POINT_TYPE_BY_REASON, type EarningReason } from '../../../contract/points';
import type { BindValues } from '../../db/scope';
import { getUserRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import { lockUsers } from '../accounts/lockUsers';

export type Earning = {
  userId: string;
  classId: string;
  termId: string;
  reason: EarningReason;
  amount: number;
  /** What is being paid for. A user has at most one unreversed earning per source. */
  sourceId: string;
};

/** The sum of one statement's new events, per user and class. */
export type PointChange = { userId: string; classId: string; kudos: number; props: number };

/** Records earnings in array order, skipping those already paid and those of deleted users. */
export async function awardPoints(work: UnitOfWork, earnings: Earning[]): Promise<PointChange[]> {
  if (earnings.length === 0) return [];
  const users = await lockUsers(
    work,
    earnings.map((earning) => earning.userId),
  );
  const rows = earnings
    .filter((earning) => users.has(earning.userId))
    .map((earning) => ({ type: POINT_TYPE_BY_REASON[earning.reason], ...earning }));

  return insertEvents(
    work,
    `new_events AS (
       INSERT INTO point_events (user_id, class_id, term_id, type, amount, reason, source_id, created_at)
       SELECT *, $now FROM json_to_recordset($rows) AS earning ("userId" uuid, "classId" uuid,
         "termId" uuid, type text, amount int, reason text, "sourceId" text)
       ON CONFLICT (source_id, user_id) WHERE amount > 0 AND NOT is_reversed DO NOTHING
       RETURNING *
     )`,
    { rows: JSON.stringify(rows) },
  );
}

/** Undoes the user's earning from `sourceId`, if one stands, in its own term, class and type. */
export async function reversePoints(
  work: UnitOfWork,
  userId: string,
  sourceId: string,
): Promise<void> {
  await lockUsers(work, [userId]);
  const [change] = await insertEvents(
    work,
    `reversed AS (
       UPDATE point_events SET is_reversed = true
       WHERE user_id = $userId AND source_id = $sourceId AND amount > 0 AND NOT is_reversed
       RETURNING *
     ), new_events AS (
       INSERT INTO point_events
         (user_id, class_id, term_id, type, amount, reason, source_id, reverses_id, created_at)
       SELECT user_id, class_id, term_id, type, -amount, 'adjustment', source_id, id, $now
       FROM reversed RETURNING *
     )`,
    { userId, sourceId },
  );
  if (!change) return;

  // Ties are broken by the latest earning that still stands.
  await work.query(
    `UPDATE class_scores AS score SET last_earning_id = (
       SELECT max(id) FILTER (WHERE amount > 0 AND NOT is_reversed) FROM point_events
       WHERE (user_id, class_id, term_id) = (score.user_id, score.class_id, score.term_id))
     WHERE user_id = $userId AND class_id = $classId`,
    { userId, classId: change.classId },
  );
}

/** The caller must have locked the user and checked that they can afford `price`. */
export async function spendCoins(
  work: UnitOfWork,
  userId: string,
  termId: string,
  price: number,
): Promise<void> {
  await work.query(
    `INSERT INTO balances (user_id, term_id, spent) VALUES ($userId, $termId, $price)
     ON CONFLICT (user_id, term_id) DO UPDATE SET spent = balances.spent + $price`,
    { userId, termId, price },
  );
}

/** Moves a user's events to a new random id and drops their sources. */
export async function anonymizePointEvents(work: UnitOfWork, userId: string): Promise<void> {
  await work.models.PointEvent.update(
    { userId: null, anonymousId: randomUUID(), sourceId: null },
    { where: { userId }, transaction: work.transaction },
  );
}

/** Runs the CTEs in `eventSql`, which define `new_events`, and adds those events to both totals. */
async function insertEvents(
  work: UnitOfWork,
  eventSql: string,
  bind: BindValues,
): Promise<PointChange[]> {
  const changes = await work.query<PointChange>(
    `WITH ${eventSql}, sums AS (
       SELECT user_id, class_id, term_id, max(id) AS last_event_id,
              coalesce(sum(amount) FILTER (WHERE type = 'kudos'), 0)::int AS kudos,
              coalesce(sum(amount) FILTER (WHERE type = 'props'), 0)::int AS props
       FROM new_events GROUP BY user_id, class_id, term_id
     ), updated_balances AS (
       INSERT INTO balances AS balance (user_id, term_id, kudos, props)
       SELECT user_id, term_id, sum(kudos), sum(props) FROM sums GROUP BY user_id, term_id
       ON CONFLICT (user_id, term_id) DO UPDATE
         SET kudos = balance.kudos + excluded.kudos, props = balance.props + excluded.props
     ), updated_scores AS (
       INSERT INTO class_scores AS score (class_id, term_id, user_id, kudos, props, last_earning_id)
       SELECT class_id, term_id, user_id, kudos, props, last_event_id FROM sums
       ON CONFLICT (class_id, term_id, user_id) DO UPDATE
         SET kudos = score.kudos + excluded.kudos, props = score.props + excluded.props,
             last_earning_id = excluded.last_earning_id
     )
     SELECT user_id AS "userId", class_id AS "classId", kudos, props FROM sums`,
    { ...bind, now: work.now },
  );

  for (const { userId, classId, kudos, props } of changes) {
    work.changedClasses.scores.add(classId);
    work.emit(getUserRoom(userId), 'points:changed', { kudos, props });
  }
  return changes;
}
