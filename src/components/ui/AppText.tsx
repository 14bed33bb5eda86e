import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Tone } from '../../theme/colors';
import { usePalette } from '../../theme/PaletteProvider';
import { TEXT_STYLES, type TextVariant } from '../../theme/typography';

type Props = TextProps & {
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
  headingLevel?: 1 | 2;
};

/** All text goes through here, so that sizes and colours come from the theme. */
export function AppText({
  variant = 'body',
  tone = 'text',
  isCentered,
  headingLevel,
  style,
  ...textProps
}: Props): ReactNode {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...textProps}
      style={[TEXT_STYLES[variant], styles.text, isCentered && styles.centered, { color }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%', minWidth: 0, textAlign: 'left' },
  centered: { textAlign: 'center' },
});
