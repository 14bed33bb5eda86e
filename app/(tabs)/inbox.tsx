import { memo, useState, type ReactElement, type ReactNode } from 'react';

import type { InboxBox, InboxNote } from '../../contract/notes';
import { InboxRow } from '../../src/components/inbox/InboxRow';
import type { Choice } from '../../src/components/ui/ChipGroup';
import { ListScreen } from '../../src/components/ui/ListScreen';
import { SectionTabs } from '../../src/components/ui/SectionTabs';
import { StatusMessage } from '../../src/components/ui/StatusMessage';
import { useInbox } from '../../src/hooks/useNotes';

const BOXES: Choice<InboxBox>[] = [
  { value: 'received', label: 'Received' },
  { value: 'sent', label: 'Sent' },
  { value: 'public', label: 'Public' },
];

const BOX_TEXTS: Record<InboxBox, { subtitle: string; emptyMessage: string }> = {
  received: {
    subtitle: 'Private notes to you',
    emptyMessage: 'Private notes from classmates arrive here. Why not send the first one?',
  },
  sent: {
    subtitle: 'Private notes from you',
    emptyMessage: 'Tap + on Home to thank someone privately.',
  },
  public: {
    subtitle: 'Public notes to you',
    emptyMessage: 'When a classmate thanks you on the feed, you can find it here too.',
  },
};

function renderNote({ item }: { item: InboxNote }): ReactElement {
  return <InboxRow note={item} />;
}

export default memo(function InboxRoute(): ReactNode {
  const [box, setBox] = useState<InboxBox>('received');
  const { subtitle, emptyMessage } = BOX_TEXTS[box];

  return (
    <ListScreen
      title="Inbox"
      subtitle={subtitle}
      list={useInbox(box)}
      renderItem={renderNote}
      emptyState={
        <StatusMessage icon="mail-open-outline" title="No notes yet" message={emptyMessage} />
      }
    >
      <SectionTabs sections={BOXES} value={box} onChange={setBox} />
    </ListScreen>
  );
});
