import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { NewNote } from '../../../contract/notes';
import { useClassmates } from '../../hooks/useClasses';
import { FramedAvatar } from '../people/FramedAvatar';
import { Picker } from '../ui/Picker';
import { QueryContent } from '../ui/QueryContent';
import { StatusMessage } from '../ui/StatusMessage';

type Props = { classId: string; control: Control<NewNote> };

export function RecipientPicker({ classId, control }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: 'toId' });
  const classmates = useClassmates(classId);
  const options = (classmates.data?.items ?? []).map((person) => ({
    value: person.userId,
    label: person.displayName,
    leading: <FramedAvatar person={person} size={36} />,
  }));

  return (
    <Picker
      label="To"
      placeholder="Choose a classmate"
      options={options}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      emptyContent={
        <QueryContent query={classmates}>
          {() => (
            <StatusMessage
              icon="people-outline"
              title="No classmates yet"
              message="They appear here once your teacher lets them in."
            />
          )}
        </QueryContent>
      }
    />
  );
}
