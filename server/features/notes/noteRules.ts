import { MAX_NOTES_PER_DAY, MAX_NOTES_PER_RECIPIENT_PER_DAY } from '../../../contract/limits';
import { PAID_NOTES_PER_DAY, POINT_VALUES, REPEAT_NOTE_HOURS } from '../../../contract/points';
import { HttpError } from '../../http/httpError';
import { HOUR_MS } from '../../time';

/** A sender's earlier notes, in any class. */
export type NoteHistory = {
  sentToday: number;
  sentToRecipientToday: number;
  lastSentToRecipientAt: Date | null;
};

export type NotePoints = { senderKudos: number; recipientKudos: number; isRepeat: boolean };

export function calculateNotePoints(history: NoteHistory, now: Date): NotePoints {
  const { sentToday, lastSentToRecipientAt } = history;
  const elapsedMs = lastSentToRecipientAt
    ? now.getTime() - lastSentToRecipientAt.getTime()
    : Infinity;
  if (elapsedMs < REPEAT_NOTE_HOURS * HOUR_MS) {
    return { senderKudos: 0, recipientKudos: 0, isRepeat: true };
  }
  return {
    senderKudos: sentToday < PAID_NOTES_PER_DAY ? POINT_VALUES.noteSent : 0,
    recipientKudos: POINT_VALUES.noteReceived,
    isRepeat: false,
  };
}

export function assertWithinNoteLimits({ sentToday, sentToRecipientToday }: NoteHistory): void {
  if (sentToday >= MAX_NOTES_PER_DAY) {
    const message = `You can send ${MAX_NOTES_PER_DAY} notes a day. Try again tomorrow.`;
    throw new HttpError(429, 'too_many_notes', message);
  }
  if (sentToRecipientToday >= MAX_NOTES_PER_RECIPIENT_PER_DAY) {
    const message = `You can send one person ${MAX_NOTES_PER_RECIPIENT_PER_DAY} notes a day.`;
    throw new HttpError(429, 'too_many_notes', message);
  }
}
