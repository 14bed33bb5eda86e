import { useState, type ReactNode } from 'react';

import type { Person } from '../../../contract/common';
import type { NoteVisibility } from '../../../contract/enums';
import type { ReportTarget } from '../../../contract/moderation';
import { formatFirstName } from '../../format/names';
import { useValidatedForm } from '../../forms/useValidatedForm';
import { useAccount } from '../../hooks/useAccount';
import { useBlockUser, useFileReport } from '../../hooks/useModeration';
import { useUnpublishNote } from '../../hooks/useNotes';
import { DividedList } from '../ui/Card';
import { Confirmation } from '../ui/Confirmation';
import { FormSheet } from '../ui/FormSheet';
import { ListRow } from '../ui/ListRow';
import { SubmitButton } from '../ui/SubmitButton';
import { ReportFields } from './ReportFields';

type Step = 'menu' | 'report' | 'block' | 'unpublish';

export type SafetySubject = {
  target: ReportTarget;
  author: Person;
  /** Set when the target is a note that was sent to the viewer. */
  receivedVisibility?: NoteVisibility;
  initialStep?: Step;
};

/** Everything a user can do about someone else's content: report, block, or take it off the feed. */
export function SafetySheet({
  target,
  author,
  receivedVisibility,
  initialStep = 'menu',
  onClose,
}: SafetySubject & { onClose: () => void }): ReactNode {
  const isStudent = useAccount().user.role === 'student';
  const [step, setStep] = useState(initialStep);
  const report = useFileReport();
  const block = useBlockUser();
  const unpublish = useUnpublishNote();
  const { control, handleSubmit, formState } = useValidatedForm('newReport', {
    ...target,
    text: '',
  });

  const authorName = formatFirstName(author.displayName);
  const closeOnSuccess = { onSuccess: onClose };
  const titles: Record<Step, string> = {
    menu: `${authorName}'s ${target.targetType}`,
    report: `Report this ${target.targetType}`,
    block: `Block ${authorName}?`,
    unpublish: 'Remove from feed?',
  };

  return (
    <FormSheet
      title={titles[step]}
      hasChanges={formState.dirtyFields.text === true}
      onClose={onClose}
    >
      {step === 'menu' && (
        <DividedList>
          <ListRow
            icon="flag-outline"
            tone="danger"
            title="Report"
            onPress={() => setStep('report')}
          />
          {receivedVisibility === 'public' && (
            <ListRow
              icon="eye-off-outline"
              title="Remove from feed"
              onPress={() => setStep('unpublish')}
            />
          )}
          {isStudent && (
            <ListRow
              icon="hand-left-outline"
              title={`Block ${authorName}`}
              onPress={() => setStep('block')}
            />
          )}
        </DividedList>
      )}
      {step === 'report' && (
        <>
          <ReportFields
            control={control}
            authorName={authorName}
            isPrivateNote={receivedVisibility === 'private'}
          />
          <SubmitButton
            label="Send report"
            write={report}
            onPress={handleSubmit((values) => report.mutate(values, closeOnSuccess))}
          />
        </>
      )}
      {step === 'block' && (
        <Confirmation
          message={`Neither of you can send the other a note. ${authorName} gets no notice, and you can unblock them in Settings.`}
          confirmLabel="Block"
          isDestructive
          write={block}
          onConfirm={() => block.mutate(author.userId, closeOnSuccess)}
          onCancel={onClose}
        />
      )}
      {step === 'unpublish' && (
        <Confirmation
          message="The note becomes private and moves to your inbox. You keep your points."
          confirmLabel="Make it private"
          write={unpublish}
          onConfirm={() => unpublish.mutate(target.targetId, closeOnSuccess)}
          onCancel={onClose}
        />
      )}
    </FormSheet>
  );
}
