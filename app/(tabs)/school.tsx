import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { formatCount } from '../../contract/text';
import { AccountToolsCard } from '../../src/components/school/AccountToolsCard';
import { MailWarning, NoNextTermWarning } from '../../src/components/school/SchoolWarnings';
import { SetupChecklist } from '../../src/components/school/SetupChecklist';
import { AppText } from '../../src/components/ui/AppText';
import { Card, GradientCard } from '../../src/components/ui/Card';
import type { IconName } from '../../src/components/ui/Icon';
import { Row, SplitColumns } from '../../src/components/ui/Layout';
import { ListRow } from '../../src/components/ui/ListRow';
import { QueryContent } from '../../src/components/ui/QueryContent';
import { Screen } from '../../src/components/ui/Screen';
import { Tag } from '../../src/components/ui/Tag';
import { formatDateRange } from '../../src/format/dates';
import { useAccount } from '../../src/hooks/useAccount';
import { useSchoolOverview } from '../../src/hooks/useSchool';

const SECTIONS: { path: string; icon: IconName; title: string; subtitle: string }[] = [
  {
    path: '/staff',
    icon: 'id-card-outline',
    title: 'Staff',
    subtitle: 'Teachers, moderators and admins',
  },
  {
    path: '/classes',
    icon: 'easel-outline',
    title: 'Classes',
    subtitle: 'Names, teachers and archiving',
  },
  {
    path: '/terms',
    icon: 'calendar-outline',
    title: 'Terms',
    subtitle: 'When points and coins start fresh',
  },
  {
    path: '/awards',
    icon: 'ribbon-outline',
    title: 'Awards',
    subtitle: 'Prizes for leaderboard winners',
  },
  {
    path: '/catalogue',
    icon: 'bag-handle-outline',
    title: 'Shop catalogue',
    subtitle: 'Avatars, frames and GIFs',
  },
  {
    path: '/school-details',
    icon: 'business-outline',
    title: 'School details',
    subtitle: 'Name, time zone and safeguarding contact',
  },
];

/** The admin's home. */
export default memo(function SchoolRoute(): ReactNode {
  const { school, term } = useAccount();

  return (
    <Screen title="School" subtitle={school?.name} isConsole>
      <QueryContent query={useSchoolOverview()}>
        {(overview) => (
          <>
            <GradientCard>
              <AppText tone="inverse">{term && formatDateRange(term)}</AppText>
              <AppText variant="display" tone="inverse">
                {term?.name}
              </AppText>
              <Row wraps gap={8}>
                <Tag tone="inverse" label={formatCount(overview.studentCount, 'student')} />
                <Tag tone="inverse" label={formatCount(overview.classCount, 'class', 'classes')} />
                <Tag tone="inverse" label={formatCount(overview.teacherCount, 'teacher')} />
              </Row>
            </GradientCard>
            <MailWarning status={overview.mailStatus} />
            {!overview.hasNextTerm && <NoNextTermWarning onPress={() => router.push('/terms')} />}
            <SplitColumns
              main={
                <>
                  <SetupChecklist overview={overview} />
                  <Card title="Manage" hasDividers>
                    {SECTIONS.map(({ path, ...rowProps }) => (
                      <ListRow key={path} {...rowProps} onPress={() => router.push(path)} />
                    ))}
                  </Card>
                </>
              }
              side={<AccountToolsCard />}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
});
