import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../../contract/text';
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

/** Chooses a number of days. The buttons serve keyboards, which the slider ignores on the web. */
export function DaySlider({ label, min, max, value, onChange }: Props): ReactNode {
  const { link, controlBorder } = usePalette();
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
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
