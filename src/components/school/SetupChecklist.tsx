import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { SchoolOverview } from '../../../contract/schools';
import { useAccount } from '../../hooks/useAccount';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

/** The first-run steps. It disappears once all are done. */
export function SetupChecklist({ overview }: { overview: SchoolOverview }): ReactNode {
  const { school } = useAccount();
  const hasClass = overview.classCount > 0;
  const steps = [
    { title: 'Appoint a teacher', isDone: overview.teacherCount > 0, path: '/staff' },
    { title: 'Create a class', isDone: hasClass, path: '/create-class' },
    {
      title: 'Show the code and approve students',
      isDone: overview.studentCount > 0,
      path: hasClass ? '/roster' : '/create-class',
    },
    {
      title: 'Name a safeguarding contact',
      isDone: Boolean(school?.safeguardingContact),
      path: '/school-details',
    },
    { title: 'Appoint a moderator', isDone: overview.moderatorCount > 0, path: '/staff' },
  ];
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <Card
      title="Get started"
      action={<Tag label={`${doneCount} of ${steps.length} done`} />}
      hasDividers
    >
      {steps.map(({ title, isDone, path }) =>
        isDone ? (
          <ListRow key={title} icon="checkmark" tone="success" title={title} subtitle="Done" />
        ) : (
          <ListRow
            key={title}
            icon="ellipse-outline"
            title={title}
            onPress={() => router.navigate(path)}
          />
        ),
      )}
    </Card>
  );
}
