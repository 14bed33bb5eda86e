import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LeaderboardEntry } from '../../../contract/leaderboard';
import { WORDING } from '../../../contract/wording';
import { formatFirstName } from '../../format/names';
import { GRADIENT_OVERLAY } from '../../theme/colors';
import { CORNERS } from '../../theme/metrics';
import { FramedAvatar } from '../people/FramedAvatar';
import { openProfile } from '../people/ProfileLink';
import { AppText } from '../ui/AppText';
import { GradientCard } from '../ui/Card';
import { Touchable } from '../ui/Touchable';

/** In left-to-right order. */
const STEPS = [
  { rank: 2, minHeight: 56, avatarSize: 60 },
  { rank: 1, minHeight: 84, avatarSize: 76 },
  { rank: 3, minHeight: 44, avatarSize: 60 },
];

export const PODIUM_SIZE = STEPS.length;

export function describeEntry({ rank, displayName, total }: LeaderboardEntry): string {
  return `${rank ? `#${rank}` : WORDING.notRanked}, ${displayName}, ${total} pts`;
}

export function Podium({ entries }: { entries: LeaderboardEntry[] }): ReactNode {
  return (
    <GradientCard style={styles.podium}>
      {STEPS.map(({ rank, minHeight, avatarSize }) => {
        const entry = entries.find((candidate) => candidate.rank === rank);
        return (
          <View key={rank} style={styles.stepColumn}>
            {entry && (
              <Touchable
                aria-label={describeEntry(entry)}
                onPress={() => openProfile(entry.userId)}
                style={styles.student}
              >
                <FramedAvatar person={entry} size={avatarSize} />
                <AppText variant="label" tone="inverse" numberOfLines={1}>
                  {formatFirstName(entry.displayName)}
                </AppText>
                <AppText tone="inverse" isCentered>
                  {entry.total} pts
                </AppText>
              </Touchable>
            )}
            <View aria-hidden style={[styles.step, { minHeight }]}>
              <AppText variant="title" tone="inverse" isCentered>
                {rank}
              </AppText>
            </View>
          </View>
        );
      })}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: 16, paddingBottom: 0 },
  stepColumn: { flex: 1, minWidth: 0, gap: 8 },
  student: { alignItems: 'center', gap: 2 },
  step: {
    paddingTop: 8,
    backgroundColor: GRADIENT_OVERLAY,
    borderTopLeftRadius: CORNERS.field,
    borderTopRightRadius: CORNERS.field,
  },
});
