import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { formatCount } from '../../contract/text';
import { ClassCodeCard } from '../../src/components/classes/ClassCodeCard';
import { ConsoleClassSwitcher } from '../../src/components/classes/ClassSwitcher';
import { ExportButton } from '../../src/components/homework/ExportButton';
import { HomeworkActionCard } from '../../src/components/homework/HomeworkActionCard';
import { OverlookedSummary } from '../../src/components/insights/RecognitionCard';
import { WeeklyNotesCard } from '../../src/components/insights/WeeklyNotesCard';
import { JoinRequestsCard, RemovedMembersCard } from '../../src/components/roster/MembershipCards';
import { StudentTable } from '../../src/components/roster/StudentTable';
import { SplitColumns } from '../../src/components/ui/Layout';
import { QueryContent } from '../../src/components/ui/QueryContent';
import { Screen } from '../../src/components/ui/Screen';
import { useAccount, useCurrentClass } from '../../src/hooks/useAccount';
import { useMembers } from '../../src/hooks/useClasses';
import { useHomeworkOverview } from '../../src/hooks/useHomework';
import { useInsights } from '../../src/hooks/useInsights';
import { useIsWide } from '../../src/theme/useIsWide';

/** The teacher's home. */
export default memo(function RosterRoute(): ReactNode {
  const { term } = useAccount();
  const currentClass = useCurrentClass();
  const classId = currentClass.id;
  const homework = useHomeworkOverview(classId).data;
  const insights = useInsights(classId).data;
  const isWide = useIsWide();
  const membersQuery = useMembers(classId);
  const students = membersQuery.data?.items.filter(({ status }) => status === 'active');
  const codeCard = <ClassCodeCard classId={classId} />;

  return (
    <Screen
      title="Roster"
      subtitle={
        students ? `${term?.name} · ${formatCount(students.length, 'student')}` : term?.name
      }
      action={<ExportButton schoolClass={currentClass} />}
      isConsole
    >
      <ConsoleClassSwitcher />
      {!isWide && codeCard}
      <SplitColumns
        main={
          <QueryContent query={membersQuery}>
            {({ items }) => (
              <>
                <JoinRequestsCard classId={classId} members={items} />
                <StudentTable classId={classId} students={students ?? []} />
                <RemovedMembersCard classId={classId} members={items} />
              </>
            )}
          </QueryContent>
        }
        side={
          <>
            {isWide && codeCard}
            {homework && <HomeworkActionCard key={classId} classId={classId} overview={homework} />}
            {insights && (
              <WeeklyNotesCard weeks={insights.weeks}>
                <OverlookedSummary
                  count={insights.overlooked.length}
                  onPress={() => router.navigate('/insights')}
                />
              </WeeklyNotesCard>
            )}
          </>
        }
      />
    </Screen>
  );
});
