import { useNavigation } from 'expo-router';
import {
  CommonActions,
  usePreventRemove,
  type NavigationAction,
} from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useBrowserExitGuard } from '../../hooks/useBrowserExitGuard';
import { DISCARD_TITLE, DiscardPrompt } from './DiscardPrompt';
import { Sheet } from './Sheet';

type Props = { hasChanges: boolean; isSaved?: boolean; onSaved?: () => void };

/** Asks before a form screen with unsaved changes is left, and leaves it once it is saved. */
export function FormExitGuard({ hasChanges, isSaved, onSaved }: Props): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const canLeave = isSaved || isDiscarded;
  const isGuarding = hasChanges && !canLeave;
  usePreventRemove(isGuarding, ({ data }) => setBlockedAction(data.action));
  useBrowserExitGuard(isGuarding, () => setBlockedAction(CommonActions.goBack()));

  // Runs after the render that lifts the guard and unmounts the sheet.
  const leaveScreen = useEffectEvent(() => {
    if (isSaved) onSaved?.();
    else if (blockedAction) navigation.dispatch(blockedAction);
  });
  useEffect(() => {
    if (canLeave) leaveScreen();
  }, [canLeave]);

  if (!blockedAction || canLeave) return null;
  return (
    <Sheet title={DISCARD_TITLE} onClose={() => setBlockedAction(null)}>
      <DiscardPrompt onKeep={() => setBlockedAction(null)} onDiscard={() => setIsDiscarded(true)} />
    </Sheet>
  );
}
