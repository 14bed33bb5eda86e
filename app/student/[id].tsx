import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Person } from '../../contract/common';
import { openNoteDraft } from '../../src/components/compose/openNoteDraft';
import { ProfileCard } from '../../src/components/profile/ProfileCard';
import { ProfileSections } from '../../src/components/profile/ProfileSections';
import { Button } from '../../src/components/ui/Button';
import { QueryContent } from '../../src/components/ui/QueryContent';
import { Screen } from '../../src/components/ui/Screen';
import { useAccount, useCurrentClass } from '../../src/hooks/useAccount';
import { useStudentProfile } from '../../src/hooks/useProfiles';

/** A profile opened from a name or an avatar. */
export default function StudentRoute(): ReactNode {
  const currentClass = useCurrentClass();
  const { id: userId, classId = currentClass.id } = useLocalSearchParams<{
    id: string;
    classId?: string;
  }>();
  const className = useAccount().classes.find(({ id }) => id === classId)?.name ?? 'this class';
  const profileQuery = useStudentProfile(userId, classId);

  return (
    <Screen title="Profile" subtitle={className} exit="back">
      <QueryContent query={profileQuery}>
        {(profile) => (
          <>
            <ProfileCard profile={profile} className={className} />
            <ProfileActions person={profile} classId={classId} />
            <ProfileSections profile={profile} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function ProfileActions({ person, classId }: { person: Person; classId: string }): ReactNode {
  const { user } = useAccount();
  if (person.userId === user.id) {
    return (
      <Button
        label="Edit"
        icon="create-outline"
        variant="neutral"
        onPress={() => router.push('/edit-profile')}
      />
    );
  }
  return (
    <>
      {user.role === 'student' && (
        <Button
          label="Send note"
          icon="paper-plane"
          onPress={() => openNoteDraft(classId, person.userId)}
        />
      )}
    </>
  );
}
