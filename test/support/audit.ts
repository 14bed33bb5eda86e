import { runSql } from '../../dev/postgres';

const EVENT_SUMS = `coalesce(sum(amount) FILTER (WHERE type = 'kudos'), 0) AS kudos,
  coalesce(sum(amount) FILTER (WHERE type = 'props'), 0) AS props
  FROM point_events WHERE user_id IS NOT NULL`;

const SUMS_DIFFER = `(coalesce(stored.kudos, 0), coalesce(stored.props, 0)) <>
  (coalesce(summed.kudos, 0), coalesce(summed.props, 0))`;

/** Each query returns the rows that break its invariant. */
const INVARIANTS = {
  'a balance equals the sum of its events': `SELECT * FROM balances AS stored
    FULL JOIN (SELECT user_id, term_id, ${EVENT_SUMS} GROUP BY 1, 2) AS summed USING (user_id, term_id)
    WHERE ${SUMS_DIFFER}`,
  'a class score equals the sum of its events': `SELECT * FROM class_scores AS stored
    FULL JOIN (SELECT user_id, term_id, class_id, ${EVENT_SUMS} GROUP BY 1, 2, 3) AS summed
      USING (user_id, term_id, class_id)
    WHERE ${SUMS_DIFFER}`,
  'spent equals the prices paid': `SELECT * FROM balances
    FULL JOIN (SELECT user_id, term_id, sum(price_paid) AS paid FROM ownerships GROUP BY 1, 2) AS bought
      USING (user_id, term_id)
    WHERE coalesce(spent, 0) <> coalesce(paid, 0)`,
  'no source is paid or reversed twice': `SELECT user_id, source_id FROM point_events
    WHERE user_id IS NOT NULL GROUP BY 1, 2 HAVING sum(amount) NOT IN (0, max(amount))`,
  'a reversal mirrors its event': `SELECT earning.id FROM point_events AS earning
    LEFT JOIN point_events AS reversal ON reversal.reverses_id = earning.id
    WHERE earning.is_reversed <> (reversal.id IS NOT NULL)
      OR (reversal.amount, reversal.type, reversal.class_id, reversal.term_id) <>
         (-earning.amount, earning.type, earning.class_id, earning.term_id)`,
};

/** Returns the broken invariants with their rows. An empty object means that the audit holds. */
export async function auditDatabase(databaseUrl, extraInvariants = {}) {
  const checks = Object.entries({ ...INVARIANTS, ...extraInvariants }).map(
    ([name, sql]) =>
      `SELECT '${name}' AS name, json_agg(violation) AS rows FROM (${sql}) AS violation HAVING count(*) > 0`,
  );
  const violations = await runSql(databaseUrl, checks.join(' UNION ALL '));
  return Object.fromEntries(violations.map(({ name, rows }) => [name, rows]));
}
