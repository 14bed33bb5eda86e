import type { ReactNode } from 'react';

import type { RosterMember } from '../../../contract/classes';
import { useDecideMembers } from '../../hooks/useClasses';
import { FramedAvatar } from '../people/FramedAvatar';
import { WriteButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { ActionRow, ListRow } from '../ui/ListRow';

type Props = { classId: string; members: RosterMember[] };

const DECISION_BUTTONS = {
  'Approve all': { decision: 'approve', variant: 'primary' },
  Approve: { decision: 'approve', variant: 'success' },
  Restore: { decision: 'approve', variant: 'neutral' },
  Reject: { decision: 'reject', variant: 'neutral' },
} as const;

type DecisionLabel = keyof typeof DECISION_BUTTONS;

export function JoinRequestsCard({ classId, members }: Props): ReactNode {
  const pending = members.filter(({ status }) => status === 'pending');
  if (pending.length === 0) return null;
  return (
    <Card
      title="Waiting to join"
      hasDividers
      action={<DecisionButton label="Approve all" classId={classId} members={pending} />}
    >
      {pending.map((member) => (
        <DecisionRow
          key={member.userId}
          classId={classId}
          member={member}
          labels={['Reject', 'Approve']}
        />
      ))}
    </Card>
  );
}

export function RemovedMembersCard({ classId, members }: Props): ReactNode {
  const removed = members.filter(({ status }) => status === 'removed');
  if (removed.length === 0) return null;
  return (
    <Card title="Removed" hasDividers>
      {removed.map((member) => (
        <DecisionRow key={member.userId} classId={classId} member={member} labels={['Restore']} />
      ))}
    </Card>
  );
}

function DecisionRow({
  classId,
  member,
  labels,
}: {
  classId: string;
  member: RosterMember;
  labels: DecisionLabel[];
}): ReactNode {
  const buttons = labels.map((label) => (
    <DecisionButton
      key={label}
      label={label}
      accessibleName={`${label} ${member.displayName}`}
      classId={classId}
      members={[member]}
    />
  ));
  return (
    <ActionRow actions={buttons}>
      <ListRow
        leading={<FramedAvatar person={member} size={40} />}
        title={member.displayName}
        subtitle={member.email}
      />
    </ActionRow>
  );
}

function DecisionButton({
  label,
  accessibleName,
  classId,
  members,
}: Props & { label: DecisionLabel; accessibleName?: string }): ReactNode {
  const decide = useDecideMembers(classId);
  const { decision, variant } = DECISION_BUTTONS[label];
  return (
    <WriteButton
      label={label}
      accessibleName={accessibleName}
      variant={variant}
      isCompact
      isBusy={decide.isPending}
      onPress={() => decide.mutate({ decision, userIds: members.map(({ userId }) => userId) })}
    />
  );
}
