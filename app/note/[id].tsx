import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import type { InboxNote } from '../../contract/notes';
import { openNoteDraft } from '../../src/components/compose/openNoteDraft';
import { NoteCard } from '../../src/components/feed/NoteCard';
import { SafetySheetProvider } from '../../src/components/safety/SafetySheetProvider';
import { Button } from '../../src/components/ui/Button';
import { InfoCard } from '../../src/components/ui/ListRow';
import { QueryContent } from '../../src/components/ui/QueryContent';
import { Screen } from '../../src/components/ui/Screen';
import { useAccount } from '../../src/hooks/useAccount';
import { useMarkNoteRead, useNote } from '../../src/hooks/useNotes';
import { useIsOnline } from '../../src/stores/connectionStore';

export default function NoteRoute(): ReactNode {
  const noteQuery = useNote(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title="Note" subtitle={noteQuery.data?.className} exit="back">
      <SafetySheetProvider>
        <QueryContent query={noteQuery}>{(note) => <OpenedNote note={note} />}</QueryContent>
      </SafetySheetProvider>
    </Screen>
  );
}

function OpenedNote({ note }: { note: InboxNote }): ReactNode {
  const { user, classes } = useAccount();
  const { mutate: markRead } = useMarkNoteRead();
  const isRecipient = note.to.userId === user.id;
  const isInClass = classes.some(({ id, status }) => id === note.classId && status === 'active');
  const shouldMarkRead = useIsOnline() && isRecipient && note.readAt === null;

  useEffect(() => {
    if (shouldMarkRead) markRead(note.id);
  }, [shouldMarkRead, markRead, note.id]);

  return (
    <>
      <NoteCard note={note} />
      {note.visibility === 'private' ? (
        <InfoCard
          icon="lock-closed-outline"
          title="Private"
          subtitle="Only the two of you can read it."
        />
      ) : (
        <InfoCard icon="people-outline" title="Public" subtitle="The whole class can read it." />
      )}
      {isRecipient && isInClass && (
        <Button
          label="Send a note back"
          icon="paper-plane"
          onPress={() => openNoteDraft(note.classId, note.from.userId)}
        />
      )}
    </>
  );
}
