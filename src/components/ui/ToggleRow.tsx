import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRADIENT_COLORS } from '../../theme/colors';
import { CORNERS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const MARK_ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
} as const;

type MarkProps = { role: 'switch' | 'checkbox' | 'radio'; isChecked: boolean };

type Props = MarkProps &
  Omit<ListRowProps, 'trailing' | 'onPress'> & {
    onChange: (isChecked: boolean) => void;
    isDisabled?: boolean;
  };

/** A switch, checkbox or radio button whose whole row is the touch target. */
export function ToggleRow({
  role,
  isChecked,
  onChange,
  isDisabled,
  ...rowProps
}: Props): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={isDisabled && styles.disabled}
    >
      <ListRow {...rowProps} trailing={<ToggleMark role={role} isChecked={isChecked} />} />
    </Touchable>
  );
}

function ToggleMark({ role, isChecked }: MarkProps): ReactNode {
  const { controlBorder, inverse } = usePalette();
  if (role !== 'switch') {
    const name = MARK_ICONS[role][isChecked ? 'checked' : 'unchecked'];
    return <Icon name={name} size={26} tone={isChecked ? 'link' : 'quiet'} />;
  }
  return (
    <View
      style={[styles.track, isChecked ? styles.checkedTrack : { backgroundColor: controlBorder }]}
    >
      <View style={[styles.thumb, { backgroundColor: inverse }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.7 },
  track: { width: 48, padding: 3, borderRadius: CORNERS.round },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: GRADIENT_COLORS[0] },
  thumb: { width: 22, height: 22, borderRadius: CORNERS.round },
});
