import { useState, type ReactNode } from 'react';

import type { HomeworkPreview, PreviewAssignment } from '../../../contract/homework';
import { formatCount } from '../../../contract/text';
import { usePreviewGradebook } from '../../hooks/useHomework';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { Picker } from '../ui/Picker';
import { SubmitButton } from '../ui/SubmitButton';

const MAX_LISTED_EMAILS = 40;

type Props = {
  classId: string;
  selected: PreviewAssignment | undefined;
  onSelect: (assignment: PreviewAssignment | undefined) => void;
};

/** Uploads a gradebook, and chooses which of its assignments fills in the ticks. */
export function GradebookCard({ classId, selected, onSelect }: Props): ReactNode {
  const upload = usePreviewGradebook();
  const [{ assignments, unmatched }, setPreview] = useState<HomeworkPreview>({
    assignments: [],
    unmatched: [],
  });

  function showPreview(preview: HomeworkPreview | null): void {
    if (!preview) return;
    setPreview(preview);
    onSelect(preview.assignments[0]);
  }

  return (
    <Card>
      <SubmitButton
        label="Upload a gradebook file"
        icon="cloud-upload-outline"
        variant="neutral"
        isCompact
        write={upload}
        onPress={() => upload.mutate(classId, { onSuccess: showPreview })}
      />
      <Hint isCentered>CSV, TSV or XLSX. It only fills in the ticks below.</Hint>
      {assignments.length > 1 && (
        <Picker
          label="Assignment in the file"
          hint={`The file has ${assignments.length}. Check and pay one at a time.`}
          options={assignments.map(({ name }) => ({ value: name, label: name }))}
          value={selected?.name}
          onChange={(name) => onSelect(assignments.find((assignment) => assignment.name === name))}
        />
      )}
      {selected?.students.some(({ status }) => status === 'marked') && (
        <ListRow
          icon="warning-outline"
          tone="warning"
          title="A mark doesn't prove it was on time"
          subtitle="Untick anyone who handed it in late."
        />
      )}
      {unmatched.length > 0 && (
        <ListRow
          icon="help-circle-outline"
          tone="warning"
          title={`${formatCount(unmatched.length, 'address', 'addresses')} not in this class`}
          subtitle={
            unmatched.slice(0, MAX_LISTED_EMAILS).join(', ') +
            (unmatched.length > MAX_LISTED_EMAILS ? ', …' : '')
          }
        />
      )}
    </Card>
  );
}
