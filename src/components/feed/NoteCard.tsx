import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Person } from '../../../contract/common';
import type { Note } from '../../../contract/notes';
import { formatTimeAgo } from '../../format/dates';
import { formatFirstName } from '../../format/names';
import { useAccount } from '../../hooks/useAccount';
import { DisplayToggle } from '../display/DisplayToggle';
import { FramedAvatar } from '../people/FramedAvatar';
import { openProfile, ProfileLink } from '../people/ProfileLink';
import { SafetyMenuButton } from '../safety/SafetySheetProvider';
import { PausableGif } from '../shop/PausableGif';
import { STRENGTH_DETAILS } from '../strengths/strengthDetails';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';

type Props = { note: Note };

/** A note in full. Each name opens a profile, and so does each avatar, which is the larger target. */
export const NoteCard = memo(function NoteCard({ note }: Props): ReactNode {
  const { user } = useAccount();
  const isStaff = user.role !== 'student';
  const { from, to, classId } = note;

  function renderName(person: Person): ReactNode {
    return (
      <AppText variant="label" onPress={() => openProfile(person.userId, classId)}>
        {formatFirstName(person.displayName)}
      </AppText>
    );
  }

  return (
    <Card role="article">
      <Row gap={0}>
        <ProfileLink person={from} classId={classId}>
          <FramedAvatar person={from} />
        </ProfileLink>
        <Column gap={0} fills style={styles.names}>
          <AppText tone="quiet">
            {renderName(from)} to {renderName(to)}
          </AppText>
          <Hint>{formatTimeAgo(note.createdAt)}</Hint>
        </Column>
        <ProfileLink person={to} classId={classId} style={styles.recipient}>
          <FramedAvatar person={to} size={32} />
        </ProfileLink>
        <SafetyMenuButton
          target={{ classId, targetType: 'note', targetId: note.id }}
          author={from}
          receivedVisibility={to.userId === user.id ? note.visibility : undefined}
        />
      </Row>
      <AppText>{note.body}</AppText>
      {note.gif && <PausableGif gif={note.gif} size={132} />}
      {(note.strength || isStaff) && (
        <Row wraps spreads gap={8}>
          {note.strength && <Tag icon="sparkles" label={STRENGTH_DETAILS[note.strength].label} />}
          {isStaff && <DisplayToggle note={note} />}
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  names: { paddingLeft: 12 },
  recipient: { alignItems: 'center' },
});
