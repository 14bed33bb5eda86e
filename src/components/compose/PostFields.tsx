import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { PostKind } from '../../../contract/enums';
import { TEXT_LENGTHS } from '../../../contract/limits';
import type { NewPost } from '../../../contract/posts';
import { ChipGroup, type Choice } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { FormInput } from '../ui/FormInput';

const KINDS: Choice<PostKind>[] = [
  { value: 'tip', label: 'Tip' },
  { value: 'question', label: 'Question' },
];

export function PostFields({ control }: { control: Control<NewPost> }): ReactNode {
  const { field: kind } = useController({ control, name: 'kind' });
  return (
    <>
      <Field label="Type">
        <ChipGroup label="Type" choices={KINDS} value={kind.value} onChange={kind.onChange} />
      </Field>
      <FormInput control={control} name="title" label="Title" length={TEXT_LENGTHS.postTitle} />
      <FormInput
        control={control}
        name="body"
        label={`Your ${kind.value}`}
        hint={`In your own words, at least ${TEXT_LENGTHS.postBody.min} characters.`}
        length={TEXT_LENGTHS.postBody}
        multiline
      />
    </>
  );
}
