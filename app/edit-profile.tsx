import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { MBTI_CODES, ZODIAC_SIGNS } from '../contract/enums';
import { TEXT_LENGTHS } from '../contract/limits';
import type { Profile } from '../contract/profiles';
import { OutfitPicker } from '../src/components/profile/OutfitPicker';
import { TagInput } from '../src/components/profile/TagInput';
import { Card } from '../src/components/ui/Card';
import { ErrorText } from '../src/components/ui/Field';
import { FormExitGuard } from '../src/components/ui/FormExitGuard';
import { FormInput } from '../src/components/ui/FormInput';
import type { Option } from '../src/components/ui/OptionList';
import { Picker } from '../src/components/ui/Picker';
import { QueryContent } from '../src/components/ui/QueryContent';
import { Screen } from '../src/components/ui/Screen';
import { leaveScreen } from '../src/components/ui/ScreenHeader';
import { SubmitButton } from '../src/components/ui/SubmitButton';
import { capitalizeWord } from '../src/format/names';
import { useValidatedForm } from '../src/forms/useValidatedForm';
import { useAccount, useCurrentClass } from '../src/hooks/useAccount';
import { useSaveProfile, useStudentProfile } from '../src/hooks/useProfiles';

const HEADER = {
  title: 'Edit profile',
  subtitle: 'Your classmates and teachers see this',
  exit: 'back',
} as const;
const AS_USER_EDIT = { shouldDirty: true, shouldValidate: true };

function buildOptions(values: readonly string[]): Option<string | null>[] {
  return [
    { value: null, label: 'Rather not say' },
    ...values.map((value) => ({ value, label: capitalizeWord(value) })),
  ];
}

export default function EditProfileRoute(): ReactNode {
  const profileQuery = useStudentProfile(useAccount().user.id, useCurrentClass().id);
  if (profileQuery.data) return <ProfileForm profile={profileQuery.data} />;
  return (
    <Screen {...HEADER}>
      <QueryContent query={profileQuery}>{() => null}</QueryContent>
    </Screen>
  );
}

function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const save = useSaveProfile();
  const { control, handleSubmit, setValue, formState } = useValidatedForm('profileFields', profile);
  const [avatarItemId, frameItemId, zodiac, mbti, interests, activities] = useWatch({
    control,
    name: ['avatarItemId', 'frameItemId', 'zodiac', 'mbti', 'interests', 'activities'],
  });

  const footer = (
    <>
      {Object.keys(formState.errors).length > 0 && (
        <ErrorText message="Check the fields marked in red." />
      )}
      <SubmitButton
        label="Save"
        write={save}
        onPress={handleSubmit((fields) => save.mutate(fields))}
      />
    </>
  );

  return (
    <Screen {...HEADER} footer={footer}>
      <Card>
        <OutfitPicker
          avatarItemId={avatarItemId}
          frameItemId={frameItemId}
          defaultAvatarUrl={profile.defaultAvatarUrl}
          onChange={(name, itemId) => setValue(name, itemId, AS_USER_EDIT)}
        />
      </Card>
      <Card title="About you">
        <TagInput
          label="Interests"
          placeholder="Add an interest"
          value={interests}
          fieldError={formState.errors.interests}
          onChange={(tags) => setValue('interests', tags, AS_USER_EDIT)}
        />
        <TagInput
          label="Activities"
          placeholder="Add an activity"
          value={activities}
          fieldError={formState.errors.activities}
          onChange={(tags) => setValue('activities', tags, AS_USER_EDIT)}
        />
        <Picker
          label="Zodiac sign"
          options={buildOptions(ZODIAC_SIGNS)}
          value={zodiac}
          onChange={(sign) => setValue('zodiac', sign, AS_USER_EDIT)}
        />
        <Picker
          label="Personality type"
          options={buildOptions(MBTI_CODES)}
          value={mbti}
          onChange={(code) => setValue('mbti', code, AS_USER_EDIT)}
        />
        <FormInput control={control} name="music" label="Music" length={TEXT_LENGTHS.music} />
        <FormInput
          control={control}
          name="goals"
          label="Goals"
          length={TEXT_LENGTHS.goals}
          multiline
        />
      </Card>
      <FormExitGuard
        hasChanges={formState.isDirty}
        isSaved={save.isSuccess}
        onSaved={leaveScreen}
      />
    </Screen>
  );
}
