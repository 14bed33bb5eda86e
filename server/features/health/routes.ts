import type { HealthRoutes } from '../../../contract/api';
import type { RouteTable } from '../../http/route';

export const healthRoutes: RouteTable<HealthRoutes> = {
  'GET /health': {
    access: 'public',
    handle: async (context) => {
      await context.query('SELECT 1');
      return { status: 'ok' };
    },
  },
};
