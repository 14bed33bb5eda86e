import type { FeedItem, FeedSection } from '../../contract/feed';
import { fetchFeed } from '../api/feed';
import { usePagedList, type PagedList } from './usePagedList';

export function useClassFeed(classId: string, tab: FeedSection): PagedList<FeedItem> {
  return usePagedList(['feed', classId, tab], (cursor) => fetchFeed({ classId, tab, cursor }));
}
