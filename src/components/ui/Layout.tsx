import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useIsWide } from '../../theme/useIsWide';

type Props = ViewProps & { gap?: number; fills?: boolean };

/** A horizontal, vertically centred group. `spreads` pushes its ends apart. */
export function Row({
  gap = 12,
  fills,
  wraps,
  spreads,
  style,
  ...viewProps
}: Props & { wraps?: boolean; spreads?: boolean }): ReactNode {
  const modifiers = [fills && styles.fills, wraps && styles.wraps, spreads && styles.spreads];
  return <View {...viewProps} style={[styles.row, { gap }, modifiers, style]} />;
}

export function Column({
  gap = 12,
  fills,
  isCentered,
  style,
  ...viewProps
}: Props & { isCentered?: boolean }): ReactNode {
  return (
    <View
      {...viewProps}
      style={[{ gap }, fills && styles.fills, isCentered && styles.centered, style]}
    />
  );
}

type SplitProps = { main: ReactNode; side: ReactNode; isSideFirst?: boolean };

/** A console's two columns, stacked on a narrow screen. */
export function SplitColumns({ main, side, isSideFirst }: SplitProps): ReactNode {
  const isWide = useIsWide();
  const sideColumn = <View style={[styles.stacked, isWide && styles.sideColumn]}>{side}</View>;
  return (
    <View style={isWide ? styles.split : styles.stacked}>
      {isSideFirst && sideColumn}
      <View style={[styles.stacked, isWide && styles.mainColumn]}>{main}</View>
      {!isSideFirst && sideColumn}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  fills: { flex: 1, minWidth: 0 },
  wraps: { flexWrap: 'wrap' },
  spreads: { justifyContent: 'space-between' },
  centered: { alignItems: 'center' },
  stacked: { gap: 16 },
  split: { flexDirection: 'row', alignItems: 'flex-start', gap: 20 },
  mainColumn: { flex: 7, minWidth: 0 },
  sideColumn: { flex: 4, minWidth: 272 },
});
