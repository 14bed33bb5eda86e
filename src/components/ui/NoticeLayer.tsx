import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { registerNoticeLayer, useNoticeStore } from '../../stores/noticeStore';
import { GUTTER } from '../../theme/metrics';
import { Celebration } from './Celebration';
import { ToastPill } from './ToastPill';

/** Draws the toast and the celebration. The root has one, and so does each modal above it. */
export function NoticeLayer({ isRoot = false }: { isRoot?: boolean }): ReactNode {
  const layerId = useId();
  const { toast, celebration, layerIds } = useNoticeStore();
  const top = useSafeAreaInsets().top + 12;
  useEffect(() => (isRoot ? undefined : registerNoticeLayer(layerId)), [isRoot, layerId]);

  const isTopmost = isRoot ? layerIds.length === 0 : layerIds.at(-1) === layerId;
  return (
    <View role="status" aria-live="polite" style={[styles.layer, { top }]}>
      {isTopmost && toast && <ToastPill toast={toast} />}
      {isTopmost && celebration && <Celebration celebration={celebration} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    gap: 12,
    pointerEvents: 'box-none',
  },
});
