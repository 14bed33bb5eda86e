import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCRIM_COLOR } from '../../theme/colors';
import { CORNERS, GUTTER } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { useIsWide } from '../../theme/useIsWide';
import { SectionTitle } from './Card';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { NoticeLayer } from './NoticeLayer';
import { useSlideIn } from './useSlideIn';

type Props = { title: string; onClose: () => void; children: ReactNode };

/**
 * A bottom sheet, or a centred dialog in a wide window; mount it to open it. For several steps,
 * change its content: iOS cannot present one modal while it dismisses another.
 */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const backgroundColor = usePalette().card;
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const slideStyle = useSlideIn(48);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.positioner,
          isWide && styles.centeredPositioner,
          { paddingTop: insets.top + 24 },
        ]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, isWide && styles.dialogPanel, { backgroundColor }, slideStyle]}
        >
          <Row spreads style={styles.titleRow}>
            <SectionTitle>{title}</SectionTitle>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
      <NoticeLayer />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: SCRIM_COLOR },
  positioner: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centeredPositioner: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: CORNERS.sheet,
    borderTopRightRadius: CORNERS.sheet,
  },
  dialogPanel: { borderRadius: CORNERS.sheet, marginBottom: 24, overflow: 'hidden' },
  titleRow: { paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 8 },
  content: { paddingHorizontal: GUTTER, paddingTop: 4, gap: 16 },
});
