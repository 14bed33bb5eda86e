import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRADIENT_COLORS } from '../../theme/colors';
import { CORNERS } from '../../theme/metrics';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

/** Decorative: the control that holds it includes the count in its label. */
export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.bubble}>
      <AppText
        variant="tabLabel"
        tone="inverse"
        isCentered
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: CORNERS.round,
    backgroundColor: GRADIENT_COLORS[0],
  },
});
