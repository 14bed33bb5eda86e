import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createSpaceKeyProps } from '../../device/browserPage';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** The base of every tappable area: thumb-sized, dimmed while pressed, and usable by keyboard. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: Props): ReactNode {
  const needsSpaceKey = role !== 'button' && !pressableProps.disabled;
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...(needsSpaceKey && createSpaceKeyProps(onPress))}
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.75 },
});
