import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { POINT_VALUES } from '../../../contract/points';
import { CORNERS, SHADOWS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { FramedAvatar } from '../people/FramedAvatar';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { LogoMark } from '../ui/Logo';

type BubbleProps = {
  avatar: string;
  frame?: string;
  title: string;
  points: string;
  position: ViewStyle;
};

/** The sign-in screen's illustration. */
export function SignInArt(): ReactNode {
  const backgroundColor = usePalette().upperDisc;
  const size = Math.max(190, Math.min(290, useWindowDimensions().height * 0.34));

  return (
    <View aria-hidden style={styles.canvas}>
      <View style={[styles.halo, { width: size, height: size, backgroundColor }]}>
        <LogoMark size={size * 0.6} />
      </View>
      <Bubble
        avatar="night-owl"
        title="Nice one!"
        points={`+${POINT_VALUES.noteReceived} Kudos`}
        position={styles.topLeft}
      />
      <Bubble
        avatar="bandana"
        frame="sunrise"
        title="Tip approved"
        points={`+${POINT_VALUES.postApproved} Props`}
        position={styles.bottomRight}
      />
    </View>
  );
}

function Bubble({ avatar, frame, title, points, position }: BubbleProps): ReactNode {
  const person = {
    avatarUrl: `/art/avatar/${avatar}.webp`,
    frameUrl: frame ? `/art/frame/${frame}.webp` : null,
  };
  return (
    <Card style={[styles.bubble, position]}>
      <FramedAvatar person={person} size={38} />
      <View>
        <AppText variant="label" allowFontScaling={false}>
          {title}
        </AppText>
        <AppText variant="caption" tone="quiet" allowFontScaling={false}>
          {points}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  canvas: { width: '100%', maxWidth: 360, alignItems: 'center' },
  halo: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNERS.round },
  bubble: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: CORNERS.field,
    boxShadow: SHADOWS.floating,
  },
  topLeft: { top: 0, left: 0 },
  bottomRight: { bottom: 0, right: 0 },
});
