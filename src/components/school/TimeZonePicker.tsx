import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useTimeZones } from '../../hooks/useSchool';
import type { FormFieldProps } from '../ui/FormInput';
import { Picker } from '../ui/Picker';

export function TimeZonePicker<Values extends FieldValues>({
  control,
  name,
}: Omit<FormFieldProps<Values>, 'label'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const zones = new Set<string>([field.value, ...(useTimeZones().data?.items ?? [])]);
  return (
    <Picker
      label="Time zone"
      hint="Days and terms start at midnight here."
      options={[...zones].map((zone) => ({ value: zone, label: zone.replace(/_/g, ' ') }))}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
