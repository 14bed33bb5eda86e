import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '../../theme/PaletteProvider';

/** The page behind every screen: a fading wash and two faint discs. */
export function Backdrop({ children, style, ...viewProps }: ViewProps): ReactNode {
  const { wash, page, upperDisc, lowerDisc } = usePalette();
  return (
    <View {...viewProps} style={[styles.page, { backgroundColor: page }, style]}>
      <LinearGradient colors={[wash, page]} locations={[0, 0.55]} style={styles.wash}>
        <View style={[styles.disc, styles.upperDisc, { backgroundColor: upperDisc }]} />
        <View style={[styles.disc, styles.lowerDisc, { backgroundColor: lowerDisc }]} />
      </LinearGradient>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  wash: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  disc: { position: 'absolute', width: 420, height: 420, borderRadius: 210 },
  upperDisc: { top: -210, right: -210 },
  lowerDisc: { bottom: -220, left: -220 },
});
