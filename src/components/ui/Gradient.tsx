import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { GRADIENT_COLORS } from '../../theme/colors';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The brand gradient. Text on it uses the `inverse` tone. */
export function Gradient(viewProps: ViewProps): ReactNode {
  return (
    <LinearGradient colors={GRADIENT_COLORS} start={TOP_LEFT} end={BOTTOM_RIGHT} {...viewProps} />
  );
}
