import type { ReactNode } from 'react';

import { formatCount } from '../../../contract/text';
import { WORDING } from '../../../contract/wording';
import { useAccount, useCurrentClass } from '../../hooks/useAccount';
import { useLeaderboard } from '../../hooks/useLeaderboard';
import { AppText } from '../ui/AppText';
import { GradientCard } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';

/** The student's points and rank in the current class, and their coins. */
export function PointsCard(): ReactNode {
  const { term, balance } = useAccount();
  const standing = useLeaderboard(useCurrentClass().id).data?.me;

  return (
    <GradientCard>
      <Row spreads wraps gap={8}>
        <Column gap={0} style={{ flexShrink: 1 }}>
          <AppText tone="inverse">{term?.name}</AppText>
          <AppText variant="display" tone="inverse">
            {standing?.total ?? '–'} pts
          </AppText>
        </Column>
        <Row wraps gap={8}>
          {standing && (
            <Tag
              tone="inverse"
              icon="trophy"
              label={standing.rank ? `#${standing.rank}` : WORDING.notRanked}
            />
          )}
          <Tag tone="inverse" icon="ellipse" label={formatCount(balance.coins, 'coin')} />
        </Row>
      </Row>
    </GradientCard>
  );
}
