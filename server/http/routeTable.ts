import type { ApiRoutes } from '../../contract/api';
import type { ServerContext } from '../context';
import { accountRoutes } from '../features/accounts/routes';
import { awardRoutes } from '../features/awards/routes';
import { blockRoutes } from '../features/blocks/routes';
import { catalogueRoutes } from '../features/catalogue/routes';
import { classRoutes } from '../features/classes/routes';
import { displayRoutes } from '../features/display/routes';
import { feedRoutes } from '../features/feed/routes';
import { healthRoutes } from '../features/health/routes';
import { homeworkRoutes } from '../features/homework/routes';
import { insightRoutes } from '../features/insights/routes';
import { leaderboardRoutes } from '../features/leaderboard/routes';
import { moderationRoutes } from '../features/moderation/routes';
import { createNoteRoutes } from '../features/notes/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { postRoutes } from '../features/posts/routes';
import { profileRoutes } from '../features/profiles/routes';
import { schoolRoutes } from '../features/schools/routes';
import { shopRoutes } from '../features/shop/routes';
import { signInRoutes } from '../features/signIn/routes';
import { staffRoutes } from '../features/staff/routes';
import type { RouteTable } from './route';

/** Express tries routes in order, so the most requested groups come first. */
export function createRouteTable(context: ServerContext): RouteTable<ApiRoutes> {
  return {
    ...leaderboardRoutes,
    ...feedRoutes,
    ...createNoteRoutes(context),
    ...accountRoutes,
    ...notificationRoutes,
    ...classRoutes,
    ...postRoutes,
    ...profileRoutes,
    ...shopRoutes,
    ...moderationRoutes,
    ...blockRoutes,
    ...homeworkRoutes,
    ...awardRoutes,
    ...catalogueRoutes,
    ...insightRoutes,
    ...displayRoutes,
    ...schoolRoutes,
    ...staffRoutes,
    ...signInRoutes,
    ...healthRoutes,
  };
}
