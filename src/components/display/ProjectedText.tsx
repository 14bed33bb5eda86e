import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { TEXT_STYLES } from '../../theme/typography';
import { AppText } from '../ui/AppText';

const UNSCALED_WINDOW = { width: 720, height: 420 };

/** How much larger than usual the class display draws, to be read from the back row. */
export function useProjectorScale(): number {
  const { width, height } = useWindowDimensions();
  return Math.max(1, Math.min(width / UNSCALED_WINDOW.width, height / UNSCALED_WINDOW.height));
}

export function ProjectedText({
  variant = 'body',
  ...textProps
}: Omit<ComponentProps<typeof AppText>, 'style'>): ReactNode {
  const scale = useProjectorScale();
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  return (
    <AppText
      {...textProps}
      variant={variant}
      style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
    />
  );
}
