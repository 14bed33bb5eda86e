import type { Page } from '../../../contract/common';
import type { InboxBox, InboxNote, InboxQuery } from '../../../contract/notes';
import type { ServerContext } from '../../context';
import type { DatabaseScope } from '../../db/scope';
import { createNotFoundError } from '../../http/httpError';
import type { Caller } from '../accounts/caller';
import { hasClassPermission, queryClassAccess } from '../classes/classAccess';
import { buildPage, NEWEST_CURSOR, PAGE_QUERY_LIMIT } from '../paging';
import { INBOX_NOTE_COLUMNS, presentInboxNote, type InboxNoteRow, type NoteRow } from './noteRows';

const BOX_CONDITIONS: Record<InboxBox, string> = {
  received: `to_id = $userId AND visibility = 'private'`,
  sent: `from_id = $userId AND visibility = 'private'`,
  public: `to_id = $userId AND visibility = 'public'`,
};

export async function listInbox(
  context: ServerContext,
  caller: Caller,
  { box, cursor = NEWEST_CURSOR }: InboxQuery,
): Promise<Page<InboxNote>> {
  const rows = await context.query<InboxNoteRow>(
    `SELECT ${INBOX_NOTE_COLUMNS} FROM notes
     WHERE ${BOX_CONDITIONS[box]} AND NOT is_hidden AND seq < $cursor
     ORDER BY seq DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    { userId: caller.id, cursor },
  );
  return buildPage(rows, (row) => presentInboxNote(row, caller.id));
}

export async function getNote(
  context: ServerContext,
  caller: Caller,
  noteId: string,
): Promise<InboxNote> {
  const [row] = await context.query<InboxNoteRow>(
    `SELECT ${INBOX_NOTE_COLUMNS} FROM notes WHERE id = $noteId AND NOT is_hidden`,
    { noteId },
  );
  if (!row || !(await canReadNote(context, caller, row))) throw createNotFoundError();
  return presentInboxNote(row, caller.id);
}

export async function canReadNote(
  scope: DatabaseScope,
  caller: Caller,
  note: NoteRow,
): Promise<boolean> {
  if (note.from.userId === caller.id || note.to.userId === caller.id) return true;
  if (note.visibility === 'private') return false;

  const access = await scope.load(queryClassAccess, { classId: note.classId, userId: caller.id });
  return hasClassPermission(access, caller, 'viewer');
}
