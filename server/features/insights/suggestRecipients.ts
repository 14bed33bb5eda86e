import sortBy from 'lodash/sortBy';

import type { Page, Person } from '../../../contract/common';
import type { ServerContext } from '../../context';
import { computeHash } from '../../hash';
import { addMilliseconds, DAY_MS } from '../../time';
import type { Caller } from '../accounts/caller';
import { requireClassAccess } from '../classes/classAccess';
import { sortByName } from '../classes/roster';
import { buildSinglePage } from '../paging';
import { loadCalendar } from '../schools/calendar';
import { loadRecognition } from './recognition';

const SUGGESTION_COUNT = 3;
const RECENT_NOTE_DAYS = 7;

/** Picks classmates whom the sender has not written to lately, the overlooked first. */
export async function suggestRecipients(
  context: ServerContext,
  sender: Caller,
  classId: string,
): Promise<Page<Person>> {
  const now = context.now();
  const access = await requireClassAccess(context, sender, classId, 'student');
  const { today } = await loadCalendar(context, access, now);

  const excluded = await context.query<{ id: string }>(
    `SELECT to_id AS id FROM notes WHERE from_id = $senderId AND created_at > $since
     UNION
     SELECT CASE WHEN blocker_id = $senderId THEN users.id ELSE blocker_id END
     FROM memberships JOIN blocks ON blocker_id = user_id JOIN users ON subject_hash = blocked_subject_hash
     WHERE class_id = $classId AND $senderId IN (blocker_id, users.id)`,
    { senderId: sender.id, classId, since: addMilliseconds(now, -RECENT_NOTE_DAYS * DAY_MS) },
  );
  const excludedIds = new Set([sender.id, ...excluded.map(({ id }) => id)]);
  const candidates = (await loadRecognition(context, classId)).filter(
    ({ person }) => !excludedIds.has(person.userId),
  );

  // The hash varies the choice by sender and day. Sorting by name then hides who was favoured.
  const ranked = sortBy(
    candidates,
    ({ isOverlooked }) => !isOverlooked,
    ({ person }) => computeHash(sender.id + today + person.userId),
  );
  return buildSinglePage(sortByName(ranked.slice(0, SUGGESTION_COUNT).map(({ person }) => person)));
}
