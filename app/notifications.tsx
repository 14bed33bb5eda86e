import { router } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import type { StoredNotification } from '../contract/notifications';
import { NOTIFICATION_STYLES } from '../src/components/notifications/notificationKinds';
import { InfoCard } from '../src/components/ui/ListRow';
import { ListScreen } from '../src/components/ui/ListScreen';
import { StatusMessage } from '../src/components/ui/StatusMessage';
import { Tag } from '../src/components/ui/Tag';
import { formatTimeAgo } from '../src/format/dates';
import { useClearUnreadNotifications, useNotificationList } from '../src/hooks/useNotificationList';

function renderNotification({ item }: { item: StoredNotification }): ReactElement {
  return (
    <InfoCard
      icon={NOTIFICATION_STYLES[item.kind].icon}
      title={item.title}
      subtitle={`${formatTimeAgo(item.createdAt)} · ${item.body}`}
      trailing={item.isRead ? undefined : <Tag label="New" />}
      onPress={
        item.kind === 'note_received' ? () => router.push(`/note/${item.noteId}`) : undefined
      }
    />
  );
}

export default function NotificationsRoute(): ReactNode {
  const notifications = useNotificationList();
  const { mutate: clearUnread } = useClearUnreadNotifications();
  const newestId = notifications.data?.[0]?.id;

  useEffect(() => {
    if (newestId) clearUnread();
  }, [newestId, clearUnread]);

  return (
    <ListScreen
      title="Notifications"
      exit="back"
      list={notifications}
      renderItem={renderNotification}
      emptyState={
        <StatusMessage
          icon="notifications-outline"
          title="Nothing yet"
          message="Notes, approved tips, homework points and report results show up here."
        />
      }
    />
  );
}
