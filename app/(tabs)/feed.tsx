import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ConsoleClassSwitcher } from '../../src/components/classes/ClassSwitcher';
import { FeedScreen } from '../../src/components/feed/FeedScreen';
import { Button } from '../../src/components/ui/Button';

export default memo(function TeacherFeedRoute(): ReactNode {
  return (
    <FeedScreen
      title="Feed"
      subtitle="What the class can see"
      action={
        <Button
          label="Class display"
          icon="tv-outline"
          isCompact
          onPress={() => router.push('/display')}
        />
      }
    >
      <ConsoleClassSwitcher />
    </FeedScreen>
  );
});
