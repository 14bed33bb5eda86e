import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { STRENGTHS, type Strength } from '../../../contract/enums';
import type { NewNote } from '../../../contract/notes';
import { ChipGroup } from '../ui/ChipGroup';
import { STRENGTH_DETAILS } from './strengthDetails';

const CHOICES = STRENGTHS.map((value) => ({ value, label: STRENGTH_DETAILS[value].label }));

/** Chooses a note's strength. Its sentence starter fills the body, unless the user has typed there. */
export function StrengthChips({ form }: { form: UseFormReturn<NewNote> }): ReactNode {
  const { field } = useController({ control: form.control, name: 'strength' });

  function toggleStrength(pressed: Strength): void {
    const strength = pressed === field.value ? null : pressed;
    const body = form.getValues('body');
    const isUntouched =
      body.trim() === '' || STRENGTHS.some((other) => STRENGTH_DETAILS[other].starter === body);

    field.onChange(strength);
    if (isUntouched) form.setValue('body', strength ? STRENGTH_DETAILS[strength].starter : '');
  }

  return (
    <ChipGroup
      label="Strength (optional)"
      choices={CHOICES}
      value={field.value}
      onChange={toggleStrength}
    />
  );
}
