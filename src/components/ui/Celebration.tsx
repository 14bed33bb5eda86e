import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { HAS_NATIVE_DRIVER, useReducedMotion } from '../../device/motion';
import { endCelebration } from '../../stores/noticeStore';
import { CONFETTI_COLORS } from '../../theme/colors';
import { CORNERS, SHADOWS } from '../../theme/metrics';
import { Tag } from './Tag';

const VISIBLE_MS = 2200;
const BURST_MS = 1100;
const PIECE_COUNT = 20;

/** A label with a burst of confetti, or the label alone when motion is reduced. */
export function Celebration({ celebration }: { celebration: { label: string } }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    progress.setValue(0);
    const easing = Easing.out(Easing.cubic);
    Animated.timing(progress, {
      toValue: 1,
      duration: BURST_MS,
      easing,
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
    const timer = setTimeout(endCelebration, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [celebration, progress]);

  return (
    <View style={styles.origin}>
      {!isMotionReduced &&
        Array.from({ length: PIECE_COUNT }, (_, index) => (
          <ConfettiPiece key={index} index={index} progress={progress} />
        ))}
      <Tag label={celebration.label} tone="success" icon="sparkles" />
    </View>
  );
}

function ConfettiPiece({
  index,
  progress,
}: {
  index: number;
  progress: Animated.Value;
}): ReactNode {
  const distance = 70 + (index % 3) * 26;
  const pieceStyle = {
    backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
    opacity: progress.interpolate({ inputRange: [0, 0.8, 1], outputRange: [1, 1, 0] }),
    transform: [
      { rotate: `${(360 * index) / PIECE_COUNT}deg` },
      { translateX: Animated.multiply(progress, distance) },
    ],
  };
  return <Animated.View testID="confetti" style={[styles.piece, pieceStyle]} />;
}

const styles = StyleSheet.create({
  origin: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    borderRadius: CORNERS.round,
    boxShadow: SHADOWS.floating,
  },
  piece: { position: 'absolute', width: 12, height: 6, borderRadius: 2 },
});
