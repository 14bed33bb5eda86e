import moment from 'moment';
import { useState, type ReactNode } from 'react';

import { birthYearSchema } from '../contract/accounts';
import { signOut } from '../src/api/signIn';
import { Button, WriteButton } from '../src/components/ui/Button';
import { ConfirmSheet } from '../src/components/ui/Confirmation';
import { Field } from '../src/components/ui/Field';
import { Picker } from '../src/components/ui/Picker';
import { Screen } from '../src/components/ui/Screen';
import { StatusMessage } from '../src/components/ui/StatusMessage';
import { TextBox } from '../src/components/ui/TextBox';
import { formatFirstName } from '../src/format/names';
import { useAccount, useSubmitBirthDate } from '../src/hooks/useAccount';

const MONTH_OPTIONS = moment.months().map((label, index) => ({ value: index + 1, label }));

/** The age check. Nothing on it may hint at the age limit. */
export default function BirthYearRoute(): ReactNode {
  const { user } = useAccount();
  const submission = useSubmitBirthDate();
  const [yearText, setYearText] = useState('');
  const [yearError, setYearError] = useState<string>();
  const [birthMonth, setBirthMonth] = useState<number>();
  const [needsMonth, setNeedsMonth] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const birthDate = { birthYear: Number(yearText), birthMonth };

  function askToConfirm(): void {
    const message = birthYearSchema.safeParse(birthDate).error?.issues[0]?.message;
    setYearError(message);
    setIsConfirming(message === undefined);
    submission.reset();
  }

  function submitAnswer(): void {
    submission.mutate(birthDate, {
      onSuccess: (result) => setNeedsMonth(result.needsMonth),
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <Screen
      title="Before you start"
      subtitle={`Hi, ${formatFirstName(user.displayName)}`}
      action={<Button label="Sign out" variant="text" isCompact onPress={signOut} />}
      footer={
        <WriteButton
          label="Continue"
          isBusy={submission.isPending}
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
      <Field label="Birth year" error={yearError ?? submission.error?.message}>
        <TextBox
          label="Birth year"
          placeholder="YYYY"
          inputMode="numeric"
          autoComplete="off"
          maxLength={4}
          readOnly={needsMonth}
          isInvalid={yearError !== undefined}
          value={yearText}
          onChangeText={setYearText}
          onSubmitEditing={askToConfirm}
        />
      </Field>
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
          title={`Were you born in ${yearText}?`}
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
