import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { signOut } from '../src/api/signIn';
import { getPermissions } from '../src/components/navigation/permissions';
import { NotificationBell } from '../src/components/notifications/NotificationBell';
import { NotificationToggles } from '../src/components/notifications/NotificationToggles';
import { FramedAvatar } from '../src/components/people/FramedAvatar';
import { SafeguardingContact } from '../src/components/safety/SafeguardingContact';
import { Button } from '../src/components/ui/Button';
import { Card } from '../src/components/ui/Card';
import { ChipGroup, type Choice } from '../src/components/ui/ChipGroup';
import { ListRow } from '../src/components/ui/ListRow';
import { Screen } from '../src/components/ui/Screen';
import { useAccount, useDownloadAccountData, useViewer } from '../src/hooks/useAccount';
import { setAppearance, useAppearanceStore, type Appearance } from '../src/stores/appearanceStore';

const APPEARANCES: Choice<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export default function SettingsRoute(): ReactNode {
  const { user } = useAccount();
  const { isEnrolled } = getPermissions(useViewer());
  const download = useDownloadAccountData();
  const appearance = useAppearanceStore((state) => state.appearance);

  return (
    <Screen title="Settings" exit="back" action={<NotificationBell />}>
      <Card>
        <ListRow
          leading={<FramedAvatar person={user} />}
          title={user.displayName}
          subtitle={user.email}
        />
        <Button
          label="Sign out"
          icon="log-out-outline"
          variant="neutral"
          isCompact
          onPress={signOut}
        />
      </Card>
      <NotificationToggles />
      <Card title="Theme">
        <ChipGroup
          label="Theme"
          choices={APPEARANCES}
          value={appearance}
          onChange={setAppearance}
        />
      </Card>
      <Card title="Help and safety" hasDividers>
        <ListRow
          icon="sparkles-outline"
          title="How points work"
          onPress={() => router.push('/points')}
        />
        <ListRow
          icon="book-outline"
          title="Class rules"
          onPress={() => router.push('/class-rules')}
        />
        {isEnrolled && (
          <ListRow
            icon="hand-left-outline"
            title="Blocked classmates"
            onPress={() => router.push('/blocked')}
          />
        )}
        <SafeguardingContact />
      </Card>
      <Card title="Your data" hasDividers>
        <ListRow
          icon="lock-closed-outline"
          title="Privacy"
          onPress={() => router.push('/privacy')}
        />
        <ListRow icon="download-outline" title="Download my data" onPress={download.mutate} />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          onPress={() => router.push('/delete-account')}
        />
      </Card>
    </Screen>
  );
}
