import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRADIENT_COLORS } from '../../theme/colors';
import { usePalette } from '../../theme/PaletteProvider';
import { Tag } from './Tag';
import { Touchable } from './Touchable';

export type Choice<Value> = { value: Value; label: string };

type Props<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** A single choice among a few short options. */
export function ChipGroup<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { divider } = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => (
        <Touchable
          key={choice.value}
          role="radio"
          aria-label={choice.label}
          aria-checked={choice.value === value}
          onPress={() => onChange(choice.value)}
        >
          {choice.value === value ? (
            <Tag
              label={choice.label}
              icon="checkmark"
              tone="inverse"
              backgroundColor={GRADIENT_COLORS[0]}
            />
          ) : (
            <Tag label={choice.label} backgroundColor={divider} />
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
