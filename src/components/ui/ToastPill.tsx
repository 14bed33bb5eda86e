import { useEffect, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { announceOnIos } from '../../device/announce';
import { dismissToast, type Toast } from '../../stores/noticeStore';
import { CORNERS, SHADOWS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from './AppText';
import { Hint } from './Field';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { useSlideIn } from './useSlideIn';

const TOAST_STYLES: Record<Toast['tone'], { icon: IconName; durationMs: number }> = {
  success: { icon: 'checkmark-circle', durationMs: 3000 },
  link: { icon: 'notifications', durationMs: 5000 },
  danger: { icon: 'alert-circle', durationMs: 8000 },
};

export function ToastPill({ toast }: { toast: Toast }): ReactNode {
  const { card, divider } = usePalette();
  const slideStyle = useSlideIn(-20);

  useEffect(() => {
    announceOnIos([toast.message, toast.detail].filter(Boolean).join('. '));
    const timer = setTimeout(dismissToast, TOAST_STYLES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Animated.View
      style={[styles.capsule, { backgroundColor: card, borderColor: divider }, slideStyle]}
    >
      <Icon name={TOAST_STYLES[toast.tone].icon} tone={toast.tone} />
      <Column gap={0} style={styles.lines}>
        <AppText variant="label">{toast.message}</AppText>
        {toast.detail !== undefined && <Hint>{toast.detail}</Hint>}
      </Column>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: CORNERS.sheet,
    boxShadow: SHADOWS.floating,
    // The header's buttons stay usable under a toast.
    pointerEvents: 'none',
  },
  lines: { flexShrink: 1 },
});
