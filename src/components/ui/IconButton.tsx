import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRADIENT_OVERLAY, type Tone } from '../../theme/colors';
import { CORNERS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_TONES = { card: 'text', plain: 'quiet', overlay: 'inverse' } satisfies Record<
  string,
  Tone
>;

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_TONES;
  badgeCount?: number;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  badgeCount = 0,
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      onPress={onPress}
      style={[
        styles.circle,
        variant === 'card' && {
          backgroundColor: palette.card,
          borderColor: palette.divider,
          borderWidth: 1,
        },
        variant === 'overlay' && styles.overlay,
      ]}
    >
      <Icon name={icon} tone={ICON_TONES[variant]} />
      {badgeCount > 0 && (
        <View style={styles.badgeAnchor}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: CORNERS.round },
  overlay: { backgroundColor: GRADIENT_OVERLAY },
  badgeAnchor: { position: 'absolute', top: -6, right: -6 },
});
