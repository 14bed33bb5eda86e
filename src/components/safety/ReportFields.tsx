import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { REPORT_REASONS } from '../../../contract/enums';
import { TEXT_LENGTHS } from '../../../contract/limits';
import type { NewReport } from '../../../contract/moderation';
import { capitalizeWord } from '../../format/names';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { FormInput } from '../ui/FormInput';
import { ListRow } from '../ui/ListRow';
import { SafeguardingContact } from './SafeguardingContact';

const REASON_CHOICES = REPORT_REASONS.map((value) => ({ value, label: capitalizeWord(value) }));

type Props = { control: Control<NewReport>; authorName: string; isPrivateNote: boolean };

export function ReportFields({ control, authorName, isPrivateNote }: Props): ReactNode {
  const { field: reason, fieldState } = useController({ control, name: 'reason' });
  return (
    <>
      <ListRow
        icon={isPrivateNote ? 'lock-open-outline' : 'shield-checkmark-outline'}
        title={
          isPrivateNote
            ? 'Moderators will see this one private note'
            : 'A moderator will look at it'
        }
        subtitle={`${authorName} is not told who reported it.`}
      />
      <Field label="What's wrong?" error={fieldState.error?.message}>
        <ChipGroup
          label="What's wrong?"
          choices={REASON_CHOICES}
          value={reason.value}
          onChange={reason.onChange}
        />
      </Field>
      <FormInput
        control={control}
        name="text"
        label="Tell us more (optional)"
        length={TEXT_LENGTHS.reportText}
        multiline
      />
      <SafeguardingContact />
    </>
  );
}
