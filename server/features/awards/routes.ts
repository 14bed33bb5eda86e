import {
  awardsQuerySchema,
  candidatesQuerySchema,
  newAwardSchema,
  type AwardRoutes,
} from '../../../contract/awards';
import type { RouteTable } from '../../http/route';
import { buildSinglePage } from '../paging';
import { deleteAward, giveAward, listAwards, listCandidates } from './awards';

export const awardRoutes: RouteTable<AwardRoutes> = {
  'GET /awards': {
    access: 'user',
    query: awardsQuerySchema,
    handle: (context, { caller, query }) => listAwards(context, caller, query),
  },
  'GET /awards/candidates': {
    access: 'admin',
    query: candidatesQuerySchema,
    handle: async (context, { caller, query }) =>
      buildSinglePage(await listCandidates(context, caller, query, context.now())),
  },
  'POST /awards': {
    access: 'admin',
    body: newAwardSchema,
    write: (work, { caller, body }) => giveAward(work, caller, body),
  },
  'DELETE /awards/:id': {
    access: 'admin',
    write: (work, { caller, params }) => deleteAward(work, caller, params.id),
  },
};
