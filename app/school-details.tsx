import type { ReactNode } from 'react';

import { TEXT_LENGTHS } from '../contract/limits';
import { TimeZonePicker } from '../src/components/school/TimeZonePicker';
import { Card } from '../src/components/ui/Card';
import { FormExitGuard } from '../src/components/ui/FormExitGuard';
import { FormInput } from '../src/components/ui/FormInput';
import { Screen } from '../src/components/ui/Screen';
import { leaveScreen } from '../src/components/ui/ScreenHeader';
import { SubmitButton } from '../src/components/ui/SubmitButton';
import { useValidatedForm } from '../src/forms/useValidatedForm';
import { useAccount } from '../src/hooks/useAccount';
import { useUpdateSchool } from '../src/hooks/useSchool';

export default function SchoolDetailsRoute(): ReactNode {
  const { school } = useAccount();
  const update = useUpdateSchool();
  const { control, handleSubmit, formState } = useValidatedForm('schoolChanges', { ...school });

  return (
    <Screen
      title="School details"
      exit="back"
      footer={
        <SubmitButton
          label="Save"
          write={update}
          onPress={handleSubmit((changes) => update.mutate(changes))}
        />
      }
    >
      <Card>
        <FormInput control={control} name="name" label="School name" length={TEXT_LENGTHS.name} />
        <TimeZonePicker control={control} name="timeZone" />
        <FormInput
          control={control}
          name="safeguardingContact"
          label="Safeguarding contact"
          hint="Who a worried student should go to, and how. It shows on the report form and in Settings."
          length={TEXT_LENGTHS.safeguardingContact}
          multiline
        />
      </Card>
      <FormExitGuard
        hasChanges={formState.isDirty}
        isSaved={update.isSuccess}
        onSaved={leaveScreen}
      />
    </Screen>
  );
}
