import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import type { NewNote, NotePreview } from '../../../contract/notes';
import { PAID_NOTES_PER_DAY, POINT_VALUES, REPEAT_NOTE_HOURS } from '../../../contract/points';
import { useNotePreview } from '../../hooks/useNotes';
import { Hint } from '../ui/Field';

function describeEarning({ senderKudos, isRepeat, paidNotesLeft }: NotePreview): string {
  if (isRepeat) return `No Kudos this time: you wrote to them in the last ${REPEAT_NOTE_HOURS} h`;
  if (senderKudos === 0) {
    return `You've sent today's ${PAID_NOTES_PER_DAY} · they still get +${POINT_VALUES.noteReceived} Kudos`;
  }
  return `Earns you +${senderKudos} Kudos · ${paidNotesLeft} of ${PAID_NOTES_PER_DAY} left today`;
}

export function NoteEarningHint({ control }: { control: Control<NewNote> }): ReactNode {
  const preview = useNotePreview(useWatch({ control, name: 'toId' }) || undefined).data;
  // The space keeps the line's height while the preview loads.
  return <Hint isCentered>{preview ? describeEarning(preview) : ' '}</Hint>;
}
