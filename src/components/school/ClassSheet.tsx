import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { ClassSummary } from '../../../contract/classes';
import { TEXT_LENGTHS } from '../../../contract/limits';
import type { StaffMember } from '../../../contract/staff';
import { useValidatedForm } from '../../forms/useValidatedForm';
import { useUpdateClass } from '../../hooks/useClasses';
import { useStaff } from '../../hooks/useSchool';
import { TermExportRows } from '../homework/ExportButton';
import { Field } from '../ui/Field';
import { FormInput } from '../ui/FormInput';
import { FormSheet } from '../ui/FormSheet';
import { QueryContent } from '../ui/QueryContent';
import { SubmitButton } from '../ui/SubmitButton';
import { ToggleRow } from '../ui/ToggleRow';

type Props = { schoolClass: ClassSummary; onClose: () => void };

export function ClassSheet({ schoolClass, onClose }: Props): ReactNode {
  const { id, name, isArchived, teachers } = schoolClass;
  const update = useUpdateClass(id);
  const { control, handleSubmit, formState } = useValidatedForm('classChanges', {
    name,
    isArchived,
    teacherIds: teachers.map(({ userId }) => userId),
  });
  const { field: archived } = useController({ control, name: 'isArchived' });
  const { value: teacherIds = [], onChange: setTeacherIds } = useController({
    control,
    name: 'teacherIds',
  }).field;

  function renderTeacherOption({ userId, displayName, email }: StaffMember): ReactNode {
    if (userId === null) return null;
    return (
      <ToggleRow
        key={userId}
        role="checkbox"
        title={displayName ?? email}
        isChecked={teacherIds.includes(userId)}
        onChange={(isChecked) =>
          setTeacherIds(
            isChecked ? [...teacherIds, userId] : teacherIds.filter((other) => other !== userId),
          )
        }
      />
    );
  }

  return (
    <FormSheet title="Edit class" hasChanges={formState.isDirty} onClose={onClose}>
      <FormInput control={control} name="name" label="Class name" length={TEXT_LENGTHS.name} />
      <ToggleRow
        role="switch"
        icon="archive-outline"
        title="Archived"
        subtitle="Closes the class to students. Its records stay."
        isChecked={archived.value ?? false}
        onChange={archived.onChange}
      />
      <Field label="Teachers">
        <QueryContent query={useStaff()}>
          {({ items }) => items.map(renderTeacherOption)}
        </QueryContent>
      </Field>
      <SubmitButton
        label="Save class"
        write={update}
        onPress={handleSubmit((changes) => update.mutate(changes, { onSuccess: onClose }))}
      />
      {isArchived && <TermExportRows schoolClass={schoolClass} />}
    </FormSheet>
  );
}
