import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useIsWide } from '../../theme/useIsWide';
import { AppText } from './AppText';
import { Hint } from './Field';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** Adds a button that leaves the screen, and centres the title. */
  exit?: 'back' | 'close';
  action?: ReactNode;
};

/** A screen opened by a link or a reload has no history, so it goes home instead. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({ title, subtitle, exit, action }: ScreenHeaderProps): ReactNode {
  const isWide = useIsWide();

  if (!exit) {
    return (
      <Row spreads wraps>
        <Column gap={0} style={styles.titles}>
          {subtitle !== undefined && <Hint>{subtitle}</Hint>}
          <AppText variant={isWide ? 'display' : 'title'} headingLevel={1}>
            {title}
          </AppText>
        </Column>
        {action}
      </Row>
    );
  }

  return (
    <Row>
      <IconButton
        icon={exit === 'back' ? 'chevron-back' : 'close'}
        label={exit === 'back' ? 'Back' : 'Close'}
        onPress={leaveScreen}
      />
      <Column gap={0} fills>
        <AppText variant="heading" headingLevel={1} isCentered>
          {title}
        </AppText>
        {subtitle !== undefined && <Hint isCentered>{subtitle}</Hint>}
      </Column>
      <View style={styles.actionSlot}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flexShrink: 1 },
  actionSlot: { minWidth: MIN_TOUCH_SIZE },
});
