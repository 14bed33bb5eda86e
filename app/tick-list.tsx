import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { Person } from '../contract/common';
import type { PreviewAssignment } from '../contract/homework';
import { TEXT_LENGTHS } from '../contract/limits';
import { POINT_VALUES } from '../contract/points';
import { findTextError, formatCount } from '../contract/text';
import { GradebookCard } from '../src/components/homework/GradebookCard';
import { PaidRow, TickRow } from '../src/components/homework/TickRow';
import { Button } from '../src/components/ui/Button';
import { Card, DividedList } from '../src/components/ui/Card';
import { Field, Hint } from '../src/components/ui/Field';
import { FormExitGuard } from '../src/components/ui/FormExitGuard';
import { QueryContent } from '../src/components/ui/QueryContent';
import { Screen } from '../src/components/ui/Screen';
import { SubmitButton } from '../src/components/ui/SubmitButton';
import { TextBox } from '../src/components/ui/TextBox';
import { formatDate } from '../src/format/dates';
import { useCurrentClass } from '../src/hooks/useAccount';
import { useClassmates } from '../src/hooks/useClasses';
import { useHomeworkOverview, usePaidAssignment, usePayTickList } from '../src/hooks/useHomework';

/** A new tick-list, or with `assignmentId` an earlier one to correct. */
export default function TickListRoute(): ReactNode {
  const classId = useCurrentClass().id;
  const { assignmentId } = useLocalSearchParams();
  const assignments = useHomeworkOverview(classId).data?.recentAssignments;
  const initialName = assignments?.find(({ id }) => id === assignmentId)?.name ?? '';
  return <TickListForm key={`${classId}:${initialName}`} initialName={initialName} />;
}

function TickListForm({ initialName }: { initialName: string }): ReactNode {
  const { id: classId, name: className } = useCurrentClass();
  const [name, setName] = useState(initialName);
  const [nameError, setNameError] = useState<string>();
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [fileAssignment, setFileAssignment] = useState<PreviewAssignment>();

  const studentsQuery = useClassmates(classId);
  const paidAssignment = usePaidAssignment(classId, name);
  const payment = usePayTickList(classId);

  const studentIds = studentsQuery.data?.items.map(({ userId }) => userId) ?? [];
  const unpaidIds = studentIds.filter((id) => !paidAssignment?.paidUserIds.includes(id));
  const payableIds = unpaidIds.filter((id) => tickedIds.includes(id));
  const areAllTicked = payableIds.length === unpaidIds.length;

  function fillFromFile(assignment: PreviewAssignment | undefined): void {
    const handedIn = assignment?.students.filter(
      ({ status }) => status === 'on_time' || status === 'marked',
    );
    setFileAssignment(assignment);
    setName(assignment?.name ?? '');
    setTickedIds(handedIn?.map(({ userId }) => userId) ?? []);
  }

  function submitList(): void {
    const message = findTextError(name, TEXT_LENGTHS.assignment);
    setNameError(message);
    if (!message)
      payment.mutate(
        { assignment: name, userIds: payableIds },
        { onSuccess: () => setTickedIds([]) },
      );
  }

  function renderStudent(student: Person): ReactNode {
    const { userId } = student;
    if (paidAssignment && !unpaidIds.includes(userId))
      return <PaidRow key={userId} student={student} assignmentId={paidAssignment.id} />;
    return (
      <TickRow
        key={userId}
        student={student}
        fileAssignment={fileAssignment}
        isTicked={tickedIds.includes(userId)}
        onChange={(isTicked) =>
          setTickedIds(isTicked ? [...tickedIds, userId] : tickedIds.filter((id) => id !== userId))
        }
      />
    );
  }

  const payLabel = `Pay ${POINT_VALUES.homeworkOnTime} Kudos to ${formatCount(payableIds.length, 'student')}`;
  return (
    <Screen
      title="Pay homework"
      subtitle={className}
      exit="back"
      footer={
        <SubmitButton
          label={payLabel}
          write={payment}
          isDisabled={payableIds.length === 0}
          onPress={submitList}
        />
      }
    >
      <GradebookCard classId={classId} selected={fileAssignment} onSelect={fillFromFile} />
      <Field
        label="Assignment"
        error={nameError}
        hint={
          paidAssignment
            ? `This name was paid on ${formatDate(paidAssignment.paidAt)}. If this is new work, change the name.`
            : undefined
        }
      >
        <TextBox
          label="Assignment"
          placeholder="Cells worksheet"
          value={name}
          isInvalid={nameError !== undefined}
          onChangeText={setName}
        />
      </Field>
      <Card
        title="Who was on time?"
        action={
          unpaidIds.length > 0 && (
            <Button
              label={areAllTicked ? 'Untick all' : 'Tick all'}
              variant="text"
              isCompact
              onPress={() => setTickedIds(areAllTicked ? [] : unpaidIds)}
            />
          )
        }
      >
        <QueryContent query={studentsQuery}>
          {({ items }) =>
            items.length > 0 ? (
              <DividedList>{items.map(renderStudent)}</DividedList>
            ) : (
              <Hint>Approve students on the roster first.</Hint>
            )
          }
        </QueryContent>
      </Card>
      <FormExitGuard hasChanges={payableIds.length > 0} />
    </Screen>
  );
}
