import { feedQuerySchema, type FeedRoutes } from '../../../contract/feed';
import type { RouteTable } from '../../http/route';
import { requireClassAccess } from '../classes/classAccess';
import { listClassPosts } from '../posts/listPosts';
import { listPublicNotes } from './listPublicNotes';

export const feedRoutes: RouteTable<FeedRoutes> = {
  'GET /feed': {
    access: 'user',
    query: feedQuerySchema,
    handle: async (context, { caller, query }) => {
      const access = await requireClassAccess(context, caller, query.classId, 'viewer');
      return query.tab === 'notes'
        ? listPublicNotes(context, access, query.cursor)
        : listClassPosts(context, caller, query.classId, query.cursor);
    },
  },
};
