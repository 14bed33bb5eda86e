import type { ReactNode } from 'react';

import type { Post } from '../../../contract/posts';
import { useDecidePost } from '../../hooks/usePosts';
import { WriteButton } from '../ui/Button';
import { Row } from '../ui/Layout';

const DECISIONS = [
  { decision: 'reject', label: 'Reject', variant: 'neutral' },
  { decision: 'approve', label: 'Approve', variant: 'primary' },
] as const;

export function ReviewButtons({ post }: { post: Post }): ReactNode {
  const review = useDecidePost(post.id);
  return (
    <Row wraps gap={8}>
      {DECISIONS.map(({ decision, label, variant }) => (
        <WriteButton
          key={decision}
          label={label}
          accessibleName={`${label} ${post.title}`}
          variant={variant}
          isCompact
          isBusy={review.isPending && review.variables === decision}
          onPress={() => review.mutate(decision)}
        />
      ))}
    </Row>
  );
}
