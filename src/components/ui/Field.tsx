import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { announceOnIos } from '../../device/announce';
import { CONTROL_HEIGHT, CORNERS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

type Props = {
  label: string;
  counter?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
};

/** The label, counter, hint and error around a form control. */
export function Field({ label, counter, hint, error, children }: Props): ReactNode {
  return (
    <Column gap={8}>
      <Row spreads wraps gap={4}>
        <AppText variant="label">{label}</AppText>
        {counter !== undefined && (
          <AppText variant="caption" tone={error ? 'danger' : 'quiet'}>
            {counter}
          </AppText>
        )}
      </Row>
      {children}
      {hint !== undefined && <Hint>{hint}</Hint>}
      <ErrorText message={error} />
    </Column>
  );
}

/** The outlined box of a picker. */
export function FieldBox({ style, ...viewProps }: ViewProps): ReactNode {
  const { field, controlBorder } = usePalette();
  return (
    <View
      {...viewProps}
      style={[
        fieldStyles.box,
        fieldStyles.row,
        { backgroundColor: field, borderColor: controlBorder },
        style,
      ]}
    />
  );
}

export function Hint({
  children,
  isCentered,
}: {
  children: ReactNode;
  isCentered?: boolean;
}): ReactNode {
  return (
    <AppText variant="caption" tone="quiet" isCentered={isCentered}>
      {children}
    </AppText>
  );
}

export function ErrorText({ message }: { message: string | null | undefined }): ReactNode {
  useEffect(() => {
    if (message) announceOnIos(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row gap={6} role="alert" aria-live="assertive">
      <Icon name="alert-circle" size={16} tone="danger" />
      <AppText variant="smallLabel" tone="danger">
        {message}
      </AppText>
    </Row>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 16,
    borderRadius: CORNERS.field,
    borderWidth: 1,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
});
