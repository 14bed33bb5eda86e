import { useState, type ReactNode } from 'react';

import { useValidatedForm } from '../../forms/useValidatedForm';
import { useDeleteAccountByEmail, useResetAgeCheck } from '../../hooks/useSchool';
import type { Write } from '../../hooks/useWrite';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { EMAIL_INPUT_PROPS, FormInput } from '../ui/FormInput';
import { FormSheet } from '../ui/FormSheet';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SubmitButton } from '../ui/SubmitButton';

type ToolProps = {
  icon: IconName;
  title: string;
  explanation: string;
  submitLabel: string;
  isDestructive?: boolean;
  write: Write<string>;
};

export function AccountToolsCard(): ReactNode {
  return (
    <Card title="Accounts" hasDividers>
      <AddressTool
        icon="refresh-outline"
        title="Reset a birth year"
        explanation="The student is asked for their birth year again. Check their age in your own records first."
        submitLabel="Reset birth year"
        write={useResetAgeCheck()}
      />
      <AddressTool
        icon="trash-outline"
        title="Delete a leaver's account"
        explanation="Their profile, notes, posts and items are deleted for good. Their points stay in the records without a name."
        submitLabel="Delete for good"
        isDestructive
        write={useDeleteAccountByEmail()}
      />
    </Card>
  );
}

/** A row that opens a sheet asking for one e-mail address. */
function AddressTool({
  icon,
  title,
  explanation,
  submitLabel,
  isDestructive,
  write,
}: ToolProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit, reset, formState } = useValidatedForm('emailInput', { email: '' });

  function closeSheet(): void {
    setIsOpen(false);
    reset();
    write.reset();
  }

  return (
    <>
      <ListRow
        icon={icon}
        tone={isDestructive ? 'danger' : 'link'}
        title={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FormSheet title={title} hasChanges={formState.isDirty} onClose={closeSheet}>
          <AppText tone="quiet">{explanation}</AppText>
          <FormInput
            control={control}
            name="email"
            label="School e-mail address"
            {...EMAIL_INPUT_PROPS}
          />
          <SubmitButton
            label={submitLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            write={write}
            onPress={handleSubmit(({ email }) => write.mutate(email, { onSuccess: closeSheet }))}
          />
        </FormSheet>
      )}
    </>
  );
}
