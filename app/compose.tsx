import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { FeedSection } from '../contract/feed';
import { POINT_VALUES } from '../contract/points';
import { NoteEarningHint } from '../src/components/compose/NoteEarningHint';
import { NoteFields } from '../src/components/compose/NoteFields';
import { PostFields } from '../src/components/compose/PostFields';
import { SuspensionNotice } from '../src/components/safety/SuspensionNotice';
import type { Choice } from '../src/components/ui/ChipGroup';
import { Hint } from '../src/components/ui/Field';
import { FormExitGuard } from '../src/components/ui/FormExitGuard';
import { NoticeLayer } from '../src/components/ui/NoticeLayer';
import { Screen } from '../src/components/ui/Screen';
import { SectionTabs } from '../src/components/ui/SectionTabs';
import { SubmitButton } from '../src/components/ui/SubmitButton';
import { useValidatedForm } from '../src/forms/useValidatedForm';
import { useCurrentClass } from '../src/hooks/useAccount';
import { useSendNote } from '../src/hooks/useNotes';
import { useSubmitPost } from '../src/hooks/usePosts';

const SECTIONS: Choice<FeedSection>[] = [
  { value: 'notes', label: 'Note' },
  { value: 'posts', label: 'Tip or question' },
];

/** Both forms live here, so that switching between them keeps each draft. */
export default function ComposeRoute(): ReactNode {
  const { to = '' } = useLocalSearchParams<{ to?: string }>();
  // A draft stays in the class where it was started, even if the side rail switches class.
  const [{ id: classId, name: className }] = useState(useCurrentClass());
  const [section, setSection] = useState<FeedSection>('notes');

  const noteWrite = useSendNote();
  const noteForm = useValidatedForm('newNote', {
    classId,
    toId: to,
    body: '',
    visibility: 'private',
    gifItemId: null,
    strength: null,
  });
  const postWrite = useSubmitPost();
  const postForm = useValidatedForm('newPost', { classId, kind: 'tip', title: '', body: '' });

  const { dirtyFields: noteChanges } = noteForm.formState;
  const { dirtyFields: postChanges } = postForm.formState;

  const footer =
    section === 'notes' ? (
      <>
        <NoteEarningHint control={noteForm.control} />
        <SubmitButton
          label="Send"
          icon="paper-plane"
          write={noteWrite}
          onPress={noteForm.handleSubmit((note) => noteWrite.mutate(note))}
        />
      </>
    ) : (
      <>
        <Hint isCentered>
          Earns you +{POINT_VALUES.postApproved} Props once your teacher approves it
        </Hint>
        <SubmitButton
          label="Send"
          icon="paper-plane"
          write={postWrite}
          onPress={postForm.handleSubmit((post) => postWrite.mutate(post))}
        />
      </>
    );

  return (
    <>
      <Screen title="Compose" subtitle={className} exit="close" footer={footer}>
        <SuspensionNotice />
        <SectionTabs sections={SECTIONS} value={section} onChange={setSection} />
        {section === 'notes' ? (
          <NoteFields classId={classId} form={noteForm} />
        ) : (
          <PostFields control={postForm.control} />
        )}
      </Screen>
      <NoticeLayer />
      <FormExitGuard
        hasChanges={Boolean(noteChanges.body || postChanges.title || postChanges.body)}
        isSaved={noteWrite.isSuccess || postWrite.isSuccess}
        onSaved={() => router.dismissTo({ pathname: '/home', params: { tab: section } })}
      />
    </>
  );
}
