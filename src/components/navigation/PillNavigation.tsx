import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useViewer } from '../../hooks/useAccount';
import { CONTENT_WIDTH, CORNERS, SHADOWS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from '../ui/AppText';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { splitDestinations } from './destinations';
import { DestinationTab } from './DestinationTab';

type Props = { onHeightChange: (height: number) => void };

/** The floating tab bar of a narrow screen. */
export function PillNavigation({ onHeightChange }: Props): ReactNode {
  const { card, divider } = usePalette();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 16);
  const pathname = usePathname();
  const { tabs, overflow } = splitDestinations(useViewer());
  const selectedPath = overflow.some(({ path }) => path === pathname) ? '/more' : pathname;

  return (
    <View
      role="navigation"
      style={[styles.dock, { paddingBottom }]}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      <View
        role="tablist"
        style={[styles.capsule, { backgroundColor: card, borderColor: divider }]}
      >
        {tabs.map((destination) => {
          const { path, icon, label, shortLabel, badgeCount = 0 } = destination;
          const isSelected = path === selectedPath;
          const tone = isSelected ? 'link' : 'quiet';
          return (
            <DestinationTab
              key={path}
              destination={destination}
              isSelected={isSelected}
              style={styles.destination}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={23} tone={tone} />
              <AppText variant="tabLabel" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {shortLabel ?? label}
              </AppText>
              <View style={styles.badgeAnchor}>
                <CountBadge count={badgeCount} />
              </View>
            </DestinationTab>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 16,
    right: 16,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: CORNERS.round,
    boxShadow: SHADOWS.floating,
  },
  destination: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: 12 },
  badgeAnchor: { position: 'absolute', top: 4, left: '54%' },
});
