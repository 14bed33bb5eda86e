import type { ReactNode } from 'react';

import { isGoalReached } from '../../../contract/leaderboard';
import { useCurrentClass } from '../../hooks/useAccount';
import { useLeaderboard } from '../../hooks/useLeaderboard';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';

/** The current class's goal, live. Renders nothing if the teacher has set none. */
export function GoalCard(): ReactNode {
  const goal = useLeaderboard(useCurrentClass().id).data?.goal;
  if (!goal) return null;

  const isReached = isGoalReached(goal);
  const tone = isReached ? 'success' : 'link';
  return (
    <Card>
      <ListRow
        icon={isReached ? 'gift' : 'flag'}
        tone={tone}
        title={goal.reward}
        subtitle={`${isReached ? 'Class goal reached!' : 'Class goal ·'} ${goal.currentPoints} of ${goal.targetPoints} pts`}
      />
      <ProgressBar segments={[{ value: goal.currentPoints, tone }]} max={goal.targetPoints} />
    </Card>
  );
}
