import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClassSummary } from '../../../contract/classes';
import { LIGHT_PALETTE } from '../../theme/colors';
import { CORNERS } from '../../theme/metrics';
import { GradientCard } from '../ui/Card';
import { ProjectedText, useProjectorScale } from './ProjectedText';
import { QrCode } from './QrCode';

export function JoinPanel({ summary: { code, joinUrl } }: { summary: ClassSummary }): ReactNode {
  const scale = useProjectorScale();
  return (
    <GradientCard style={styles.panel}>
      <ProjectedText tone="inverse">Class code</ProjectedText>
      <ProjectedText variant="code" tone="inverse" maxFontSizeMultiplier={1}>
        {code}
      </ProjectedText>
      <View
        accessible
        role="img"
        aria-label="QR code of the class link"
        style={[styles.quietZone, { padding: 12 * scale }]}
      >
        <QrCode value={joinUrl} size={140 * scale} />
      </View>
      <ProjectedText variant="caption" tone="inverse" isCentered>
        {new URL(joinUrl).host}
      </ProjectedText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
  quietZone: { borderRadius: CORNERS.card, backgroundColor: LIGHT_PALETTE.card },
});
