import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { Field } from './Field';
import type { FormFieldProps } from './FormInput';
import { TextBox } from './TextBox';

/** A numeric field. Text that is not a number becomes NaN, which the schema then rejects. */
export function FormInteger<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: FormFieldProps<Values> & TextInputProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [text, setText] = useState(String(field.value ?? ''));

  function updateText(nextText: string): void {
    setText(nextText);
    field.onChange(/^\d+$/.test(nextText.trim()) ? Number(nextText) : NaN);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <TextBox
        {...inputProps}
        label={label}
        inputMode="numeric"
        value={text}
        isInvalid={fieldState.invalid}
        onChangeText={updateText}
      />
    </Field>
  );
}
