import type { Page } from '../../contract/common';
import type { FeedItem, FeedQuery } from '../../contract/feed';
import { sendRequest } from './client';

export function fetchFeed(query: FeedQuery): Promise<Page<FeedItem>> {
  return sendRequest('GET /feed', { query });
}
