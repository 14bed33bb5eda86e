import moment from 'moment';
import { useState, type ReactNode } from 'react';

import { signOut } from '../src/api/signIn';
import { Button } from '../src/components/ui/Button';
import { ConfirmSheet } from '../src/components/ui/Confirmation';
import { FormInteger } from '../src/components/ui/FormInteger';
import { Picker } from '../src/components/ui/Picker';
import { Screen } from '../src/components/ui/Screen';
import { StatusMessage } from '../src/components/ui/StatusMessage';
import { SubmitButton } from '../src/components/ui/SubmitButton';
import { formatFirstName } from '../src/format/names';
import { useValidatedForm } from '../src/forms/useValidatedForm';
import { useAccount, useSubmitBirthDate } from '../src/hooks/useAccount';

const MONTH_OPTIONS = moment.months().map((label, index) => ({ value: index + 1, label }));

/** The age check. Nothing on it may hint at the age limit. */
export default function BirthYearRoute(): ReactNode {
  const { user } = useAccount();
  const submission = useSubmitBirthDate();
  const { control, handleSubmit, getValues } = useValidatedForm('birthYear', {});
  const [birthMonth, setBirthMonth] = useState<number>();
  const [needsMonth, setNeedsMonth] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const askToConfirm = handleSubmit(() => {
    submission.reset();
    setIsConfirming(true);
  });

  function submitAnswer(): void {
    submission.mutate(
      { ...getValues(), birthMonth },
      {
        onSuccess: (result) => setNeedsMonth(result.needsMonth),
        onSettled: () => setIsConfirming(false),
      },
    );
  }

  return (
    <Screen
      title="Before you start"
      subtitle={`Hi, ${formatFirstName(user.displayName)}`}
      action={<Button label="Sign out" variant="text" isCompact onPress={signOut} />}
      footer={
        <SubmitButton
          label="Continue"
          write={submission}
          isDisabled={needsMonth && birthMonth === undefined}
          onPress={needsMonth ? submitAnswer : askToConfirm}
        />
      }
    >
      <StatusMessage
        icon="calendar-outline"
        title="What year were you born?"
        message="We ask once. Your classmates never see it."
      />
      <FormInteger
        control={control}
        name="birthYear"
        label="Birth year"
        placeholder="YYYY"
        autoComplete="off"
        maxLength={4}
        readOnly={needsMonth}
        onSubmitEditing={() => askToConfirm()}
      />
      {needsMonth && (
        <Picker
          label="Birth month"
          options={MONTH_OPTIONS}
          value={birthMonth}
          onChange={setBirthMonth}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={`Were you born in ${getValues('birthYear')}?`}
          message="Check it carefully. You can't change it afterwards."
          confirmLabel="Yes, that's right"
          write={submission}
          onConfirm={submitAnswer}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
