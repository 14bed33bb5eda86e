import type { ReactNode } from 'react';

import { FeedScreen } from '../../src/components/feed/FeedScreen';
import { ComposeButton } from '../../src/components/home/ComposeButton';
import { GreetingBar } from '../../src/components/home/GreetingBar';
import { PointsCard } from '../../src/components/home/PointsCard';

export default function HomeRoute(): ReactNode {
  return (
    <FeedScreen title="Home" header={<GreetingBar />} floatingButton={<ComposeButton />}>
      <PointsCard />
    </FeedScreen>
  );
}
