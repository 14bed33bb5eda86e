import { useState, type ComponentProps, type ReactNode } from 'react';

import type { Write } from '../../hooks/useWrite';
import { WriteButton } from './Button';
import { ConfirmSheet } from './Confirmation';

type Props<Input> = Pick<
  ComponentProps<typeof WriteButton>,
  'label' | 'accessibleName' | 'variant' | 'isCompact'
> & {
  title: string;
  message: string;
  confirmLabel: string;
  write: Write<Input>;
  input: NoInfer<Input>;
};

/** A button that asks in a sheet before it runs a write that cannot be undone. */
export function ConfirmButton<Input>({
  label,
  accessibleName,
  variant = 'neutral',
  isCompact = true,
  write,
  input,
  ...prompt
}: Props<Input>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <WriteButton
        label={label}
        accessibleName={accessibleName}
        variant={variant}
        isCompact={isCompact}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmSheet
          {...prompt}
          isDestructive
          write={write}
          onConfirm={() => write.mutate(input, { onSuccess: closeSheet })}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
