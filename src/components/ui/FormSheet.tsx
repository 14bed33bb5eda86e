import { useState, type ReactNode } from 'react';

import { useBrowserExitGuard } from '../../hooks/useBrowserExitGuard';
import { DISCARD_TITLE, DiscardPrompt } from './DiscardPrompt';
import { Sheet } from './Sheet';

type Props = { title: string; hasChanges: boolean; onClose: () => void; children: ReactNode };

/** A Sheet that asks before it is closed with unsaved changes. */
export function FormSheet({ title, hasChanges, onClose, children }: Props): ReactNode {
  const [isPrompting, setIsPrompting] = useState(false);
  useBrowserExitGuard(hasChanges, () => setIsPrompting(true));
  return (
    <Sheet
      title={isPrompting ? DISCARD_TITLE : title}
      onClose={hasChanges ? () => setIsPrompting(!isPrompting) : onClose}
    >
      {isPrompting ? (
        <DiscardPrompt onKeep={() => setIsPrompting(false)} onDiscard={onClose} />
      ) : (
        children
      )}
    </Sheet>
  );
}
