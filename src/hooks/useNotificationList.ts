import type { NotificationToggle, StoredNotification } from '../../contract/notifications';
import * as notificationsApi from '../api/notifications';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export function useNotificationList(): PagedList<StoredNotification> {
  return usePagedList(['notifications'], notificationsApi.fetchNotificationPage, { gcTime: 0 });
}

/** Leaves the open list as it is, so that its new items stay marked while the user reads it. */
export function useClearUnreadNotifications(): Write {
  return useWrite(notificationsApi.clearUnreadNotifications, ['account']);
}

export function useSaveNotificationToggle(): Write<NotificationToggle> {
  return useWrite(notificationsApi.saveNotificationToggle, ['account']);
}
