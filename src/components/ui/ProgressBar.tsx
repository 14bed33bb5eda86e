import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AccentTone } from '../../theme/colors';
import { CORNERS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';

type Props = { segments: { value: number; tone: AccentTone }[]; max: number; height?: number };

/** Decorative: the text beside it must give the same numbers. */
export function ProgressBar({ segments, max, height = 10 }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: palette.field }]}>
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, tone }) => (
          <View
            key={tone}
            style={{
              width: `${Math.min(100, (100 * value) / max)}%`,
              backgroundColor: palette[tone],
            }}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: CORNERS.round },
});
