import { memo, type ReactNode } from 'react';

import { FeedScreen } from '../../src/components/feed/FeedScreen';
import { GoalCard } from '../../src/components/goal/GoalCard';
import { ComposeButton } from '../../src/components/home/ComposeButton';
import { GreetingBar } from '../../src/components/home/GreetingBar';
import { PointsCard } from '../../src/components/home/PointsCard';
import { SuspensionNotice } from '../../src/components/safety/SuspensionNotice';

export default memo(function HomeRoute(): ReactNode {
  return (
    <FeedScreen title="Home" header={<GreetingBar />} floatingButton={<ComposeButton />}>
      <SuspensionNotice />
      <PointsCard />
      <GoalCard />
    </FeedScreen>
  );
});
