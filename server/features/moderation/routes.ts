import { pageQuerySchema } from '../../../contract/fields';
import {
  caseDecisionSchema,
  newReportSchema,
  type ModerationRoutes,
} from '../../../contract/moderation';
import type { RouteTable } from '../../http/route';
import { fileReport } from './fileReport';
import { listDecidedCases, listOpenCases } from './listCases';
import { resolveCase } from './resolveCase';
import { liftSuspension, listSuspensions } from './suspensions';

export const moderationRoutes: RouteTable<ModerationRoutes> = {
  'POST /reports': {
    access: 'user',
    // fileReport checks the suspension itself, because a note's recipient is exempt.
    allowSuspended: true,
    body: newReportSchema,
    write: (work, { caller, body }) => fileReport(work, caller, body),
  },
  'GET /reports': {
    access: 'moderator',
    query: pageQuerySchema,
    handle: (context, { caller, query }) => listOpenCases(context, caller, query.cursor),
  },
  'GET /reports/history': {
    access: 'moderator',
    query: pageQuerySchema,
    handle: (context, { caller, query }) => listDecidedCases(context, caller, query.cursor),
  },
  'POST /reports/:id/resolve': {
    access: 'moderator',
    body: caseDecisionSchema,
    write: (work, { caller, params, body }) => resolveCase(work, caller, params.id, body),
  },
  'GET /suspensions': {
    access: 'moderator',
    handle: (context, { caller }) => listSuspensions(context, caller),
  },
  'DELETE /suspensions/:id': {
    access: 'moderator',
    write: (work, { caller, params }) => liftSuspension(work, caller, params.id),
  },
};
