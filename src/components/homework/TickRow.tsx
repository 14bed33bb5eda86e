import type { ReactNode } from 'react';

import type { Person } from '../../../contract/common';
import type { HandInStatus, PreviewAssignment } from '../../../contract/homework';
import { useUndoTick } from '../../hooks/useHomework';
import { FramedAvatar } from '../people/FramedAvatar';
import { WriteButton } from '../ui/Button';
import { ActionRow, ListRow } from '../ui/ListRow';
import { ToggleRow } from '../ui/ToggleRow';

const STATUS_LABELS: Record<HandInStatus, string> = {
  on_time: 'On time',
  late: 'Late',
  missing: 'Not handed in',
  marked: 'Has a mark',
};

type Props = {
  student: Person;
  fileAssignment: PreviewAssignment | undefined;
  isTicked: boolean;
  onChange: (isTicked: boolean) => void;
};

export function TickRow({ student, fileAssignment, isTicked, onChange }: Props): ReactNode {
  const status = fileAssignment?.students.find(({ userId }) => userId === student.userId)?.status;
  return (
    <ToggleRow
      role="checkbox"
      leading={<FramedAvatar person={student} size={40} />}
      title={student.displayName}
      subtitle={fileAssignment && (status ? STATUS_LABELS[status] : 'Not in the file')}
      isChecked={isTicked}
      onChange={onChange}
    />
  );
}

export function PaidRow({
  student,
  assignmentId,
}: {
  student: Person;
  assignmentId: string;
}): ReactNode {
  const undo = useUndoTick();
  const undoButton = (
    <WriteButton
      label="Undo"
      accessibleName={`Undo ${student.displayName}`}
      variant="neutral"
      isCompact
      isBusy={undo.isPending}
      onPress={() => undo.mutate({ id: assignmentId, userId: student.userId })}
    />
  );
  return (
    <ActionRow actions={undoButton}>
      <ListRow
        leading={<FramedAvatar person={student} size={40} />}
        title={student.displayName}
        subtitle="Already paid"
      />
    </ActionRow>
  );
}
