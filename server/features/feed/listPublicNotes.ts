import type { Person } from '../../../contract/common';
import type { ServerContext } from '../../context';
import { readVersioned, type DatabaseScope } from '../../db/scope';
import type { ClassAccess } from '../classes/classAccess';
import {
  NOTE_CONTENT_COLUMNS,
  presentNote,
  VISIBLE_PUBLIC_NOTE,
  type NoteRow,
} from '../notes/noteRows';
import { buildPage, NEWEST_CURSOR, PAGE_QUERY_LIMIT } from '../paging';

type PageKey = { classId: string; cursor: string };
type FeedRow = Omit<NoteRow, 'from' | 'to'> & { fromId: string; toId: string };

const PAGES_QUERY = `
  SELECT (SELECT coalesce(json_agg(note), '[]') FROM (
            SELECT ${NOTE_CONTENT_COLUMNS}, from_id AS "fromId", to_id AS "toId" FROM notes
            WHERE class_id = requested.class_id AND ${VISIBLE_PUBLIC_NOTE} AND seq < requested.cursor
            ORDER BY notes.seq DESC LIMIT ${PAGE_QUERY_LIMIT}) AS note) AS notes
  FROM unnest($classIds::uuid[], $cursors::bigint[])
    WITH ORDINALITY AS requested (class_id, cursor, position)
  ORDER BY position`;

/** Returns a page of public notes as JSON. The first page is the same for everyone, and cached. */
export function listPublicNotes(
  context: ServerContext,
  access: ClassAccess,
  cursor: string | undefined,
): Promise<Buffer> {
  if (cursor) return buildPageJson(context, access, cursor);
  const version = access.feedVersion + access.rosterVersion;
  return readVersioned(context, `feed:${access.classId}`, version, () =>
    buildPageJson(context, access, NEWEST_CURSOR),
  );
}

async function buildPageJson(
  context: ServerContext,
  { classId, rosterVersion }: ClassAccess,
  cursor: string,
): Promise<Buffer> {
  const rows = await context.load(queryPages, { classId, cursor });
  const people = await readVersioned(context, `people:${classId}`, rosterVersion, () =>
    queryPeople(context, classId),
  );

  const { items, nextCursor } = buildPage(rows, (row) => {
    const [from, to] = [people.get(row.fromId), people.get(row.toId)];
    // Missing only if the roster changed during this request, which also outdates this page.
    return from && to ? [presentNote(Object.assign(row, { from, to }))] : [];
  });
  return Buffer.from(JSON.stringify({ items: items.flat(), nextCursor }));
}

async function queryPages(scope: DatabaseScope, keys: readonly PageKey[]): Promise<FeedRow[][]> {
  const pages = await scope.query<{ notes: FeedRow[] }>(PAGES_QUERY, {
    classIds: keys.map((key) => key.classId),
    cursors: keys.map((key) => key.cursor),
  });
  return pages.map(({ notes }) => notes);
}

/** Includes removed students, whose notes stay on the feed. */
async function queryPeople(context: ServerContext, classId: string): Promise<Map<string, Person>> {
  const rows = await context.query<{ person: Person }>(
    'SELECT person FROM memberships JOIN people USING (user_id) WHERE class_id = $classId',
    { classId },
  );
  return new Map(rows.map(({ person }) => [person.userId, person]));
}
