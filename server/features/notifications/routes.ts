import { pageQuerySchema } from '../../../contract/fields';
import { notificationToggleSchema, type NotificationRoutes } from '../../../contract/notifications';
import type { RouteTable } from '../../http/route';
import {
  listNotifications,
  markNotificationsRead,
  setNotificationToggle,
} from './manageNotifications';

export const notificationRoutes: RouteTable<NotificationRoutes> = {
  'GET /notifications': {
    access: 'user',
    query: pageQuerySchema,
    handle: (context, { caller, query }) => listNotifications(context, caller, query.cursor),
  },
  'POST /notifications/read': {
    access: 'user',
    allowSuspended: true,
    write: (work, { caller }) => markNotificationsRead(work, caller),
  },
  'PATCH /me/notifications': {
    access: 'user',
    allowSuspended: true,
    body: notificationToggleSchema,
    write: (work, { caller, body }) => setNotificationToggle(work, caller, body),
  },
};
