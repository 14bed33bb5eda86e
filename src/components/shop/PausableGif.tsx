import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Gif } from '../../../contract/common';
import { useReducedMotion } from '../../device/motion';
import { getServerUrl } from '../../device/serverUrl';
import { SCRIM_COLOR } from '../../theme/colors';
import { CORNERS } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type Props = { gif: Gif; size: number };

/** A GIF that a tap pauses. It starts paused when the system asks for reduced motion. */
export function PausableGif({ gif, size }: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [userChoice, setUserChoice] = useState<boolean | null>(null);
  const isPlaying = userChoice ?? !isMotionReduced;

  return (
    <Touchable
      aria-label={`${isPlaying ? 'Pause' : 'Play'} GIF: ${gif.name}`}
      onPress={() => setUserChoice(!isPlaying)}
      style={{ width: size }}
    >
      <GifImage url={isPlaying ? gif.imageUrl : gif.stillUrl} size={size} />
      <View style={styles.control}>
        <Icon name={isPlaying ? 'pause' : 'play'} size={11} tone="inverse" />
      </View>
    </Touchable>
  );
}

export function GifImage({ url, size }: { url: string; size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Image
        source={getServerUrl() + url}
        style={{ width: size, height: size, borderRadius: size / 6 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 4,
    borderRadius: CORNERS.round,
    backgroundColor: SCRIM_COLOR,
  },
});
