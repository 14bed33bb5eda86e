import type { ServerContext } from '../../context';
import type { Caller } from './caller';

/** Each section holds only what the user wrote or can already see; never who reported them. */
const SECTION_QUERIES = {
  account: `SELECT display_name, email, birth_year, role, suspended_until, suspension_reason,
                   muted_notifications, created_at
            FROM users WHERE id = $userId`,
  profile:
    'SELECT zodiac, mbti, interests, activities, music, goals FROM profiles WHERE user_id = $userId',
  classes: `SELECT name, status, joined_at FROM memberships JOIN classes ON id = class_id
            WHERE user_id = $userId ORDER BY seq`,
  notes: `SELECT sender.display_name AS sender, recipient.display_name AS recipient, body,
                 visibility, strength, notes.created_at
          FROM notes JOIN users AS sender ON sender.id = from_id
          JOIN users AS recipient ON recipient.id = to_id
          WHERE from_id = $userId OR (to_id = $userId AND NOT is_hidden) ORDER BY notes.seq`,
  posts:
    'SELECT kind, title, body, status, created_at FROM posts WHERE author_id = $userId ORDER BY seq',
  points:
    'SELECT type, amount, reason, created_at FROM point_events WHERE user_id = $userId ORDER BY id',
  items: `SELECT kind, name, price_paid, bought_at FROM ownerships JOIN shop_items ON id = item_id
          WHERE user_id = $userId ORDER BY bought_at`,
  awards: 'SELECT rank, prize, given_at FROM awards WHERE user_id = $userId ORDER BY seq',
  notifications:
    'SELECT title, body, created_at FROM notifications WHERE user_id = $userId ORDER BY id',
  reports_made:
    'SELECT reason, text, created_at FROM reports WHERE reporter_id = $userId ORDER BY seq',
  blocks: `SELECT display_name, blocks.created_at
           FROM blocks LEFT JOIN users ON subject_hash = blocked_subject_hash
           WHERE blocker_id = $userId`,
};

/** Returns the caller's data as indented JSON. */
export async function exportAccountData(context: ServerContext, caller: Caller): Promise<string> {
  const sections: Record<string, object[]> = {};
  for (const [name, sql] of Object.entries(SECTION_QUERIES)) {
    sections[name] = await context.query(sql, { userId: caller.id });
  }
  return JSON.stringify(sections, null, 2);
}
