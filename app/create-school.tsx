import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';

import { TEXT_LENGTHS } from '../contract/limits';
import { TimeZonePicker } from '../src/components/school/TimeZonePicker';
import { OnboardingScreen } from '../src/components/signIn/OnboardingScreen';
import { Card } from '../src/components/ui/Card';
import { FormDate } from '../src/components/ui/FormDate';
import { FormInput } from '../src/components/ui/FormInput';
import { SubmitButton } from '../src/components/ui/SubmitButton';
import { suggestTermDates } from '../src/format/dates';
import { useValidatedForm } from '../src/forms/useValidatedForm';
import { useCreateSchool } from '../src/hooks/useSchool';

export default function CreateSchoolRoute(): ReactNode {
  const creation = useCreateSchool();
  const { control, handleSubmit } = useValidatedForm('newSchool', {
    name: '',
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
    term: { name: 'Term 1', ...suggestTermDates() },
  });

  return (
    <OnboardingScreen
      title="Create your school"
      isHome
      footer={
        <SubmitButton
          label="Create school"
          write={creation}
          onPress={handleSubmit((school) => creation.mutate(school))}
        />
      }
    >
      <Card title="School">
        <FormInput control={control} name="name" label="School name" length={TEXT_LENGTHS.name} />
        <TimeZonePicker control={control} name="timeZone" />
      </Card>
      <Card title="First term">
        <FormInput
          control={control}
          name="term.name"
          label="Term name"
          length={TEXT_LENGTHS.name}
        />
        <FormDate control={control} name="term.startDate" label="Start date" />
        <FormDate control={control} name="term.endDate" label="End date" />
      </Card>
    </OnboardingScreen>
  );
}
