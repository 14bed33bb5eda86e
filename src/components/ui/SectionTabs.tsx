import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from './AppText';
import type { Choice } from './ChipGroup';
import { Touchable } from './Touchable';

type Props<Value> = {
  sections: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Underlined tabs that switch the content of one screen. */
export function SectionTabs<Value extends string>({
  sections,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View role="tablist" style={[styles.strip, { borderColor: palette.divider }]}>
      {sections.map((section) => {
        const isSelected = section.value === value;
        return (
          <Touchable
            key={section.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(section.value)}
            style={styles.section}
          >
            <AppText variant="label" tone={isSelected ? 'text' : 'quiet'} isCentered>
              {section.label}
            </AppText>
            {isSelected && <View style={[styles.indicator, { backgroundColor: palette.link }]} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1 },
  section: { flexGrow: 1, alignItems: 'center', padding: 8 },
  indicator: { position: 'absolute', bottom: 0, width: 48, height: 3, borderRadius: 2 },
});
