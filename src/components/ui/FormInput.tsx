import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import type { LengthRange } from '../../../contract/limits';
import { countCharacters } from '../../../contract/text';
import { Field } from './Field';
import { TextBox } from './TextBox';

export const EMAIL_INPUT_PROPS: TextInputProps = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
};

export type FormFieldProps<Values extends FieldValues> = {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
};

type Props<Values extends FieldValues> = FormFieldProps<Values> &
  TextInputProps & { length?: LengthRange };

/** A text field of a react-hook-form form. `length` adds a counter; it never truncates. */
export function FormInput<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  length,
  ...inputProps
}: Props<Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value = '', onChange, onBlur }, fieldState: { error } }) => (
        <Field
          label={label}
          hint={hint}
          error={error?.message}
          counter={length && `${countCharacters(value)} / ${length.max}`}
        >
          <TextBox
            {...inputProps}
            ref={ref}
            label={label}
            value={value}
            isInvalid={error !== undefined}
            onChangeText={onChange}
            onBlur={onBlur}
          />
        </Field>
      )}
    />
  );
}
