import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';

export const DISCARD_TITLE = 'Discard your changes?';

type Props = { onKeep: () => void; onDiscard: () => void };

export function DiscardPrompt({ onKeep, onDiscard }: Props): ReactNode {
  return (
    <Column>
      <AppText tone="quiet">What you entered has not been saved.</AppText>
      <Button label="Keep editing" onPress={onKeep} />
      <Button label="Discard" variant="danger" onPress={onDiscard} />
    </Column>
  );
}
