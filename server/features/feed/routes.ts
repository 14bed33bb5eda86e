import { feedQuerySchema, type FeedRoutes } from '../../../contract/feed';
import type { RouteTable } from '../../http/route';
import { sendJson } from '../../http/sendJson';
import { requireClassAccess } from '../classes/classAccess';
import { listClassPosts } from '../posts/listPosts';
import { listPublicNotes } from './listPublicNotes';

export const feedRoutes: RouteTable<FeedRoutes> = {
  'GET /feed': {
    access: 'user',
    query: feedQuerySchema,
    handle: async (context, { caller, query }) => {
      const access = await requireClassAccess(context, caller, query.classId, 'viewer');
      if (query.tab === 'posts')
        return listClassPosts(context, caller, query.classId, query.cursor);

      const json = await listPublicNotes(context, access, query.cursor);
      return (response) => sendJson(response, json);
    },
  },
};
