import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '../../hooks/useAccount';
import { IconButton } from '../ui/IconButton';

export function NotificationBell(): ReactNode {
  const { unreadNotifications } = useAccount().counts;
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      badgeCount={unreadNotifications}
      onPress={() => router.push('/notifications')}
    />
  );
}
