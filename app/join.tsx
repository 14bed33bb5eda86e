import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import type { AccountClass } from '../contract/accounts';
import { CLASS_CODE_LENGTH } from '../contract/limits';
import { normalizeClassCode } from '../contract/text';
import { ClassCodeInput } from '../src/components/classes/ClassCodeInput';
import { openTab } from '../src/components/navigation/destinations';
import { getPermissions } from '../src/components/navigation/permissions';
import { SuspensionNotice } from '../src/components/safety/SuspensionNotice';
import { OnboardingScreen } from '../src/components/signIn/OnboardingScreen';
import { Button, WriteButton } from '../src/components/ui/Button';
import { Card } from '../src/components/ui/Card';
import { ErrorText } from '../src/components/ui/Field';
import { Column } from '../src/components/ui/Layout';
import { ActionRow, InfoCard, ListRow } from '../src/components/ui/ListRow';
import { StatusMessage } from '../src/components/ui/StatusMessage';
import { useAccount, useViewer } from '../src/hooks/useAccount';
import { useCancelJoinRequest, useRequestToJoin } from '../src/hooks/useClasses';
import { selectClass, setLinkedClassCode, useSessionStore } from '../src/stores/sessionStore';

/** Open to everyone, so that a class link can store its code before its user signs in. */
export default function JoinRoute(): ReactNode {
  const params = useLocalSearchParams();
  const linkCode = normalizeClassCode(String(params.code ?? '')).slice(0, CLASS_CODE_LENGTH);
  const { isVerified, isStaff } = getPermissions(useViewer());

  useEffect(() => {
    if (isVerified) setLinkedClassCode(null);
    else if (linkCode) setLinkedClassCode(linkCode);
  }, [isVerified, linkCode]);

  if (!isVerified || isStaff) return <Redirect href="/" />;
  return <JoinClass key={linkCode} linkCode={linkCode} />;
}

function JoinClass({ linkCode }: { linkCode: string }): ReactNode {
  const { classes, school } = useAccount();
  const joinRequest = useRequestToJoin();
  const pendingClasses = classes.filter(({ status }) => status === 'pending');
  const activeIds = classes.filter(({ status }) => status === 'active').map(({ id }) => id);

  const [initialActiveIds] = useState(activeIds);
  const [code, setCode] = useState(
    () => linkCode || (useSessionStore.getState().linkedClassCode ?? ''),
  );
  const [isEnteringCode, setIsEnteringCode] = useState(code !== '' || activeIds.length > 0);
  const isWaiting = pendingClasses.length > 0 && !isEnteringCode;

  const joinedClassId = activeIds.find(
    (id) => !initialActiveIds.includes(id) || id === joinRequest.data?.classId,
  );
  useEffect(() => {
    if (!joinedClassId) return;
    selectClass(joinedClassId);
    router.dismissTo('/home');
  }, [joinedClassId]);

  function submitCode(): void {
    if (code.length < CLASS_CODE_LENGTH) return;
    joinRequest.mutate(code, {
      onSuccess: () => {
        setCode('');
        setIsEnteringCode(false);
      },
    });
  }

  const footer = isWaiting ? (
    <Button label="Enter another code" variant="neutral" onPress={() => setIsEnteringCode(true)} />
  ) : (
    <WriteButton
      label="Ask to join"
      isBusy={joinRequest.isPending}
      isDisabled={code.length < CLASS_CODE_LENGTH}
      onPress={submitCode}
    />
  );

  return (
    <OnboardingScreen title="Join a class" isHome={activeIds.length === 0} footer={footer}>
      <SuspensionNotice />
      {isWaiting ? (
        <PendingRequests classes={pendingClasses} />
      ) : (
        <Column isCentered>
          <StatusMessage
            icon="key-outline"
            title="Enter your class code"
            message="Your teacher has it on the board."
          />
          <ClassCodeInput value={code} onChange={setCode} onSubmit={submitCode} />
          <ErrorText message={joinRequest.error?.message} />
        </Column>
      )}
      {school && activeIds.length === 0 && (
        <InfoCard
          icon="mail-outline"
          title="You're not in a class right now"
          subtitle="Your inbox and coins are still here."
          onPress={() => openTab('/inbox')}
        />
      )}
    </OnboardingScreen>
  );
}

function PendingRequests({ classes }: { classes: AccountClass[] }): ReactNode {
  const cancellation = useCancelJoinRequest();
  return (
    <>
      <StatusMessage
        icon="hourglass-outline"
        title="Waiting for your teacher"
        message="You'll go straight in as soon as they approve you."
      />
      <Card hasDividers>
        {classes.map(({ id, name }) => (
          <ActionRow
            key={id}
            actions={
              <WriteButton
                label="Cancel"
                accessibleName={`Cancel request to ${name}`}
                variant="neutral"
                isCompact
                onPress={() => cancellation.mutate(id)}
              />
            }
          >
            <ListRow icon="time-outline" tone="warning" title={name} subtitle="Request sent" />
          </ActionRow>
        ))}
      </Card>
    </>
  );
}
