import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Button, WriteButton } from './Button';
import { ErrorText } from './Field';
import { Column } from './Layout';
import { Sheet } from './Sheet';

/** The part of a mutation that a button and its error message need. */
export type WriteState = { isPending: boolean; error: Error | null };

type Props = {
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  write: WriteState;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before a write, as one step of a Sheet. */
export function Confirmation({
  message,
  confirmLabel,
  isDestructive,
  write,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  return (
    <Column gap={16}>
      <AppText tone="quiet">{message}</AppText>
      <ErrorText message={write.error?.message} />
      <Column gap={4}>
        <WriteButton
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={write.isPending}
          onPress={onConfirm}
        />
        <Button label="Cancel" variant="text" isCompact onPress={onCancel} />
      </Column>
    </Column>
  );
}

export function ConfirmSheet({ title, ...props }: Props & { title: string }): ReactNode {
  return (
    <Sheet title={title} onClose={props.onCancel}>
      <Confirmation {...props} />
    </Sheet>
  );
}
