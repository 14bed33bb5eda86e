import type { InboxNote, Note } from '../../../contract/notes';

export type NoteRow = Note & { seq: string | number };
export type InboxNoteRow = NoteRow & { className: string; readAt: Date | null };

export const VISIBLE_PUBLIC_NOTE = `notes.visibility = 'public' AND NOT notes.is_hidden`;

export const NOTE_CONTENT_COLUMNS = `notes.id, notes.seq, notes.class_id AS "classId", body,
  visibility, strength, is_on_display AS "isOnDisplay", to_json(notes.created_at) AS "createdAt",
  (SELECT json_build_object('id', id, 'name', name, 'imageUrl', image_url, 'stillUrl', still_url)
   FROM shop_items WHERE id = gif_item_id) AS gif`;

export const NOTE_COLUMNS = `${NOTE_CONTENT_COLUMNS},
  (SELECT person FROM people WHERE user_id = from_id) AS "from",
  (SELECT person FROM people WHERE user_id = to_id) AS "to"`;

export const INBOX_NOTE_COLUMNS = `${NOTE_COLUMNS}, read_at AS "readAt",
  (SELECT name FROM classes WHERE id = notes.class_id) AS "className"`;

export function presentNote(row: NoteRow): Note {
  const { id, classId, from, to, body, visibility, strength, gif, isOnDisplay, createdAt } = row;
  return { id, classId, from, to, body, visibility, strength, gif, isOnDisplay, createdAt };
}

/** Only the recipient learns whether a note was read. */
export function presentInboxNote(row: InboxNoteRow, viewerId: string): InboxNote {
  const readAt = row.to.userId === viewerId ? row.readAt : null;
  return { ...presentNote(row), className: row.className, readAt: readAt?.toISOString() ?? null };
}
