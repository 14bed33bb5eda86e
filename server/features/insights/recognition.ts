import type { Person } from '../../../contract/common';
import { OVERLOOKED_RULE } from '../../../contract/limits';
import type { ServerContext } from '../../context';
import { addMilliseconds, DAY_MS } from '../../time';
import { VISIBLE_PUBLIC_NOTE } from '../notes/noteRows';

export type Recognition = { person: Person; isRecognised: boolean; isOverlooked: boolean };

/** Uses public notes only, so that it reveals nothing about private ones. */
export async function loadRecognition(
  context: ServerContext,
  classId: string,
): Promise<Recognition[]> {
  const now = context.now();
  const rows = await context.query<{ person: Person; joinedAt: Date; isRecognised: boolean }>(
    `SELECT person, joined_at AS "joinedAt",
            user_id IN (SELECT to_id FROM notes WHERE class_id = $classId AND ${VISIBLE_PUBLIC_NOTE}
                          AND created_at > $windowStart) AS "isRecognised"
     FROM memberships JOIN people USING (user_id) WHERE class_id = $classId AND status = 'active'`,
    { classId, windowStart: addMilliseconds(now, -OVERLOOKED_RULE.windowDays * DAY_MS) },
  );

  const joinedBy = addMilliseconds(now, -OVERLOOKED_RULE.minMembershipDays * DAY_MS);
  return rows.map(({ person, joinedAt, isRecognised }) => ({
    person,
    isRecognised,
    isOverlooked: !isRecognised && joinedAt <= joinedBy,
  }));
}
