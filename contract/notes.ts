import * as z from 'zod';

import type { Gif, Page, Person } from './common';
import { NOTE_VISIBILITIES, STRENGTHS, type NoteVisibility, type Strength } from './enums';
import { createIdField, createTextField, cursorField, idField } from './fields';
import { TEXT_LENGTHS } from './limits';

export const newNoteSchema = z.object({
  classId: idField,
  toId: createIdField('Choose a classmate.'),
  body: createTextField(TEXT_LENGTHS.noteBody),
  visibility: z.enum(NOTE_VISIBILITIES),
  gifItemId: idField.nullish(),
  strength: z.enum(STRENGTHS).nullish(),
});

/** `received` and `sent` hold private notes; `public` holds public notes sent to the caller. */
export const inboxQuerySchema = z.object({
  box: z.enum(['received', 'sent', 'public']).default('received'),
  cursor: cursorField,
});

export const notePreviewQuerySchema = z.object({ toId: idField.optional() });

export type NewNote = z.output<typeof newNoteSchema>;
export type InboxQuery = z.output<typeof inboxQuerySchema>;
export type InboxBox = InboxQuery['box'];

export type Note = {
  id: string;
  classId: string;
  from: Person;
  to: Person;
  body: string;
  visibility: NoteVisibility;
  strength: Strength | null;
  gif: Gif | null;
  isOnDisplay: boolean;
  createdAt: string;
};

export type InboxNote = Note & { className: string; readAt: string | null };

export type SentNote = { id: string; earnedKudos: number };

export type NotePreview = { senderKudos: number; isRepeat: boolean; paidNotesLeft: number };

export type NoteRoutes = {
  'POST /notes': { body: typeof newNoteSchema; response: SentNote };
  'GET /notes/preview': { query: typeof notePreviewQuerySchema; response: NotePreview };
  'GET /notes/:id': { response: InboxNote };
  'POST /notes/:id/read': object;
  'POST /notes/:id/unpublish': object;
  'GET /inbox': { query: typeof inboxQuerySchema; response: Page<InboxNote> };
};
