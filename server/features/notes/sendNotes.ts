import { randomUUID } from 'node:crypto';

import type { NewNote, SentNote } from '../../../contract/notes';
import { HttpError } from '../../http/httpError';
import {
  findStoredResponses,
  matchStoredResponse,
  storeResponses,
  type IdempotentRequest,
  type StoredResponse,
} from '../../http/idempotency';
import type { UnitOfWork } from '../../unitOfWork';
import { assertNotSuspended } from '../accounts/caller';
import { lockCaller, lockUsers } from '../accounts/lockUsers';
import { authorizeClassAccess, queryClassAccess } from '../classes/classAccess';
import { loadCalendar } from '../schools/calendar';
import { queryNoteFacts, type NoteFacts } from './noteFacts';
import { assertWithinNoteLimits, calculateNotePoints } from './noteRules';
import { saveNotes, type AcceptedNote } from './saveNotes';

export type NoteRequest = {
  senderId: string;
  note: NewNote;
  idempotency: IdempotentRequest | undefined;
};

type Outcomes = Map<NoteRequest, SentNote | HttpError>;
type AuthorizedNote = Omit<AcceptedNote, 'id' | 'points'> & { request: NoteRequest };

export function listUserIds({ senderId, note }: NoteRequest): string[] {
  return [senderId, note.toId];
}

/**
 * Sends a batch of notes and returns the outcome of each. Senders must be distinct, because a
 * note's points depend on its sender's previous note.
 */
export async function sendNotes(work: UnitOfWork, requests: NoteRequest[]): Promise<Outcomes> {
  const outcomes: Outcomes = new Map();
  await lockUsers(work, requests.flatMap(listUserIds));

  const authorizedNotes = await authorizeSenders(work, requests, outcomes);
  const factsList = await queryNoteFacts(
    work,
    authorizedNotes.map(({ note, sender, calendar }) => ({ fromId: sender.id, calendar, ...note })),
  );

  const acceptedNotes: AcceptedNote[] = [];
  const responses: StoredResponse[] = [];
  for (const [index, { request, ...draft }] of authorizedNotes.entries()) {
    try {
      const facts = requireSendable(request, factsList[index]);
      const points = calculateNotePoints(facts, work.now);
      const response: SentNote = { id: randomUUID(), earnedKudos: points.senderKudos };
      acceptedNotes.push({ ...draft, id: response.id, points });
      if (request.idempotency) responses.push({ ...request.idempotency, response });
      outcomes.set(request, response);
    } catch (error) {
      outcomes.set(request, requireHttpError(error));
    }
  }

  await Promise.all([saveNotes(work, acceptedNotes), storeResponses(work, responses)]);
  return outcomes;
}

/** Returns the notes whose sender may write. Replays and rejections are added to `outcomes`. */
async function authorizeSenders(
  work: UnitOfWork,
  requests: NoteRequest[],
  outcomes: Outcomes,
): Promise<AuthorizedNote[]> {
  const [storedResponses, accessList] = await Promise.all([
    findStoredResponses(
      work,
      requests.flatMap((request) => request.idempotency ?? []),
    ),
    queryClassAccess(
      work,
      requests.map(({ senderId, note }) => ({ classId: note.classId, userId: senderId })),
    ),
  ]);

  const authorizedNotes: AuthorizedNote[] = [];
  for (const [index, request] of requests.entries()) {
    try {
      const stored = matchStoredResponse(storedResponses, request.idempotency);
      if (stored) {
        outcomes.set(request, stored.response as SentNote);
        continue;
      }
      const sender = await lockCaller(work, request.senderId);
      assertNotSuspended(sender, work.now);
      const access = authorizeClassAccess(accessList[index], sender, 'student');
      const calendar = await loadCalendar(work, access, work.now);
      authorizedNotes.push({
        request,
        note: request.note,
        sender,
        className: access.className,
        calendar,
      });
    } catch (error) {
      outcomes.set(request, requireHttpError(error));
    }
  }
  return authorizedNotes;
}

function requireSendable({ senderId, note }: NoteRequest, facts: NoteFacts | undefined): NoteFacts {
  if (note.toId === senderId) {
    throw new HttpError(400, 'note_to_self', "You can't send a note to yourself.");
  }
  if (!facts?.isRecipientInClass) {
    throw new HttpError(404, 'not_classmate', "That person isn't in this class.");
  }
  // Neutral wording: it must not reveal who blocked whom.
  if (facts.isBlocked) {
    throw new HttpError(403, 'note_unavailable', "Notes can't be sent to this person.");
  }
  if (note.gifItemId && !facts.ownsGif) {
    throw new HttpError(403, 'item_not_owned', 'You can only send a GIF that you own.');
  }
  assertWithinNoteLimits(facts);
  return facts;
}

/** Any other error must abort the whole transaction. */
function requireHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  throw error;
}
