import { memo, type ReactNode } from 'react';

import { ConsoleClassSwitcher } from '../../src/components/classes/ClassSwitcher';
import { openDestination, splitDestinations } from '../../src/components/navigation/destinations';
import { Card } from '../../src/components/ui/Card';
import { ListRow } from '../../src/components/ui/ListRow';
import { Screen } from '../../src/components/ui/Screen';
import { useViewer } from '../../src/hooks/useAccount';

/** The staff destinations that do not fit in a phone's tab bar. */
export default memo(function MoreRoute(): ReactNode {
  const viewer = useViewer();
  return (
    <Screen title="More" subtitle={viewer.account?.school?.name}>
      <ConsoleClassSwitcher />
      <Card hasDividers>
        {splitDestinations(viewer).overflow.map((destination) => (
          <ListRow
            key={destination.path}
            icon={`${destination.icon}-outline`}
            title={destination.label}
            onPress={() => openDestination(destination)}
          />
        ))}
      </Card>
    </Screen>
  );
});
