import type { ComponentProps, ReactNode } from 'react';

import { WriteButton } from './Button';
import type { WriteState } from './Confirmation';
import { ErrorText } from './Field';
import { Column } from './Layout';

type Props = Omit<ComponentProps<typeof WriteButton>, 'isBusy'> & { write: WriteState };

/** A form's main button, with the server's reason above it when the write has failed. */
export function SubmitButton({ write, ...buttonProps }: Props): ReactNode {
  return (
    <Column gap={8}>
      <ErrorText message={write.error?.message} />
      <WriteButton {...buttonProps} isBusy={write.isPending} />
    </Column>
  );
}
