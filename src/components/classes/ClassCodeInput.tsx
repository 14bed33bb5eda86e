import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { CLASS_CODE_LENGTH } from '../../../contract/limits';
import { normalizeClassCode } from '../../../contract/text';
import { CORNERS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Layout';

type Props = { value: string; onChange: (code: string) => void; onSubmit: () => void };

/** One invisible input over a row of cells, so that paste and screen readers work as usual. */
export function ClassCodeInput({ value, onChange, onSubmit }: Props): ReactNode {
  const { field, link, controlBorder } = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const caretIndex = isFocused ? Math.min(value.length, CLASS_CODE_LENGTH - 1) : -1;

  return (
    <View style={styles.container}>
      <Row aria-hidden gap={8}>
        {Array.from({ length: CLASS_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              { backgroundColor: field, borderColor: controlBorder },
              index === caretIndex && { borderColor: link, borderWidth: 3 },
            ]}
          >
            <AppText variant="title" maxFontSizeMultiplier={1.3}>
              {value[index]}
            </AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Class code"
        value={value}
        onChangeText={(text) => onChange(normalizeClassCode(text).slice(0, CLASS_CODE_LENGTH))}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        caretHidden
        style={styles.invisibleInput}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  cell: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.field,
    borderWidth: 1,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  invisibleInput: {
    position: 'absolute',
    inset: 0,
    width: '100%',
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
  },
});
