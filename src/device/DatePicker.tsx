import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import type { ReactNode } from 'react';
import { Platform, Pressable, Text } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { usePalette } from '../theme/PaletteProvider';
import { TEXT_STYLES } from '../theme/typography';

type Props = { label: string; value: string; onChange: (value: string) => void };

/** The platform's own date picker. `value` is a calendar day as YYYY-MM-DD. */
export function DatePicker({ label, value, onChange }: Props): ReactNode {
  const { text: color, scheme } = usePalette();

  if (Platform.OS === 'web') {
    const { fontFamily, fontSize } = TEXT_STYLES.body;
    return (
      <input
        type="date"
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: MIN_TOUCH_SIZE,
          border: 0,
          background: 'none',
          color,
          fontFamily,
          fontSize,
        }}
      />
    );
  }

  const pickerProps = {
    mode: 'date' as const,
    value: moment(value).toDate(),
    onValueChange: (_event: unknown, date: Date): void =>
      onChange(moment(date).format('YYYY-MM-DD')),
  };
  if (Platform.OS === 'ios') {
    return <DateTimePicker {...pickerProps} accessibilityLabel={label} themeVariant={scheme} />;
  }

  const formattedDate = moment(value).format('D MMMM YYYY');
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${formattedDate}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={{ flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}
    >
      <Text style={[TEXT_STYLES.body, { color }]}>{formattedDate}</Text>
    </Pressable>
  );
}
