import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AccentTone, Tone } from '../../theme/colors';
import { CORNERS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; tone?: Tone };

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'text' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}

/** An icon on a tinted disc. */
export function IconDisc({
  name,
  size = 40,
  tone = 'link',
}: Props & { tone?: AccentTone }): ReactNode {
  const backgroundColor = usePalette().tints[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNERS.round },
});
