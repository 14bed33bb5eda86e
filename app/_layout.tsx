import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { monitorConnection } from '../src/api/connectionMonitor';
import { maintainOfflineCache, restoreOfflineCache } from '../src/api/offlineCache';
import { queryClient } from '../src/api/queryClient';
import { AppShell } from '../src/components/navigation/AppShell';
import { Backdrop } from '../src/components/ui/Backdrop';
import { Button } from '../src/components/ui/Button';
import { StatusMessage } from '../src/components/ui/StatusMessage';
import { GUTTER } from '../src/theme/metrics';
import { PaletteProvider } from '../src/theme/PaletteProvider';
import { FONT_FILES } from '../src/theme/typography';

void SplashScreen.preventAutoHideAsync();
restoreOfflineCache();

/** Loads the fonts and starts the app-wide services. */
export default function AppLayout(): ReactNode {
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const isReady = hasFonts || fontError !== null;

  useEffect(() => maintainOfflineCache(), []);
  useEffect(() => monitorConnection(), []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <PaletteProvider>
        <AppShell />
      </PaletteProvider>
    </QueryClientProvider>
  );
}

/** Rendered by expo-router in place of the layout when a screen throws. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <PaletteProvider>
      <Backdrop role="main" style={styles.errorPage}>
        <StatusMessage
          icon="construct-outline"
          tone="danger"
          title="Something went wrong"
          message="Your notes and points are safe."
        >
          <Button label="Try again" onPress={retry} />
        </StatusMessage>
      </Backdrop>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  errorPage: { justifyContent: 'center', padding: GUTTER },
});
