import { pageQuerySchema } from '../../../contract/fields';
import { newPostSchema, type PostRoutes } from '../../../contract/posts';
import type { RouteTable } from '../../http/route';
import { listPendingPosts } from './listPosts';
import { listPropsAwards } from './listPropsAwards';
import { approvePost, rejectPost, undoPostApproval } from './reviewPosts';
import { submitPost } from './submitPost';

export const postRoutes: RouteTable<PostRoutes> = {
  'POST /posts': {
    access: 'student',
    body: newPostSchema,
    write: (work, { caller, body }) => submitPost(work, caller, body),
  },
  'GET /posts/pending': {
    access: 'staff',
    query: pageQuerySchema,
    handle: (context, { caller, query }) => listPendingPosts(context, caller, query.cursor),
  },
  'POST /posts/:id/approve': {
    access: 'staff',
    write: (work, { caller, params }) => approvePost(work, caller, params.id),
  },
  'POST /posts/:id/reject': {
    access: 'staff',
    write: (work, { caller, params }) => rejectPost(work, caller, params.id),
  },
  'POST /posts/:id/undo-approval': {
    access: 'staff',
    write: (work, { caller, params }) => undoPostApproval(work, caller, params.id),
  },
  'GET /props': {
    access: 'staff',
    query: pageQuerySchema,
    handle: (context, { caller, query }) => listPropsAwards(context, caller, query.cursor),
  },
};
