import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { RosterMember } from '../../../contract/classes';
import { isolateName } from '../../format/names';
import { useRemoveMember } from '../../hooks/useClasses';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { PersonRow } from '../people/ProfileLink';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/Confirmation';
import { Hint } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { StatusMessage } from '../ui/StatusMessage';

const MIN_WINDOW_WIDTH_FOR_COLUMNS = 1150;

const POINT_COLUMNS = [
  { key: 'kudos', label: 'Kudos' },
  { key: 'props', label: 'Props' },
  { key: 'total', label: 'Total' },
] as const;

type Props = { classId: string; students: RosterMember[] };

/** The class's active students, highest total first. */
export function StudentTable({ classId, students }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = width / fontScale >= MIN_WINDOW_WIDTH_FOR_COLUMNS;
  const [studentToRemove, setStudentToRemove] = useState<RosterMember | null>(null);

  return (
    <>
      <Card hasDividers>
        {students.length === 0 && (
          <StatusMessage
            icon="people-outline"
            title="No students yet"
            message="Show the class code. Requests to join appear here."
          />
        )}
        {students.length > 0 && hasColumns && <ColumnHeadings />}
        {[...students]
          .sort((a, b) => b.total - a.total)
          .map((student) => (
            <Row key={student.userId} gap={0}>
              <Column fills>
                <PersonRow
                  person={student}
                  subtitle={
                    hasColumns
                      ? undefined
                      : `${student.total} pts · ${student.kudos} Kudos · ${student.props} Props`
                  }
                />
              </Column>
              {hasColumns &&
                POINT_COLUMNS.map(({ key }) => (
                  <AppText
                    key={key}
                    variant={key === 'total' ? 'label' : 'body'}
                    style={styles.numberCell}
                  >
                    {student[key]}
                  </AppText>
                ))}
              <IconButton
                icon="person-remove-outline"
                variant="plain"
                label={`Remove ${student.displayName}`}
                onPress={() => setStudentToRemove(student)}
              />
            </Row>
          ))}
      </Card>
      {studentToRemove && (
        <RemovalSheet
          classId={classId}
          student={studentToRemove}
          onClose={() => setStudentToRemove(null)}
        />
      )}
    </>
  );
}

function ColumnHeadings(): ReactNode {
  return (
    <Row gap={0} style={styles.headings}>
      <Column fills>
        <Hint>Student</Hint>
      </Column>
      {POINT_COLUMNS.map(({ label }) => (
        <AppText key={label} variant="caption" tone="quiet" style={styles.numberCell}>
          {label}
        </AppText>
      ))}
    </Row>
  );
}

function RemovalSheet({
  classId,
  student,
  onClose,
}: {
  classId: string;
  student: RosterMember;
  onClose: () => void;
}): ReactNode {
  const removal = useRemoveMember(classId);
  return (
    <ConfirmSheet
      title={`Remove ${isolateName(student.displayName)}?`}
      message="They lose access to this class at once. Their points and inbox stay, and you can restore them."
      confirmLabel="Remove from class"
      isDestructive
      write={removal}
      onConfirm={() => removal.mutate(student.userId, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

const styles = StyleSheet.create({
  headings: { paddingRight: MIN_TOUCH_SIZE },
  numberCell: { minWidth: 76, paddingRight: 8, flexShrink: 0, textAlign: 'right' },
});
