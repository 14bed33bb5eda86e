import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatFirstName } from '../../format/names';
import { useAccount } from '../../hooks/useAccount';
import { ClassSwitcher } from '../classes/ClassSwitcher';
import { NotificationBell } from '../notifications/NotificationBell';
import { FramedAvatar } from '../people/FramedAvatar';
import { Column, Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

function getGreeting(): string {
  const hour = new Date().getHours();
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function GreetingBar(): ReactNode {
  const { user } = useAccount();
  return (
    <Row>
      <Touchable aria-label="Your profile" onPress={() => router.navigate('/profile')}>
        <FramedAvatar person={user} size={48} />
      </Touchable>
      <Column fills role="heading" aria-level={1}>
        <ClassSwitcher
          variant="heading"
          caption={`${getGreeting()}, ${formatFirstName(user.displayName)}`}
        />
      </Column>
      <NotificationBell />
    </Row>
  );
}
