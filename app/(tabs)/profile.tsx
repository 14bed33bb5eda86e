import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ProfileCard } from '../../src/components/profile/ProfileCard';
import { ProfileSections } from '../../src/components/profile/ProfileSections';
import { Button } from '../../src/components/ui/Button';
import { IconButton } from '../../src/components/ui/IconButton';
import { InfoCard } from '../../src/components/ui/ListRow';
import { QueryContent } from '../../src/components/ui/QueryContent';
import { Screen } from '../../src/components/ui/Screen';
import { useAccount, useCurrentClass } from '../../src/hooks/useAccount';
import { useStudentProfile } from '../../src/hooks/useProfiles';

const SETTINGS_BUTTON = {
  icon: 'settings-outline',
  label: 'Settings',
  onPress: () => router.push('/settings'),
} as const;

export default memo(function OwnProfileRoute(): ReactNode {
  const currentClass = useCurrentClass();
  const profileQuery = useStudentProfile(useAccount().user.id, currentClass.id);

  const bannerActions = (
    <>
      <Button
        label="Edit"
        icon="create-outline"
        variant="overlay"
        isCompact
        onPress={() => router.push('/edit-profile')}
      />
      <IconButton {...SETTINGS_BUTTON} variant="overlay" />
    </>
  );

  return (
    <Screen
      title="Profile"
      action={<IconButton {...SETTINGS_BUTTON} />}
      header={
        profileQuery.data && (
          <ProfileCard
            profile={profileQuery.data}
            className={currentClass.name}
            bannerActions={bannerActions}
          />
        )
      }
    >
      <QueryContent query={profileQuery}>
        {(profile) => (
          <>
            {profile.ownerDetails?.isTextHidden && (
              <InfoCard
                icon="eye-off-outline"
                tone="warning"
                title="Your profile text is hidden for now"
                subtitle="A moderator is checking it."
              />
            )}
            <InfoCard
              icon="people-outline"
              title="Classmates"
              subtitle={`Everyone in ${currentClass.name}`}
              onPress={() => router.push('/classmates')}
            />
            <ProfileSections profile={profile} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
});
