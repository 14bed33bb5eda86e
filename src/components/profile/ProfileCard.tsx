import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Profile } from '../../../contract/profiles';
import { WORDING } from '../../../contract/wording';
import { capitalizeWord } from '../../format/names';
import { CORNERS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { FramedAvatar } from '../people/FramedAvatar';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Field';
import { Gradient } from '../ui/Gradient';
import { Column, Row } from '../ui/Layout';

const FIGURES = [
  { key: 'kudos', label: 'Kudos', tone: 'success' },
  { key: 'props', label: 'Props', tone: 'danger' },
  { key: 'total', label: 'Total', tone: 'text' },
  { key: 'coins', label: 'Coins', tone: 'warning' },
] as const;

type Props = { profile: Profile; className: string; bannerActions?: ReactNode };

/** The avatar, name, rank and balance at the top of a profile. */
export function ProfileCard({ profile, className, bannerActions }: Props): ReactNode {
  const backgroundColor = usePalette().card;
  const { zodiac, mbti, rank, balance } = profile;
  const traits = [
    zodiac && capitalizeWord(zodiac),
    mbti,
    rank ? `#${rank} in ${className}` : WORDING.notRanked,
  ];

  return (
    <Card style={styles.container}>
      <Gradient style={styles.banner}>{bannerActions}</Gradient>
      <Column isCentered gap={2} style={styles.summary}>
        <Column style={[styles.avatarRing, { backgroundColor }]}>
          <FramedAvatar person={profile} size={96} />
        </Column>
        <AppText variant="title" headingLevel={bannerActions ? 1 : 2} isCentered>
          {profile.displayName}
        </AppText>
        <Hint isCentered>{traits.filter(Boolean).join(' · ')}</Hint>
      </Column>
      <Row wraps gap={8} style={styles.figures}>
        {FIGURES.map(({ key, label, tone }) => (
          <Column
            key={key}
            testID={`balance-${key}`}
            accessible
            isCentered
            gap={0}
            style={styles.figure}
          >
            <AppText variant="heading" tone={tone}>
              {balance[key]}
            </AppText>
            <Hint>{label}</Hint>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  container: { padding: 0, gap: 0, overflow: 'hidden' },
  banner: {
    minHeight: 104,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: 12,
  },
  summary: { marginTop: -56, paddingHorizontal: 16, pointerEvents: 'none' },
  avatarRing: { padding: 4, borderRadius: CORNERS.round },
  figures: { padding: 16 },
  figure: { flexGrow: 1 },
});
