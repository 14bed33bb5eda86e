import type { ReactNode } from 'react';

import type { Award } from '../../../contract/awards';
import { isolateName } from '../../format/names';
import { useAwards } from '../../hooks/useAwards';
import { openProfile } from '../people/ProfileLink';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function describeAward({ displayName, rank, termName }: Award): string {
  return `${isolateName(displayName)} · #${rank} in ${termName}`;
}

export function PastWinners({ classId }: { classId: string }): ReactNode {
  const { data: awards = [], hasNextPage, fetchNextPage } = useAwards(classId);
  if (awards.length === 0) return null;

  function renderAward(award: Award): ReactNode {
    const { id, userId, prize } = award;
    const onPress = userId ? () => openProfile(userId) : undefined;
    return (
      <ListRow
        key={id}
        icon="ribbon"
        tone="warning"
        title={describeAward(award)}
        subtitle={prize}
        trailing={null}
        onPress={onPress}
      />
    );
  }

  return (
    <Card title="Past winners" hasDividers>
      {awards.map(renderAward)}
      {hasNextPage && <Button label="Show more" variant="text" isCompact onPress={fetchNextPage} />}
    </Card>
  );
}
