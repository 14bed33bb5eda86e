import type { NewNote } from '../../../contract/notes';
import { getUserRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import { incrementDailyCounts } from '../accounts/dailyCounts';
import type { LockedUser } from '../accounts/lockUsers';
import { notifyUsers, type NewNotification } from '../notifications/notifyUsers';
import { awardPoints, type Earning } from '../points/ledger';
import type { SchoolCalendar } from '../schools/calendar';
import type { NotePoints } from './noteRules';

export type AcceptedNote = {
  id: string;
  note: NewNote;
  sender: LockedUser;
  className: string;
  calendar: SchoolCalendar;
  points: NotePoints;
};

/** Stores validated notes, pays for them and tells their recipients. */
export async function saveNotes(work: UnitOfWork, accepted: AcceptedNote[]): Promise<void> {
  if (accepted.length === 0) return;

  const senderDays = accepted.map(({ sender, calendar }) => ({
    userId: sender.id,
    day: calendar.today,
  }));
  await Promise.all([
    insertNotes(work, accepted),
    incrementDailyCounts(work, 'note', senderDays),
    awardPoints(work, accepted.flatMap(listEarnings)),
    notifyUsers(work, accepted.map(buildNotification)),
  ]);

  for (const { id, note } of accepted) {
    work.emit(getUserRoom(note.toId), 'note:received', { id, classId: note.classId });
    if (note.visibility === 'public') work.changedClasses.feed.add(note.classId);
  }
}

async function insertNotes(work: UnitOfWork, accepted: AcceptedNote[]): Promise<void> {
  const rows = accepted.map(({ id, note, sender }) => ({ id, fromId: sender.id, ...note }));
  await work.query(
    `INSERT INTO notes (id, class_id, from_id, to_id, body, visibility, gif_item_id, strength, created_at)
     SELECT *, $now FROM json_to_recordset($rows) AS note (id uuid, "classId" uuid, "fromId" uuid,
       "toId" uuid, body text, visibility text, "gifItemId" uuid, strength text)`,
    { rows: JSON.stringify(rows), now: work.now },
  );
}

function listEarnings({ id, note, sender, calendar, points }: AcceptedNote): Earning[] {
  return [
    { userId: sender.id, amount: points.senderKudos },
    { userId: note.toId, amount: points.recipientKudos },
  ]
    .filter(({ amount }) => amount > 0)
    .map(({ userId, amount }) => ({
      userId,
      amount,
      classId: note.classId,
      termId: calendar.currentTerm.id,
      reason: 'note_exchange',
      sourceId: id,
    }));
}

/** A push can appear on a lock screen, so it has no note text, and no sender of a private note. */
function buildNotification({ id, note, sender, className }: AcceptedNote): NewNotification {
  return {
    userId: note.toId,
    kind: 'note_received',
    title: 'You got a note',
    body:
      note.visibility === 'public'
        ? `${sender.displayName} recognised you in ${className}.`
        : 'A classmate sent you a private note.',
    noteId: id,
  };
}
