import type { ReactNode } from 'react';

import type { Note } from '../../../contract/notes';
import { useSetNoteOnDisplay } from '../../hooks/useDisplay';
import { WriteButton } from '../ui/Button';

/** Picks a public note for the class display, or takes it off. */
export function DisplayToggle({ note: { id, isOnDisplay } }: { note: Note }): ReactNode {
  const choice = useSetNoteOnDisplay(id);
  return (
    <WriteButton
      label={isOnDisplay ? 'Take off display' : 'Put on display'}
      icon={isOnDisplay ? 'checkmark-circle' : 'tv-outline'}
      variant={isOnDisplay ? 'success' : 'neutral'}
      isCompact
      isBusy={choice.isPending}
      onPress={() => choice.mutate(!isOnDisplay)}
    />
  );
}
