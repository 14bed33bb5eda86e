import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { DatePicker } from '../../device/DatePicker';
import { Field, FieldBox } from './Field';
import type { FormFieldProps } from './FormInput';

export function FormDate<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <FieldBox>
        <DatePicker label={label} value={field.value} onChange={field.onChange} />
      </FieldBox>
    </Field>
  );
}
