import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CORNERS, SHADOWS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Row } from './Layout';

type Props = ViewProps & {
  title?: string;
  /** Shown opposite the title. */
  action?: ReactNode;
  hasDividers?: boolean;
};

export function Card({
  title,
  action,
  hasDividers,
  children,
  style,
  ...viewProps
}: Props): ReactNode {
  const { card, divider } = usePalette();
  return (
    <View
      {...viewProps}
      style={[styles.panel, { backgroundColor: card, borderColor: divider }, style]}
    >
      {title !== undefined && (
        <Row wraps spreads>
          <SectionTitle>{title}</SectionTitle>
          {action}
        </Row>
      )}
      {hasDividers ? <DividedList>{children}</DividedList> : children}
    </View>
  );
}

export function GradientCard({ style, ...viewProps }: ViewProps): ReactNode {
  return <Gradient {...viewProps} style={[styles.gradientPanel, style]} />;
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="heading" headingLevel={2}>
      {children}
    </AppText>
  );
}

export function DividedList({ children }: { children: ReactNode }): ReactNode {
  const backgroundColor = usePalette().divider;
  return (
    <View style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={[styles.divider, { backgroundColor }]} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 16, gap: 12, borderRadius: CORNERS.card, borderWidth: 1 },
  gradientPanel: { padding: 20, gap: 8, borderRadius: CORNERS.card, boxShadow: SHADOWS.gradient },
  list: { gap: 8 },
  divider: { height: 1 },
});
