import type { ReactNode } from 'react';

import { TEXT_LENGTHS } from '../../../contract/limits';
import type { TermDetails, TermInput } from '../../../contract/schools';
import { formatDate } from '../../format/dates';
import { useValidatedForm } from '../../forms/useValidatedForm';
import { useDeleteTerm, useSaveTerm } from '../../hooks/useSchool';
import { FormDate } from '../ui/FormDate';
import { FormInput } from '../ui/FormInput';
import { FormSheet } from '../ui/FormSheet';
import { ListRow } from '../ui/ListRow';
import { SubmitButton } from '../ui/SubmitButton';

/** A new term has no `id`. */
export type TermDraft = TermInput & Partial<TermDetails>;

export function TermSheet({ term, onClose }: { term: TermDraft; onClose: () => void }): ReactNode {
  const { id, name, startDate, endDate, hasPoints } = term;
  const save = useSaveTerm();
  const deletion = useDeleteTerm();
  const { control, handleSubmit, formState } = useValidatedForm('term', {
    name,
    startDate,
    endDate,
  });

  return (
    <FormSheet
      title={id ? 'Edit term' : 'Add a term'}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormInput control={control} name="name" label="Term name" length={TEXT_LENGTHS.name} />
      {hasPoints ? (
        <ListRow
          icon="lock-closed-outline"
          title={`Start date: ${formatDate(startDate)}`}
          subtitle="Students have earned points in this term, so its start is fixed."
        />
      ) : (
        <FormDate
          control={control}
          name="startDate"
          label="Start date"
          hint="Points and coins start fresh on this day."
        />
      )}
      <FormDate control={control} name="endDate" label="End date" />
      <SubmitButton
        label="Save term"
        write={save}
        onPress={handleSubmit((input) => save.mutate({ ...input, id }, { onSuccess: onClose }))}
      />
      {id !== undefined && !hasPoints && (
        <SubmitButton
          label="Delete term"
          variant="danger"
          isCompact
          write={deletion}
          onPress={() => deletion.mutate(id, { onSuccess: onClose })}
        />
      )}
    </FormSheet>
  );
}
