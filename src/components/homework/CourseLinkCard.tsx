import type { ReactNode } from 'react';

import type { HomeworkOverview } from '../../../contract/homework';
import { SYNC_INTERVAL_HOURS } from '../../../contract/limits';
import { useValidatedForm } from '../../forms/useValidatedForm';
import { useUpdateClass } from '../../hooks/useClasses';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/ConfirmButton';
import { FormInput } from '../ui/FormInput';
import { InfoCard, ListRow } from '../ui/ListRow';
import { SubmitButton } from '../ui/SubmitButton';

type Props = { classId: string; overview: HomeworkOverview };

export function CourseLinkCard({ classId, overview }: Props): ReactNode {
  const update = useUpdateClass(classId);
  const { control, handleSubmit } = useValidatedForm('classChanges', { classroomCourseId: '' });

  if (!overview.hasClassroomService) {
    return (
      <InfoCard
        icon="unlink-outline"
        title="No classroom service is connected"
        subtitle="Tick-lists and file uploads work without one. Your school's IT staff can connect one."
      />
    );
  }

  if (overview.classroomCourseId !== null) {
    return (
      <Card title="Classroom course">
        <ListRow
          icon="link-outline"
          title={overview.classroomCourseId}
          subtitle={`Syncs by itself every ${SYNC_INTERVAL_HOURS} hours`}
        />
        <ConfirmButton
          label="Unlink"
          title="Unlink this course?"
          message="Syncing stops and students keep their points. Linking it again pays nothing twice."
          confirmLabel="Unlink course"
          write={update}
          input={{ classroomCourseId: null }}
        />
      </Card>
    );
  }

  return (
    <Card title="Classroom course">
      <FormInput
        control={control}
        name="classroomCourseId"
        label="Course ID"
        hint="From your school's classroom service."
        autoCapitalize="none"
        autoCorrect={false}
      />
      {overview.wasPaidByHandThisTerm && (
        <ListRow
          icon="information-circle-outline"
          tone="warning"
          title="The first sync won't pay"
          subtitle="You paid homework by hand this term, so it only records what it finds. Work handed in after that is paid."
        />
      )}
      <SubmitButton
        label="Link course"
        variant="neutral"
        isCompact
        write={update}
        onPress={handleSubmit((changes) => update.mutate(changes))}
      />
    </Card>
  );
}
