import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { TEXT_LENGTHS } from '../contract/limits';
import { getPermissions } from '../src/components/navigation/permissions';
import { OnboardingScreen } from '../src/components/signIn/OnboardingScreen';
import { FormInput } from '../src/components/ui/FormInput';
import { StatusMessage } from '../src/components/ui/StatusMessage';
import { SubmitButton } from '../src/components/ui/SubmitButton';
import { useValidatedForm } from '../src/forms/useValidatedForm';
import { useAccount, useViewer } from '../src/hooks/useAccount';
import { useCreateClass } from '../src/hooks/useClasses';
import { selectClass } from '../src/stores/sessionStore';

export default function CreateClassRoute(): ReactNode {
  const { hasTabs } = getPermissions(useViewer());
  const creation = useCreateClass();
  const { control, handleSubmit } = useValidatedForm('newClass', { name: '' });
  const submitForm = handleSubmit(({ name }) => creation.mutate(name));

  // The roster's guard opens only once the account lists the new class.
  const createdClassId = useAccount().classes.find(({ id }) => id === creation.data?.id)?.id;
  useEffect(() => {
    if (!createdClassId) return;
    selectClass(createdClassId);
    router.dismissTo('/roster');
  }, [createdClassId]);

  return (
    <OnboardingScreen
      title="Create a class"
      isHome={!hasTabs}
      footer={<SubmitButton label="Create class" write={creation} onPress={submitForm} />}
    >
      <StatusMessage
        icon="easel-outline"
        title="Name your class"
        message="You get a code for students to join with."
      />
      <FormInput
        control={control}
        name="name"
        label="Class name"
        placeholder="Biology 9B"
        length={TEXT_LENGTHS.name}
        onSubmitEditing={() => submitForm()}
      />
    </OnboardingScreen>
  );
}
