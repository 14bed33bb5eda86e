import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { Role } from '../../../contract/enums';
import type { StaffMember } from '../../../contract/staff';
import { useValidatedForm } from '../../forms/useValidatedForm';
import { useAppointStaff } from '../../hooks/useSchool';
import { Field } from '../ui/Field';
import { EMAIL_INPUT_PROPS, FormInput } from '../ui/FormInput';
import { FormSheet } from '../ui/FormSheet';
import { OptionList, type Option } from '../ui/OptionList';
import { SubmitButton } from '../ui/SubmitButton';

const STAFF_ROLES: Option<Role>[] = [
  { value: 'teacher', label: 'Teacher', detail: 'Creates and runs their own classes' },
  { value: 'moderator', label: 'Moderator', detail: 'Reviews reports, and can teach too' },
  { value: 'admin', label: 'Admin', detail: 'Manages the school, every class and the reports' },
];
const NO_ROLE: Option<Role> = {
  value: 'student',
  label: 'No staff role',
  detail: 'Takes away their access and their classes',
};

/** `member` is null for a new appointment. */
type Props = { member: StaffMember | null; onClose: () => void };

export function AppointmentSheet({ member, onClose }: Props): ReactNode {
  const appointment = useAppointStaff();
  const { control, handleSubmit, formState } = useValidatedForm('appointment', {
    email: member?.email ?? '',
    role: member?.role ?? 'teacher',
  });
  const { field: role } = useController({ control, name: 'role' });

  return (
    <FormSheet
      title={member ? (member.displayName ?? member.email) : 'Appoint staff'}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      {!member && (
        <FormInput
          control={control}
          name="email"
          label="School e-mail address"
          hint="They don't need to have signed in yet."
          {...EMAIL_INPUT_PROPS}
        />
      )}
      <Field label="Role">
        <OptionList
          label="Role"
          options={member ? [...STAFF_ROLES, NO_ROLE] : STAFF_ROLES}
          value={role.value}
          onChange={role.onChange}
        />
      </Field>
      <SubmitButton
        label="Save role"
        write={appointment}
        onPress={handleSubmit((input) => appointment.mutate(input, { onSuccess: onClose }))}
      />
    </FormSheet>
  );
}
