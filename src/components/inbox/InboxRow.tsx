import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { InboxNote } from '../../../contract/notes';
import { formatTimeAgo } from '../../format/dates';
import { isolateName } from '../../format/names';
import { useAccount } from '../../hooks/useAccount';
import { CORNERS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { FramedAvatar } from '../people/FramedAvatar';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';

export function InboxRow({ note }: { note: InboxNote }): ReactNode {
  const { link } = usePalette();
  const isSent = note.from.userId === useAccount().user.id;
  const otherPerson = isSent ? note.to : note.from;
  const isUnread = !isSent && note.visibility === 'private' && note.readAt === null;

  return (
    <Touchable
      onPress={() => router.push(`/note/${note.id}`)}
      style={{ borderRadius: CORNERS.card }}
    >
      <Card style={isUnread && { borderColor: link }}>
        <ListRow
          leading={<FramedAvatar person={otherPerson} />}
          title={isSent ? `To ${isolateName(otherPerson.displayName)}` : otherPerson.displayName}
          subtitle={`${note.className} · ${formatTimeAgo(note.createdAt)}`}
          trailing={isUnread && <Tag label="Unread" />}
        />
        <AppText numberOfLines={2} tone={isUnread ? 'text' : 'quiet'}>
          {note.body}
        </AppText>
      </Card>
    </Touchable>
  );
}
