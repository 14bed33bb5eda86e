import { useState, type ReactNode } from 'react';

import type { ClassGoal } from '../../../contract/leaderboard';
import { TEXT_LENGTHS } from '../../../contract/limits';
import { useValidatedForm } from '../../forms/useValidatedForm';
import { useSetClassGoal } from '../../hooks/useDisplay';
import { WriteButton } from '../ui/Button';
import { FormInput } from '../ui/FormInput';
import { FormInteger } from '../ui/FormInteger';
import { FormSheet } from '../ui/FormSheet';
import { SubmitButton } from '../ui/SubmitButton';

const DEFAULT_TARGET_POINTS = 2000;

type Props = { classId: string; goal: ClassGoal | null };

export function GoalEditor(props: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <WriteButton
        label={props.goal ? 'Edit class goal' : 'Set a class goal'}
        icon="flag-outline"
        variant="neutral"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <GoalSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function GoalSheet({ classId, goal, onClose }: Props & { onClose: () => void }): ReactNode {
  const save = useSetClassGoal(classId);
  const { control, handleSubmit, formState } = useValidatedForm('goal', {
    targetPoints: goal?.targetPoints ?? DEFAULT_TARGET_POINTS,
    reward: goal?.reward ?? '',
  });

  return (
    <FormSheet title="Class goal for this term" hasChanges={formState.isDirty} onClose={onClose}>
      <FormInteger
        control={control}
        name="targetPoints"
        label="Points target"
        hint="Everyone's points in this class count towards it."
      />
      <FormInput
        control={control}
        name="reward"
        label="Reward"
        placeholder="A lesson outdoors"
        length={TEXT_LENGTHS.prize}
      />
      <SubmitButton
        label="Save goal"
        write={save}
        onPress={handleSubmit((input) => save.mutate(input, { onSuccess: onClose }))}
      />
      {goal && (
        <WriteButton
          label="Remove goal"
          variant="danger"
          isCompact
          onPress={() => save.mutate(null, { onSuccess: onClose })}
        />
      )}
    </FormSheet>
  );
}
