import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CORNERS, SHADOWS } from '../../theme/metrics';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function ComposeButton(): ReactNode {
  return (
    <Touchable aria-label="Compose" onPress={() => router.push('/compose')} style={styles.rounded}>
      <Gradient style={[styles.circle, styles.rounded]}>
        <Icon name="add" size={30} tone="inverse" />
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: CORNERS.round },
  circle: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOWS.gradient,
  },
});
