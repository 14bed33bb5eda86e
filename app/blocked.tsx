import type { ReactNode } from 'react';

import type { Block } from '../contract/blocks';
import { WORDING } from '../contract/wording';
import { FramedAvatar } from '../src/components/people/FramedAvatar';
import { Card } from '../src/components/ui/Card';
import { ConfirmButton } from '../src/components/ui/ConfirmButton';
import { ActionRow, ListRow } from '../src/components/ui/ListRow';
import { QueryContent } from '../src/components/ui/QueryContent';
import { Screen } from '../src/components/ui/Screen';
import { StatusMessage } from '../src/components/ui/StatusMessage';
import { useBlocks, useDeleteBlock } from '../src/hooks/useModeration';

export default function BlockedRoute(): ReactNode {
  return (
    <Screen title="Blocked classmates" exit="back">
      <QueryContent query={useBlocks()}>
        {({ items }) => (
          <Card hasDividers>
            {items.length === 0 && (
              <StatusMessage
                icon="hand-left-outline"
                title="You haven't blocked anyone"
                message="To stop someone's notes, choose Block on their profile or in a note's menu."
              />
            )}
            {items.map((block) => (
              <BlockRow key={block.id} block={block} />
            ))}
          </Card>
        )}
      </QueryContent>
    </Screen>
  );
}

function BlockRow({ block: { id, person } }: { block: Block }): ReactNode {
  const name = person?.displayName ?? WORDING.formerStudent;
  const unblockButton = (
    <ConfirmButton
      label="Unblock"
      accessibleName={`Unblock ${name}`}
      title="Unblock them?"
      message="You will be able to send each other notes again."
      confirmLabel="Unblock"
      write={useDeleteBlock()}
      input={id}
    />
  );
  return (
    <ActionRow actions={unblockButton}>
      <ListRow leading={<FramedAvatar person={person} size={40} />} title={name} />
    </ActionRow>
  );
}
