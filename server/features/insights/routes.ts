import type { InsightRoutes } from '../../../contract/insights';
import type { RouteTable } from '../../http/route';
import { getInsights } from './getInsights';
import { suggestRecipients } from './suggestRecipients';

export const insightRoutes: RouteTable<InsightRoutes> = {
  'GET /classes/:id/insights': {
    access: 'staff',
    handle: (context, { caller, params }) => getInsights(context, caller, params.id),
  },
  'GET /classes/:id/suggestions': {
    access: 'student',
    handle: (context, { caller, params }) => suggestRecipients(context, caller, params.id),
  },
};
