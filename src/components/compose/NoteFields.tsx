import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';

import { TEXT_LENGTHS } from '../../../contract/limits';
import type { NewNote } from '../../../contract/notes';
import { formatFirstName } from '../../format/names';
import { useClassmates } from '../../hooks/useClasses';
import { StrengthChips } from '../strengths/StrengthChips';
import { Card } from '../ui/Card';
import { FormInput } from '../ui/FormInput';
import { ToggleRow } from '../ui/ToggleRow';
import { GifPicker } from './GifPicker';
import { RecipientPicker } from './RecipientPicker';

type Props = { classId: string; form: UseFormReturn<NewNote> };

export function NoteFields({ classId, form }: Props): ReactNode {
  const { control } = form;
  const { field: visibility } = useController({ control, name: 'visibility' });
  const toId = useWatch({ control, name: 'toId' });
  const recipient = useClassmates(classId).data?.items.find(({ userId }) => userId === toId);
  const recipientName = recipient ? formatFirstName(recipient.displayName) : 'they';
  const isPublic = visibility.value === 'public';

  return (
    <>
      <RecipientPicker classId={classId} control={control} />
      <FormInput
        control={control}
        name="body"
        label="What did they do well?"
        length={TEXT_LENGTHS.noteBody}
        multiline
      />
      <StrengthChips form={form} />
      <Card hasDividers>
        <ToggleRow
          role="switch"
          icon="people-outline"
          title="Public"
          subtitle={
            isPublic ? 'On: the whole class can read it' : `Off: only ${recipientName} can read it`
          }
          isChecked={isPublic}
          onChange={(isChecked) => visibility.onChange(isChecked ? 'public' : 'private')}
        />
        <GifPicker control={control} />
      </Card>
    </>
  );
}
