import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';

import { WORDING } from '../../../contract/wording';
import { HAS_NATIVE_DRIVER, useReducedMotion } from '../../device/motion';
import { useIsOnline } from '../../stores/connectionStore';
import { GRADIENT_OVERLAY, type Tone } from '../../theme/colors';
import { CONTROL_HEIGHT, CORNERS, MIN_TOUCH_SIZE, SHADOWS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const PRESSED_SCALE = 0.96;

const LABEL_TONES = {
  primary: 'inverse',
  overlay: 'inverse',
  neutral: 'text',
  success: 'success',
  danger: 'danger',
  text: 'link',
} satisfies Record<string, Tone>;

type Props = {
  label: string;
  onPress: () => void;
  /** `overlay` is for a button on the gradient. */
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  accessibleName?: string;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibleName,
  isCompact,
  isBusy,
  isDisabled,
}: Props): ReactNode {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));

  function animateScale(toValue: number): void {
    if (isMotionReduced) return;
    Animated.spring(scale, { toValue, speed: 30, useNativeDriver: HAS_NATIVE_DRIVER }).start();
  }

  const hasGradient = variant === 'primary' && !isDisabled;
  const isFilled = !hasGradient && variant !== 'text' && variant !== 'overlay';
  const tone = isDisabled && variant !== 'overlay' ? 'quiet' : LABEL_TONES[variant];
  const Surface = hasGradient ? Gradient : View;

  return (
    <Touchable
      aria-label={accessibleName ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      style={styles.rounded}
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <Surface
          style={[
            styles.surface,
            isCompact && styles.compact,
            hasGradient && !isCompact && styles.raised,
            variant === 'overlay' && styles.overlay,
            isFilled && {
              backgroundColor: palette.field,
              boxShadow: `inset 0 0 0 1px ${palette.divider}`,
            },
          ]}
        >
          {isBusy && <ActivityIndicator aria-hidden color={palette[tone]} />}
          {icon && !isBusy && <Icon name={icon} size={18} tone={tone} />}
          <AppText variant="label" tone={tone} isCentered>
            {label}
          </AppText>
        </Surface>
      </Animated.View>
    </Touchable>
  );
}

/** A button that changes server data. Offline it is disabled and, at full size, says why. */
export function WriteButton(props: Props): ReactNode {
  if (useIsOnline()) return <Button {...props} />;

  const label = props.isCompact ? props.label : WORDING.offlineWrite;
  const accessibleName = `${props.accessibleName ?? props.label}: ${WORDING.offlineWrite}`;
  return (
    <Button
      {...props}
      label={label}
      accessibleName={accessibleName}
      icon="cloud-offline-outline"
      isDisabled
    />
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: CORNERS.round },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: CORNERS.round,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16, gap: 6 },
  raised: { boxShadow: SHADOWS.gradient },
  overlay: { backgroundColor: GRADIENT_OVERLAY, paddingHorizontal: 12 },
});
