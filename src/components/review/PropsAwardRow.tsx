import type { ReactNode } from 'react';

import type { PropsAward } from '../../../contract/posts';
import { formatDay } from '../../format/dates';
import { useDecidePost } from '../../hooks/usePosts';
import { PersonRow } from '../people/ProfileLink';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/ConfirmButton';
import { ActionRow, ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

export function PropsAwardRow({ award }: { award: PropsAward }): ReactNode {
  const { post, amount, isReversed } = award;
  const context = `${award.className} · ${formatDay(award.createdAt)}`;

  const actions = (
    <>
      <Tag
        label={isReversed ? 'Taken back' : `+${amount} Props`}
        tone={isReversed ? 'warning' : 'danger'}
      />
      {post && !isReversed && <UndoButton post={post} amount={amount} />}
    </>
  );

  return (
    <Card>
      <ActionRow actions={actions}>
        {post ? (
          <PersonRow
            person={post.author}
            classId={award.classId}
            subtitle={`${post.title}\n${context}`}
          />
        ) : (
          <ListRow
            icon="shield-checkmark-outline"
            title="Name withheld"
            subtitle={`An upheld report or a deleted account\n${context}`}
          />
        )}
      </ActionRow>
    </Card>
  );
}

function UndoButton({
  post,
  amount,
}: {
  post: { id: string; title: string };
  amount: number;
}): ReactNode {
  return (
    <ConfirmButton
      label="Undo"
      accessibleName={`Undo ${post.title}`}
      title="Undo this approval?"
      message={`“${post.title}” leaves the feed, and its author loses ${amount} Props.`}
      confirmLabel="Undo approval"
      write={useDecidePost(post.id)}
      input="undo-approval"
    />
  );
}
