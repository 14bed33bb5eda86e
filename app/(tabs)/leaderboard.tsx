import { memo, type ReactNode } from 'react';

import { GoalCard } from '../../src/components/goal/GoalCard';
import { GoalEditor } from '../../src/components/goal/GoalEditor';
import { OwnStanding } from '../../src/components/leaderboard/OwnStanding';
import { PastWinners } from '../../src/components/leaderboard/PastWinners';
import { TopFive } from '../../src/components/leaderboard/TopFive';
import { QueryContent } from '../../src/components/ui/QueryContent';
import { Screen } from '../../src/components/ui/Screen';
import { Tag } from '../../src/components/ui/Tag';
import { useAccount, useCurrentClass } from '../../src/hooks/useAccount';
import { useLeaderboard } from '../../src/hooks/useLeaderboard';
import { useConnectionStore } from '../../src/stores/connectionStore';

export default memo(function LeaderboardRoute(): ReactNode {
  const { user, term } = useAccount();
  const currentClass = useCurrentClass();
  const leaderboardQuery = useLeaderboard(currentClass.id);
  const leaderboard = leaderboardQuery.data;
  const isLive = useConnectionStore((state) => state.isSocketConnected && state.isOnline);

  return (
    <Screen
      title="Leaderboard"
      subtitle={`${currentClass.name} · ${leaderboard?.termName ?? term?.name}`}
      action={isLive && <Tag label="Live" tone="success" icon="radio-outline" />}
      footer={leaderboard && user.role === 'student' && <OwnStanding standing={leaderboard.me} />}
    >
      <QueryContent query={leaderboardQuery}>{({ top }) => <TopFive entries={top} />}</QueryContent>
      <GoalCard />
      {leaderboard && user.role !== 'student' && (
        <GoalEditor classId={currentClass.id} goal={leaderboard.goal} />
      )}
      <PastWinners classId={currentClass.id} />
    </Screen>
  );
});
