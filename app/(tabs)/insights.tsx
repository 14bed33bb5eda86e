import { memo, type ReactNode } from 'react';

import type { Insights } from '../../contract/insights';
import { ConsoleClassSwitcher } from '../../src/components/classes/ClassSwitcher';
import { PointSourcesCard } from '../../src/components/insights/PointSourcesCard';
import { RecognitionCard } from '../../src/components/insights/RecognitionCard';
import { WeeklyNotesCard } from '../../src/components/insights/WeeklyNotesCard';
import { SplitColumns } from '../../src/components/ui/Layout';
import { QueryContent } from '../../src/components/ui/QueryContent';
import { Screen } from '../../src/components/ui/Screen';
import { useCurrentClass } from '../../src/hooks/useAccount';
import { useInsights } from '../../src/hooks/useInsights';

function renderInsights(insights: Insights): ReactNode {
  return (
    <SplitColumns
      isSideFirst
      main={<PointSourcesCard students={insights.students} />}
      side={
        <>
          <RecognitionCard insights={insights} />
          <WeeklyNotesCard weeks={insights.weeks} />
        </>
      }
    />
  );
}

export default memo(function InsightsRoute(): ReactNode {
  return (
    <Screen title="Insights" subtitle="Only staff see this" isConsole>
      <ConsoleClassSwitcher />
      <QueryContent query={useInsights(useCurrentClass().id)}>{renderInsights}</QueryContent>
    </Screen>
  );
});
