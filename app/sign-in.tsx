import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { WORDING } from '../contract/wording';
import { SignInArt } from '../src/components/signIn/SignInArt';
import { AppText } from '../src/components/ui/AppText';
import { Button, WriteButton } from '../src/components/ui/Button';
import { ErrorText, Hint } from '../src/components/ui/Field';
import { Column, Row } from '../src/components/ui/Layout';
import { Wordmark } from '../src/components/ui/Logo';
import { Screen } from '../src/components/ui/Screen';
import { useStartSignIn } from '../src/hooks/useSignIn';
import { useSessionStore } from '../src/stores/sessionStore';

export default function SignInRoute(): ReactNode {
  const signIn = useStartSignIn();
  const signInMessage = useSessionStore((state) => state.signInMessage);

  const footer = (
    <Column style={styles.actions}>
      <ErrorText message={signIn.error?.message ?? signInMessage} />
      <WriteButton label={WORDING.signIn} isBusy={signIn.isPending} onPress={signIn.mutate} />
      <Column gap={0} isCentered>
        <Hint isCentered>No ads. Nothing to pay.</Hint>
        <Row gap={0} wraps>
          <Button
            label="Privacy"
            variant="text"
            isCompact
            onPress={() => router.push('/privacy')}
          />
          <Button
            label="Class rules"
            variant="text"
            isCompact
            onPress={() => router.push('/class-rules')}
          />
        </Row>
      </Column>
    </Column>
  );

  return (
    <Screen title="Sign in" header={<Wordmark />} footer={footer}>
      <Column isCentered gap={24} style={styles.introduction}>
        <SignInArt />
        <Column style={styles.pitch}>
          <AppText variant="display" headingLevel={1} isCentered>
            {'Good work\ngets noticed'}
          </AppText>
          <AppText tone="quiet" isCentered>
            Thank a classmate, share what you know and earn points together.
          </AppText>
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center' },
  pitch: { width: '100%', maxWidth: 320 },
  actions: { width: '100%', maxWidth: 400, alignSelf: 'center' },
});
