import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Award } from '../contract/awards';
import { describeAward } from '../src/components/leaderboard/PastWinners';
import { Button } from '../src/components/ui/Button';
import { Card } from '../src/components/ui/Card';
import { ConfirmButton } from '../src/components/ui/ConfirmButton';
import { ActionRow, ListRow } from '../src/components/ui/ListRow';
import { ListScreen } from '../src/components/ui/ListScreen';
import { StatusMessage } from '../src/components/ui/StatusMessage';
import { useAwards, useDeleteAward } from '../src/hooks/useAwards';

export default function AwardsRoute(): ReactNode {
  return (
    <ListScreen
      title="Awards"
      exit="back"
      list={useAwards()}
      renderItem={({ item }) => <AwardCard award={item} />}
      emptyState={
        <StatusMessage
          icon="ribbon-outline"
          title="No awards yet"
          message="They are optional. Each one shows under Past winners on its class's leaderboard."
        />
      }
    >
      <Button label="Give an award" icon="ribbon" onPress={() => router.push('/give-award')} />
    </ListScreen>
  );
}

function AwardCard({ award }: { award: Award }): ReactNode {
  const removeButton = (
    <ConfirmButton
      label="Remove"
      accessibleName={`Remove award of ${award.displayName}`}
      title="Remove this award?"
      message="It no longer shows under Past winners."
      confirmLabel="Remove award"
      write={useDeleteAward()}
      input={award.id}
    />
  );
  return (
    <Card>
      <ActionRow actions={removeButton}>
        <ListRow
          icon="ribbon"
          tone="warning"
          title={describeAward(award)}
          subtitle={`${award.className} · ${award.prize}`}
        />
      </ActionRow>
    </Card>
  );
}
