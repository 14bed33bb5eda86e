import { classQuerySchema } from '../../../contract/fields';
import type { LeaderboardRoutes } from '../../../contract/leaderboard';
import type { RouteTable } from '../../http/route';
import { getLeaderboard } from './getLeaderboard';

export const leaderboardRoutes: RouteTable<LeaderboardRoutes> = {
  'GET /leaderboard': {
    access: 'user',
    query: classQuerySchema,
    handle: (context, { caller, query }) => getLeaderboard(context, caller, query.classId),
  },
};
