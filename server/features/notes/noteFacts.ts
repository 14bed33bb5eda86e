import type { NotePreview } from '../../../contract/notes';
import { PAID_NOTES_PER_DAY } from '../../../contract/points';
import type { ServerContext } from '../../context';
import type { DatabaseScope } from '../../db/scope';
import { requireSchoolId, type Caller } from '../accounts/caller';
import { getSchoolCalendar, type SchoolCalendar } from '../schools/calendar';
import { calculateNotePoints, type NoteHistory } from './noteRules';

export type NoteFactsKey = {
  fromId: string;
  toId?: string;
  classId?: string;
  gifItemId?: string | null;
  calendar: SchoolCalendar;
};

/** Everything stored that decides whether a note can be sent, and what it earns. */
export type NoteFacts = NoteHistory & {
  isRecipientInClass: boolean;
  isBlocked: boolean;
  ownsGif: boolean;
};

export function queryNoteFacts(
  scope: DatabaseScope,
  keys: readonly NoteFactsKey[],
): Promise<NoteFacts[]> {
  const drafts = keys.map(({ fromId, toId, classId, gifItemId, calendar }, index) => ({
    index,
    fromId,
    toId,
    classId,
    gifItemId,
    today: calendar.today,
    dayStart: calendar.dayStart,
  }));

  return scope.query<NoteFacts>(
    `SELECT
       coalesce((SELECT count FROM daily_counts
                 WHERE user_id = "fromId" AND action = 'note' AND day = today), 0) AS "sentToday",
       (SELECT count(*)::int FROM notes WHERE from_id = "fromId" AND to_id = "toId"
          AND created_at >= "dayStart") AS "sentToRecipientToday",
       (SELECT created_at FROM notes WHERE from_id = "fromId" AND to_id = "toId"
        ORDER BY seq DESC LIMIT 1) AS "lastSentToRecipientAt",
       (SELECT status = 'active' FROM memberships
        WHERE class_id = "classId" AND user_id = "toId") IS TRUE AS "isRecipientInClass",
       EXISTS (SELECT FROM blocks JOIN users ON subject_hash = blocked_subject_hash
               WHERE blocker_id IN ("fromId", "toId")
                 AND users.id IN ("fromId", "toId")) AS "isBlocked",
       (SELECT kind = 'gif' FROM ownerships JOIN shop_items ON id = item_id
        WHERE user_id = "fromId" AND item_id = "gifItemId") IS TRUE AS "ownsGif"
     FROM json_to_recordset($drafts) AS draft (index int, "fromId" uuid, "toId" uuid,
       "classId" uuid, "gifItemId" uuid, today date, "dayStart" timestamptz)
     ORDER BY index`,
    { drafts: JSON.stringify(drafts) },
  );
}

/** Reports what the caller's next note would earn, to `toId` or to someone new. */
export async function previewNote(
  context: ServerContext,
  caller: Caller,
  toId: string | undefined,
): Promise<NotePreview> {
  const now = context.now();
  const calendar = await getSchoolCalendar(context, requireSchoolId(caller), now);
  const history = await context.load(queryNoteFacts, { fromId: caller.id, toId, calendar });
  const { senderKudos, isRepeat } = calculateNotePoints(history, now);
  return {
    senderKudos,
    isRepeat,
    paidNotesLeft: Math.max(0, PAID_NOTES_PER_DAY - history.sentToday),
  };
}
