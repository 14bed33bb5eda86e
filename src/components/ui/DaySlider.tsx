import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../../contract/text';
import { useLazyModule } from '../../hooks/useLazyModule';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

type Props = {
  label: string;
  min: number;
  max: number;
  value: number;
  onChange: (days: number) => void;
};

function importSlider(): Promise<typeof import('@react-native-community/slider')> {
  return import('@react-native-community/slider');
}

/** Chooses a number of days. The buttons serve keyboards, which the slider ignores on the web. */
export function DaySlider({ label, min, max, value, onChange }: Props): ReactNode {
  const { link, controlBorder } = usePalette();
  const Slider = useLazyModule(importSlider)?.default;
  const valueText = formatCount(value, 'day');

  return (
    <Column gap={4}>
      <AppText variant="display" isCentered aria-live="polite">
        {valueText}
      </AppText>
      <Row>
        <IconButton
          icon="remove"
          label="One day fewer"
          onPress={() => onChange(Math.max(min, value - 1))}
        />
        <Column fills>
          {Slider && (
            <Slider
              aria-label={label}
              aria-valuemin={min}
              aria-valuemax={max}
              aria-valuenow={value}
              aria-valuetext={valueText}
              minimumValue={min}
              maximumValue={max}
              step={1}
              value={value}
              onValueChange={onChange}
              thumbTintColor={link}
              minimumTrackTintColor={link}
              maximumTrackTintColor={controlBorder}
              style={styles.slider}
            />
          )}
        </Column>
        <IconButton
          icon="add"
          label="One day more"
          onPress={() => onChange(Math.min(max, value + 1))}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
