import type { Page } from '../../../contract/common';
import type { Note } from '../../../contract/notes';
import type { ServerContext } from '../../context';
import { readVersioned } from '../../db/scope';
import type { ClassAccess } from '../classes/classAccess';
import { NOTE_COLUMNS, presentNote, VISIBLE_PUBLIC_NOTE, type NoteRow } from '../notes/noteRows';
import { buildPage, NEWEST_CURSOR, PAGE_QUERY_LIMIT } from '../paging';

export function listPublicNotes(
  context: ServerContext,
  { classId, feedVersion, rosterVersion }: ClassAccess,
  cursor: string | undefined,
): Promise<Page<Note>> {
  if (cursor) return queryPage(context, classId, cursor);
  return readVersioned(context, `feed:${classId}`, feedVersion + rosterVersion, () =>
    queryPage(context, classId, NEWEST_CURSOR),
  );
}

async function queryPage(
  context: ServerContext,
  classId: string,
  cursor: string,
): Promise<Page<Note>> {
  const rows = await context.query<NoteRow>(
    `SELECT ${NOTE_COLUMNS} FROM notes
     WHERE class_id = $classId AND ${VISIBLE_PUBLIC_NOTE} AND seq < $cursor
     ORDER BY seq DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    { classId, cursor },
  );
  return buildPage(rows, presentNote);
}
