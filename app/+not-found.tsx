import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../src/components/ui/Button';
import { Screen } from '../src/components/ui/Screen';
import { StatusMessage } from '../src/components/ui/StatusMessage';

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen title="Page not found" exit="back">
      <StatusMessage
        icon="compass-outline"
        title="There's nothing here"
        message="The link may be old or mistyped."
      >
        <Button label="Go home" onPress={() => router.replace('/')} />
      </StatusMessage>
    </Screen>
  );
}
