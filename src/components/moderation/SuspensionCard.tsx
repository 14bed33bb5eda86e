import type { ReactNode } from 'react';

import type { ActiveSuspension } from '../../../contract/moderation';
import { WORDING } from '../../../contract/wording';
import { formatDateTime } from '../../format/dates';
import { capitalizeWord } from '../../format/names';
import { useLiftSuspension } from '../../hooks/useModeration';
import { FramedAvatar } from '../people/FramedAvatar';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/ConfirmButton';
import { ActionRow, ListRow } from '../ui/ListRow';

export function SuspensionCard({
  suspension: { id, person, reason, until },
}: {
  suspension: ActiveSuspension;
}): ReactNode {
  const name = person?.displayName ?? WORDING.formerStudent;
  const liftButton = (
    <ConfirmButton
      label="Lift"
      accessibleName={`Lift suspension of ${name}`}
      title="Lift this suspension?"
      message="They can post, send and buy again at once. What was hidden stays hidden."
      confirmLabel="Lift suspension"
      write={useLiftSuspension()}
      input={id}
    />
  );

  return (
    <Card>
      <ActionRow actions={liftButton}>
        <ListRow
          leading={<FramedAvatar person={person} size={40} />}
          title={name}
          subtitle={`${capitalizeWord(reason)} · until ${formatDateTime(until)}`}
        />
      </ActionRow>
    </Card>
  );
}
