import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '../../theme/PaletteProvider';
import { TEXT_STYLES } from '../../theme/typography';
import { fieldStyles } from './Field';

type Props = TextInputProps & { label: string; isInvalid?: boolean; ref?: Ref<TextInput> };

/** A themed text input. Wrap it in a Field to show its label. */
export function TextBox({ label, isInvalid, onBlur, ...inputProps }: Props): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      placeholderTextColor={palette.quiet}
      keyboardAppearance={palette.scheme}
      maxFontSizeMultiplier={2}
      {...inputProps}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        fieldStyles.box,
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: palette.text, backgroundColor: palette.field },
        { borderColor: isInvalid ? palette.danger : palette.controlBorder },
        isFocused && [styles.focused, { outlineColor: isInvalid ? palette.danger : palette.link }],
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Below 16, Safari on an iPhone zooms the page when the input gains focus.
  input: {
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: 16,
    paddingVertical: 14,
    minWidth: 0,
  },
  multiline: { minHeight: 124, textAlignVertical: 'top' },
  focused: { outlineWidth: 2, outlineStyle: 'solid', outlineOffset: -1 },
});
