import { memo, type ReactNode } from 'react';

import type { Post } from '../../../contract/posts';
import { formatTimeAgo } from '../../format/dates';
import { useAccount } from '../../hooks/useAccount';
import { openNoteDraft } from '../compose/openNoteDraft';
import { PersonRow } from '../people/ProfileLink';
import { SafetyMenuButton } from '../safety/SafetySheetProvider';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';

type Props = {
  post: Post;
  /** The teacher's buttons. With them, the card names the post's class. */
  reviewActions?: ReactNode;
};

/** A tip or a question. */
export const TipCard = memo(function TipCard({ post, reviewActions }: Props): ReactNode {
  const { user } = useAccount();
  const { author, kind, status } = post;
  const canAnswer = kind === 'question' && user.role === 'student' && user.id !== author.userId;
  const age = formatTimeAgo(post.createdAt);

  return (
    <Card role="article">
      <Row gap={0}>
        <Column fills>
          <PersonRow
            person={author}
            classId={post.classId}
            subtitle={reviewActions ? `${post.className} · ${age}` : age}
          />
        </Column>
        <SafetyMenuButton
          target={{ classId: post.classId, targetType: 'post', targetId: post.id }}
          author={author}
        />
      </Row>
      <Column gap={4}>
        <AppText variant="heading">{post.title}</AppText>
        <AppText>{post.body}</AppText>
      </Column>
      <Row wraps spreads gap={8}>
        {kind === 'tip' ? (
          <Tag label="Tip" icon="bulb" tone="success" />
        ) : (
          <Tag label="Question" icon="help-circle" />
        )}
        {status === 'pending' && !reviewActions && (
          <Tag label="Waiting for your teacher" icon="time" tone="warning" />
        )}
        {status === 'rejected' && <Tag label="Not approved" icon="close-circle" tone="danger" />}
        {canAnswer && (
          <Button
            label="Send note"
            icon="paper-plane-outline"
            variant="neutral"
            isCompact
            onPress={() => openNoteDraft(post.classId, author.userId)}
          />
        )}
        {reviewActions}
      </Row>
    </Card>
  );
});
