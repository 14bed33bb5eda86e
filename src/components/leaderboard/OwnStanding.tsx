import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Standing } from '../../../contract/leaderboard';
import { WORDING } from '../../../contract/wording';
import { useAccount } from '../../hooks/useAccount';
import { CORNERS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { FramedAvatar } from '../people/FramedAvatar';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Layout';

export function OwnStanding({ standing: { rank, total } }: { standing: Standing }): ReactNode {
  const { field, link } = usePalette();
  return (
    <Row
      testID="own-standing"
      aria-live="polite"
      style={[styles.box, { backgroundColor: field, borderColor: link }]}
    >
      <FramedAvatar person={useAccount().user} size={40} />
      <AppText variant="label">
        {rank === null ? WORDING.notRanked : `You: #${rank}, ${total} pts`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 16, paddingVertical: 8, borderWidth: 1, borderRadius: CORNERS.field },
});
