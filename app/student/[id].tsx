import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Person } from '../../contract/common';
import { openNoteDraft } from '../../src/components/compose/openNoteDraft';
import { ProfileCard } from '../../src/components/profile/ProfileCard';
import { ProfileSections } from '../../src/components/profile/ProfileSections';
import {
  SafetySheetProvider,
  useOpenSafetySheet,
} from '../../src/components/safety/SafetySheetProvider';
import { Button } from '../../src/components/ui/Button';
import { Row } from '../../src/components/ui/Layout';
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
            <SafetySheetProvider>
              <ProfileActions person={profile} classId={classId} />
            </SafetySheetProvider>
            <ProfileSections profile={profile} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function ProfileActions({ person, classId }: { person: Person; classId: string }): ReactNode {
  const { user } = useAccount();
  const openSafetySheet = useOpenSafetySheet();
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

  const isStudent = user.role === 'student';
  const subject = {
    author: person,
    target: { classId, targetType: 'profile', targetId: person.userId },
  } as const;
  return (
    <Row wraps gap={8} style={styles.actions}>
      {isStudent && (
        <Button
          label="Send note"
          icon="paper-plane"
          isCompact
          onPress={() => openNoteDraft(classId, person.userId)}
        />
      )}
      <Button
        label="Report"
        variant="danger"
        isCompact
        onPress={() => openSafetySheet({ ...subject, initialStep: 'report' })}
      />
      {isStudent && (
        <Button
          label="Block"
          variant="neutral"
          isCompact
          onPress={() => openSafetySheet({ ...subject, initialStep: 'block' })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'center' },
});
