import * as z from 'zod';

import type { Page } from './common';
import { cursorField, idField } from './fields';
import type { Note } from './notes';
import type { Post } from './posts';

export const feedQuerySchema = z.object({
  classId: idField,
  tab: z.enum(['notes', 'posts']).default('notes'),
  cursor: cursorField,
});

export type FeedQuery = z.output<typeof feedQuerySchema>;
export type FeedSection = FeedQuery['tab'];
export type FeedItem = Note | Post;

export type FeedRoutes = {
  'GET /feed': { query: typeof feedQuerySchema; response: Page<FeedItem> };
};
