import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GRADIENT_OVERLAY, type AccentTone } from '../../theme/colors';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

type Props = {
  label: string;
  tone?: AccentTone | 'inverse';
  icon?: IconName;
  backgroundColor?: string;
};

/** A small, non-interactive pill. */
export function Tag({ label, tone = 'link', icon, backgroundColor }: Props): ReactNode {
  const { tints } = usePalette();
  const defaultBackground = tone === 'inverse' ? GRADIENT_OVERLAY : tints[tone];
  return (
    <Row
      gap={6}
      style={[styles.capsule, { backgroundColor: backgroundColor ?? defaultBackground }]}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="smallLabel" tone={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  capsule: { paddingHorizontal: 12, paddingVertical: 6, borderRadius: 20 },
});
