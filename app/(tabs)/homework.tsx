import { memo, type ReactNode } from 'react';

import { ConsoleClassSwitcher } from '../../src/components/classes/ClassSwitcher';
import { CourseLinkCard } from '../../src/components/homework/CourseLinkCard';
import { TermExportRows } from '../../src/components/homework/ExportButton';
import { HomeworkActionCard } from '../../src/components/homework/HomeworkActionCard';
import { HomeworkHistory } from '../../src/components/homework/HomeworkHistory';
import { Card } from '../../src/components/ui/Card';
import { SplitColumns } from '../../src/components/ui/Layout';
import { QueryContent } from '../../src/components/ui/QueryContent';
import { Screen } from '../../src/components/ui/Screen';
import { useAccount, useCurrentClass } from '../../src/hooks/useAccount';
import { useHomeworkOverview } from '../../src/hooks/useHomework';

export default memo(function HomeworkRoute(): ReactNode {
  const currentClass = useCurrentClass();
  const classId = currentClass.id;

  return (
    <Screen title="Homework" subtitle={useAccount().term?.name} isConsole>
      <ConsoleClassSwitcher />
      <QueryContent query={useHomeworkOverview(classId)}>
        {(overview) => (
          <SplitColumns
            key={classId}
            main={
              <>
                <HomeworkActionCard classId={classId} overview={overview} />
                <HomeworkHistory overview={overview} />
              </>
            }
            side={
              <>
                <CourseLinkCard classId={classId} overview={overview} />
                <Card title="Export to spreadsheet">
                  <TermExportRows schoolClass={currentClass} />
                </Card>
              </>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
});
