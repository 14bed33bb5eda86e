import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { AccentTone } from '../../theme/colors';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from './AppText';
import { Hint } from './Field';
import { IconDisc, type IconName } from './Icon';
import { Column } from './Layout';

type Props = {
  icon: IconName;
  tone?: AccentTone;
  title: string;
  message?: string;
  children?: ReactNode;
};

/** A centred icon and explanation, for empty, waiting and failed states. */
export function StatusMessage({ icon, tone, title, message, children }: Props): ReactNode {
  return (
    <Column isCentered style={styles.block}>
      <IconDisc name={icon} tone={tone} size={80} />
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="quiet" isCentered>
          {message}
        </AppText>
      )}
      {children}
    </Column>
  );
}

export function LoadingMessage({ label = 'Loading…' }: { label?: string }): ReactNode {
  return (
    <Column isCentered style={styles.block}>
      <ActivityIndicator aria-label={label} size="large" color={usePalette().link} />
      <Hint>{label}</Hint>
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { width: '100%', maxWidth: 400, alignSelf: 'center', paddingVertical: 28 },
});
