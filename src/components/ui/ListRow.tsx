import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AccentTone } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, IconDisc, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

export type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: AccentTone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <Row style={styles.content}>
      {icon ? <IconDisc name={icon} tone={tone} /> : leading}
      <Column gap={0} fills>
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" tone="quiet">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing === undefined && onPress ? <Icon name="chevron-forward" tone="quiet" /> : trailing}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** A row whose buttons move below its content when the two do not fit side by side. */
export function ActionRow({
  actions,
  children,
}: {
  actions: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Row wraps gap={8}>
      <Column style={styles.flexibleContent}>{children}</Column>
      <Row wraps gap={8}>
        {actions}
      </Row>
    </Row>
  );
}

/** A single row in its own card, for a hint or a warning. */
export function InfoCard(rowProps: ListRowProps): ReactNode {
  return (
    <Card>
      <ListRow {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: MIN_TOUCH_SIZE },
  flexibleContent: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
