import type { Page } from '../../contract/common';
import type { NotificationToggle, StoredNotification } from '../../contract/notifications';
import { sendRequest } from './client';

export function fetchNotificationPage(
  cursor: string | undefined,
): Promise<Page<StoredNotification>> {
  return sendRequest('GET /notifications', { query: { cursor } });
}

export function clearUnreadNotifications(): Promise<void> {
  return sendRequest('POST /notifications/read');
}

export function saveNotificationToggle(body: NotificationToggle): Promise<void> {
  return sendRequest('PATCH /me/notifications', { body });
}
