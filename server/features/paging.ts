import type { Page } from '../../contract/common';
import { PAGE_SIZE } from '../../contract/limits';

/** One more row than a page holds, to learn whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** The cursor of the first page of a newest-first list. */
export const NEWEST_CURSOR = String(Number.MAX_SAFE_INTEGER);

/** The cursor of the first page of an oldest-first list. */
export const OLDEST_CURSOR = '0';

export function buildPage<Row extends { seq: string | number }, Item>(
  rows: Row[],
  presentRow: (row: Row) => Item,
): Page<Item> {
  const pageRows = rows.slice(0, PAGE_SIZE);
  const hasNextPage = rows.length > PAGE_SIZE;
  return {
    items: pageRows.map(presentRow),
    nextCursor: hasNextPage ? String(pageRows.at(-1)?.seq) : null,
  };
}

export function buildSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
