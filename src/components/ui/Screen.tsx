import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScreenFrame, useContentLayout } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type Props = ScreenHeaderProps & {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Stays below the scrolling content, above the keyboard and the tab bar. */
  footer?: ReactNode;
  /** Allows the width of two columns. */
  isConsole?: boolean;
  children: ReactNode;
};

/** A scrolling screen. */
export function Screen({ header, footer, isConsole, children, ...headerProps }: Props): ReactNode {
  const { columnStyle, bottomInset } = useContentLayout(isConsole);
  return (
    <ScreenFrame title={headerProps.title}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          columnStyle,
          styles.content,
          { paddingBottom: footer ? 16 : bottomInset },
        ]}
      >
        {header ?? <ScreenHeader {...headerProps} />}
        {children}
      </ScrollView>
      {footer ? (
        <View style={[columnStyle, styles.footerArea, { paddingBottom: bottomInset }]}>
          {footer}
        </View>
      ) : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 20, gap: 16 },
  footerArea: { paddingTop: 8, gap: 8 },
});
