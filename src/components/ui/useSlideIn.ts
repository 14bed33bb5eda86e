import { useEffect, useState } from 'react';
import { Animated, type ViewStyle } from 'react-native';

import { HAS_NATIVE_DRIVER, useReducedMotion } from '../../device/motion';

const DURATION_MS = 180;

/** Returns a style that slides a view in from `offsetY` when it mounts. */
export function useSlideIn(offsetY: number): Animated.WithAnimatedObject<ViewStyle> {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : offsetY));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: DURATION_MS,
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return { transform: [{ translateY }] };
}
