import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { Person } from '../../../contract/common';
import type { NewNote } from '../../../contract/notes';
import { useClassmates } from '../../hooks/useClasses';
import { useSuggestions } from '../../hooks/useInsights';
import { FramedAvatar } from '../people/FramedAvatar';
import type { Option } from '../ui/OptionList';
import { Picker } from '../ui/Picker';
import { QueryContent } from '../ui/QueryContent';
import { StatusMessage } from '../ui/StatusMessage';

type Props = { classId: string; control: Control<NewNote> };

function buildOption(person: Person, group: string): Option<string> {
  return {
    value: person.userId,
    label: person.displayName,
    leading: <FramedAvatar person={person} size={36} />,
    group,
  };
}

export function RecipientPicker({ classId, control }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: 'toId' });
  const classmates = useClassmates(classId);
  const suggested = useSuggestions(classId).data?.items ?? [];
  const others =
    classmates.data?.items.filter(
      (person) => !suggested.some(({ userId }) => userId === person.userId),
    ) ?? [];
  const options = [
    ...suggested.map((person) => buildOption(person, 'How about')),
    ...others.map((person) => buildOption(person, 'Classmates')),
  ];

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
