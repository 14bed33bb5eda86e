import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { ClassSummary } from '../contract/classes';
import { formatCount } from '../contract/text';
import { ClassSheet } from '../src/components/school/ClassSheet';
import { IconButton } from '../src/components/ui/IconButton';
import { InfoCard } from '../src/components/ui/ListRow';
import { ListScreen } from '../src/components/ui/ListScreen';
import { StatusMessage } from '../src/components/ui/StatusMessage';
import { isolateName } from '../src/format/names';
import { useClasses } from '../src/hooks/useClasses';

function describeClass({ isArchived, studentCount, teachers }: ClassSummary): string {
  const teacherNames = teachers.map(({ displayName }) => isolateName(displayName)).join(', ');
  return [
    isArchived && 'Archived',
    formatCount(studentCount, 'student'),
    teacherNames || 'No teacher',
  ]
    .filter(Boolean)
    .join(' · ');
}

export default function ClassesRoute(): ReactNode {
  const [editedClass, setEditedClass] = useState<ClassSummary | null>(null);

  return (
    <>
      <ListScreen
        title="Classes"
        exit="back"
        action={
          <IconButton
            icon="add"
            label="Create a class"
            onPress={() => router.push('/create-class')}
          />
        }
        list={useClasses()}
        renderItem={({ item }) => (
          <InfoCard
            icon={item.isArchived ? 'archive-outline' : 'easel-outline'}
            title={item.name}
            subtitle={describeClass(item)}
            onPress={() => setEditedClass(item)}
          />
        )}
        emptyState={
          <StatusMessage
            icon="easel-outline"
            title="No classes yet"
            message="Teachers create their own, or you can add one with +."
          />
        }
      />
      {editedClass && <ClassSheet schoolClass={editedClass} onClose={() => setEditedClass(null)} />}
    </>
  );
}
