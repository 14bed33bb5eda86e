import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { AwardCandidate, CandidatesQuery, NewAward } from '../contract/awards';
import { TEXT_LENGTHS } from '../contract/limits';
import { FramedAvatar } from '../src/components/people/FramedAvatar';
import { Card } from '../src/components/ui/Card';
import { Hint } from '../src/components/ui/Field';
import { FormExitGuard } from '../src/components/ui/FormExitGuard';
import { FormInput } from '../src/components/ui/FormInput';
import type { Option } from '../src/components/ui/OptionList';
import { Picker } from '../src/components/ui/Picker';
import { QueryContent } from '../src/components/ui/QueryContent';
import { Screen } from '../src/components/ui/Screen';
import { leaveScreen } from '../src/components/ui/ScreenHeader';
import { SubmitButton } from '../src/components/ui/SubmitButton';
import { isolateName } from '../src/format/names';
import { formatPointSources } from '../src/format/points';
import { useValidatedForm } from '../src/forms/useValidatedForm';
import { useAccount } from '../src/hooks/useAccount';
import { useAwardCandidates, useGiveAward } from '../src/hooks/useAwards';
import { useClasses } from '../src/hooks/useClasses';
import { useTerms } from '../src/hooks/useSchool';

function buildNamedOption({ id, name }: { id: string; name: string }): Option<string> {
  return { value: id, label: name };
}

function buildCandidateOption(candidate: AwardCandidate): Option<string> {
  const { userId, rank, displayName, total, sources } = candidate;
  return {
    value: userId,
    label: `#${rank} ${isolateName(displayName)} · ${total} pts`,
    detail: formatPointSources(sources),
    leading: <FramedAvatar person={candidate} size={36} />,
  };
}

export default function GiveAwardRoute(): ReactNode {
  const award = useGiveAward();
  const termsQuery = useTerms();
  const classesQuery = useClasses();
  const { control, handleSubmit, formState } = useValidatedForm('newAward', {
    termId: useAccount().term?.id ?? '',
    classId: '',
    userId: '',
    prize: '',
  });
  const { field: term } = useController({ control, name: 'termId' });
  const { field: schoolClass, fieldState: classState } = useController({
    control,
    name: 'classId',
  });

  return (
    <Screen
      title="Give an award"
      exit="back"
      footer={
        <SubmitButton
          label="Record award"
          write={award}
          onPress={handleSubmit((input) => award.mutate(input))}
        />
      }
    >
      <Card>
        <Picker
          label="Term"
          options={
            termsQuery.data?.items
              .filter(({ phase }) => phase !== 'future')
              .map(buildNamedOption) ?? []
          }
          value={term.value}
          onChange={term.onChange}
          emptyContent={<QueryContent query={termsQuery}>{() => null}</QueryContent>}
        />
        <Picker
          label="Class"
          options={classesQuery.data?.map(buildNamedOption) ?? []}
          value={schoolClass.value}
          onChange={schoolClass.onChange}
          error={classState.error?.message}
          emptyContent={
            <QueryContent query={classesQuery}>
              {() => <Hint>Your school has no classes yet.</Hint>}
            </QueryContent>
          }
        />
        {schoolClass.value !== '' && (
          <WinnerPicker control={control} termId={term.value} classId={schoolClass.value} />
        )}
        <FormInput
          control={control}
          name="prize"
          label="Prize"
          placeholder="Science museum tickets"
          length={TEXT_LENGTHS.prize}
        />
      </Card>
      <FormExitGuard
        hasChanges={formState.dirtyFields.prize === true}
        isSaved={award.isSuccess}
        onSaved={leaveScreen}
      />
    </Screen>
  );
}

function WinnerPicker({
  control,
  ...query
}: CandidatesQuery & { control: Control<NewAward> }): ReactNode {
  const candidatesQuery = useAwardCandidates(query);
  const { field, fieldState } = useController({ control, name: 'userId' });
  const options = candidatesQuery.data?.items.map(buildCandidateOption) ?? [];

  return (
    <Picker
      label="Winner"
      options={options}
      value={field.value}
      onChange={field.onChange}
      hint={options.find(({ value }) => value === field.value)?.detail}
      error={fieldState.error?.message}
      emptyContent={
        <QueryContent query={candidatesQuery}>
          {() => <Hint>Nobody has points in this class and term.</Hint>}
        </QueryContent>
      }
    />
  );
}
