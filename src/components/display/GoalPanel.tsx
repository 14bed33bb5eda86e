import type { ReactNode } from 'react';

import { isGoalReached, type ClassGoal } from '../../../contract/leaderboard';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { ProjectedText, useProjectorScale } from './ProjectedText';

export function GoalPanel({ goal }: { goal: ClassGoal }): ReactNode {
  const scale = useProjectorScale();
  const tone = isGoalReached(goal) ? 'success' : 'link';
  return (
    <Card style={{ padding: 16 * scale }}>
      <Row spreads wraps>
        <ProjectedText variant="heading">
          {isGoalReached(goal) ? `We did it! ${goal.reward}` : goal.reward}
        </ProjectedText>
        <ProjectedText variant="heading" tone={tone}>
          {goal.currentPoints} of {goal.targetPoints} pts
        </ProjectedText>
      </Row>
      <ProgressBar
        segments={[{ value: goal.currentPoints, tone }]}
        max={goal.targetPoints}
        height={14 * scale}
      />
    </Card>
  );
}
