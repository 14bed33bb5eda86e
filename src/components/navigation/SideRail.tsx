import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useViewer } from '../../hooks/useAccount';
import { CORNERS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { ClassSwitcher } from '../classes/ClassSwitcher';
import { AppText } from '../ui/AppText';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Wordmark } from '../ui/Logo';
import { listDestinations } from './destinations';
import { DestinationTab } from './DestinationTab';

/** Replaces the tab bar in a wide window. */
export function SideRail(): ReactNode {
  const { card, divider, field } = usePalette();
  const { top, left } = useSafeAreaInsets();
  const pathname = usePathname();
  const viewer = useViewer();

  // The class display is projected, and must not show staff badges.
  if (pathname === '/display') return null;

  return (
    <View
      role="navigation"
      style={[
        styles.rail,
        { backgroundColor: card, borderColor: divider, paddingTop: top, paddingLeft: left },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Wordmark />
        {viewer.currentClass && <ClassSwitcher variant="field" />}
        <Column role="tablist" aria-orientation="vertical" gap={2}>
          {listDestinations(viewer).map((destination) => {
            const { path, icon, label, badgeCount = 0 } = destination;
            const isSelected = path === pathname;
            const tone = isSelected ? 'link' : 'quiet';
            return (
              <DestinationTab
                key={path}
                destination={destination}
                isSelected={isSelected}
                style={[styles.destination, isSelected && { backgroundColor: field }]}
              >
                <Row>
                  <Icon name={isSelected ? icon : `${icon}-outline`} tone={tone} />
                  <Column fills>
                    <AppText variant="label" tone={tone}>
                      {label}
                    </AppText>
                  </Column>
                  <CountBadge count={badgeCount} />
                </Row>
              </DestinationTab>
            );
          })}
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { borderRightWidth: 1 },
  content: { width: 264, paddingHorizontal: 16, paddingVertical: 24, gap: 16 },
  destination: { minHeight: 48, paddingHorizontal: 14, borderRadius: CORNERS.field },
});
