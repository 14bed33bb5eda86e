import type { ReactNode } from 'react';

import { ConsoleClassSwitcher } from '../../src/components/classes/ClassSwitcher';
import { FeedScreen } from '../../src/components/feed/FeedScreen';

export default function TeacherFeedRoute(): ReactNode {
  return (
    <FeedScreen title="Feed" subtitle="What the whole class can see">
      <ConsoleClassSwitcher />
    </FeedScreen>
  );
}
