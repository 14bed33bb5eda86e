import { REPORT_COPY_RETENTION_DAYS } from '../../contract/limits';
import type { ServerContext } from '../context';
import { addMilliseconds, DAY_MS } from '../time';

const REQUEST_RECORD_RETENTION_DAYS = 7;

/** Deletes everything that has passed its retention period. */
export async function deleteExpiredRows(context: ServerContext): Promise<void> {
  const now = context.now();
  const bind = {
    now,
    recordCutoff: addMilliseconds(now, -REQUEST_RECORD_RETENTION_DAYS * DAY_MS),
    copyCutoff: addMilliseconds(now, -REPORT_COPY_RETENTION_DAYS * DAY_MS),
  };
  const statements = [
    'DELETE FROM sessions WHERE expires_at <= $now',
    // Whoever signed in but never gave a birth year may be under age.
    `DELETE FROM users WHERE birth_year IS NULL AND school_id IS NULL
       AND NOT EXISTS (SELECT FROM sessions WHERE user_id = users.id)`,
    'DELETE FROM suspensions WHERE ends_at <= $now',
    'DELETE FROM age_blocks WHERE eligible_on <= $now::timestamptz',
    'DELETE FROM idempotency_keys WHERE created_at < $recordCutoff',
    'DELETE FROM code_failures WHERE created_at < $recordCutoff',
    'DELETE FROM daily_counts WHERE day < $recordCutoff::timestamptz',
    `DELETE FROM images WHERE created_at < $recordCutoff
       AND NOT EXISTS (SELECT FROM shop_items WHERE image_id = images.id)`,
    `UPDATE reports SET copy = NULL, text = NULL FROM report_cases
     WHERE report_cases.id = case_id AND resolved_at <= $copyCutoff AND copy IS NOT NULL`,
  ];
  for (const statement of statements) await context.query(statement, bind);
}
