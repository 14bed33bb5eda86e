import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { confirmPageUnload, interceptBrowserBack } from '../device/browserPage';

/** While `hasChanges`, a browser asks before a reload, and its Back calls `onBack` instead. */
export function useBrowserExitGuard(hasChanges: boolean, onBack: () => void): void {
  const interceptsBack = useIsFocused() && hasChanges;
  const handleBack = useEffectEvent(onBack);

  useEffect(() => (hasChanges ? confirmPageUnload() : undefined), [hasChanges]);
  useEffect(
    () => (interceptsBack ? interceptBrowserBack(() => handleBack()) : undefined),
    [interceptsBack],
  );
}
