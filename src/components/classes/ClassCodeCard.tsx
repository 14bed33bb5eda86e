import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useChangeClassCode, useClassSummary } from '../../hooks/useClasses';
import { showToast } from '../../stores/noticeStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { GradientCard } from '../ui/Card';
import { ConfirmButton } from '../ui/ConfirmButton';
import { Row } from '../ui/Layout';

async function copyJoinLink(joinUrl: string): Promise<void> {
  if (await setStringAsync(joinUrl)) showToast({ tone: 'success', message: 'Link copied' });
  else showToast({ tone: 'danger', message: "Couldn't copy the link", detail: joinUrl });
}

export function ClassCodeCard({ classId }: { classId: string }): ReactNode {
  const summary = useClassSummary(classId).data;
  const changeCode = useChangeClassCode();

  return (
    <GradientCard>
      <AppText tone="inverse">Class code</AppText>
      <AppText
        testID="class-code"
        variant="display"
        tone="inverse"
        selectable
        maxFontSizeMultiplier={1.3}
        style={styles.code}
      >
        {summary?.code ?? '······'}
      </AppText>
      <Row wraps gap={6}>
        <Button
          label="Show"
          icon="qr-code"
          variant="overlay"
          isCompact
          onPress={() => router.push('/display')}
        />
        <Button
          label="Copy link"
          icon="link"
          variant="overlay"
          isCompact
          isDisabled={!summary}
          onPress={() => summary && copyJoinLink(summary.joinUrl)}
        />
        <ConfirmButton
          label="Change"
          accessibleName="Change the class code"
          variant="overlay"
          title="Change the class code?"
          message="The old code and its link stop working. Students already in the class stay in it."
          confirmLabel="Change code"
          write={changeCode}
          input={classId}
        />
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 5 },
});
