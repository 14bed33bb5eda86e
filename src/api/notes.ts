import type { Page } from '../../contract/common';
import type { InboxNote, InboxQuery, NewNote, NotePreview, SentNote } from '../../contract/notes';
import { sendRequest } from './client';

export function sendNote(body: NewNote, idempotencyKey: string): Promise<SentNote> {
  return sendRequest('POST /notes', { body, idempotencyKey });
}

export function fetchNotePreview(toId: string | undefined): Promise<NotePreview> {
  return sendRequest('GET /notes/preview', { query: { toId } });
}

export function fetchInbox(query: InboxQuery): Promise<Page<InboxNote>> {
  return sendRequest('GET /inbox', { query });
}

export function fetchNote(id: string): Promise<InboxNote> {
  return sendRequest('GET /notes/:id', { params: { id } });
}

export function markNoteRead(id: string): Promise<void> {
  return sendRequest('POST /notes/:id/read', { params: { id } });
}

export function unpublishNote(id: string): Promise<void> {
  return sendRequest('POST /notes/:id/unpublish', { params: { id } });
}
