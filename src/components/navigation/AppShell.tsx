import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { signOut } from '../../api/signIn';
import { setPageColorScheme } from '../../device/browserPage';
import { useAccountQuery, ViewerContext } from '../../hooks/useAccount';
import { useLiveUpdates } from '../../realtime/useLiveUpdates';
import { useSessionStore } from '../../stores/sessionStore';
import { GUTTER } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { useIsWide } from '../../theme/useIsWide';
import { Backdrop } from '../ui/Backdrop';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { NoticeLayer } from '../ui/NoticeLayer';
import { QueryContent } from '../ui/QueryContent';
import { getPermissions } from './permissions';
import { RouteStack } from './RouteStack';
import { SideRail } from './SideRail';

/** Loads the signed-in account, then lays out the navigation around the current screen. */
export function AppShell(): ReactNode {
  const { scheme } = usePalette();
  const isWide = useIsWide();
  const { token, selectedClassId } = useSessionStore();
  const [launchToken] = useState(token);
  const accountQuery = useAccountQuery();
  const account = token ? accountQuery.data : undefined;

  const viewer = useMemo(() => {
    const activeClasses = account?.classes.filter(({ status }) => status === 'active') ?? [];
    return {
      account,
      currentClass: activeClasses.find(({ id }) => id === selectedClassId) ?? activeClasses[0],
    };
  }, [account, selectedClassId]);

  useLiveUpdates(account);
  useEffect(() => setPageColorScheme(scheme), [scheme]);

  // The guards wait for a restored session's account; otherwise they would discard a deep link.
  if (token && token === launchToken && !account) {
    return (
      <Backdrop style={styles.launch}>
        <QueryContent query={accountQuery}>{() => null}</QueryContent>
        {accountQuery.errorUpdateCount > 0 && (
          <Button label="Sign out" variant="text" onPress={signOut} />
        )}
      </Backdrop>
    );
  }

  return (
    <ViewerContext value={viewer}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={styles.shell}>
        {isWide && getPermissions(viewer).hasTabs && <SideRail />}
        <Column fills gap={0}>
          <RouteStack />
          <NoticeLayer isRoot />
        </Column>
      </View>
    </ViewerContext>
  );
}

const styles = StyleSheet.create({
  launch: { justifyContent: 'center', padding: GUTTER },
  shell: { flex: 1, flexDirection: 'row' },
});
