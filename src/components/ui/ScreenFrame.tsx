import { useIsFocused } from 'expo-router';
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WORDING } from '../../../contract/wording';
import { COVERED_SCREEN_STYLE, setPageTitle } from '../../device/browserPage';
import { useIsOnline } from '../../stores/connectionStore';
import { CONSOLE_WIDTH, CONTENT_WIDTH, GUTTER } from '../../theme/metrics';
import { Backdrop } from './Backdrop';
import { Tag } from './Tag';

/** The height of the floating tab bar over the current screen, including the safe area. */
export const TabBarHeightContext = createContext(0);

/** Returns the style of a screen's content column, and the space to leave clear below it. */
export function useContentLayout(isConsole = false): {
  columnStyle: ViewStyle;
  bottomInset: number;
} {
  const { bottom } = useSafeAreaInsets();
  const tabBarHeight = useContext(TabBarHeightContext);
  const maxWidth = (isConsole ? CONSOLE_WIDTH : CONTENT_WIDTH) + 2 * GUTTER;
  return {
    columnStyle: { width: '100%', maxWidth, alignSelf: 'center', paddingHorizontal: GUTTER },
    bottomInset: Math.max(bottom, tabBarHeight) + 16,
  };
}

/** What every screen shares: backdrop, safe area, page title, offline pill, keyboard avoidance. */
export function ScreenFrame({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) setPageTitle(title);
  }, [isFocused, title]);

  return (
    <Backdrop role="main" style={!isFocused && COVERED_SCREEN_STYLE}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.safeArea, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {!isOnline && isFocused && (
          <View role="alert" aria-live="polite" style={styles.offlineRow}>
            <Tag label={WORDING.offlineBanner} tone="warning" icon="cloud-offline" />
          </View>
        )}
        {children}
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1 },
  offlineRow: { alignItems: 'center', paddingTop: 8, paddingBottom: 4 },
});
