import { useEffect, useState } from 'react';

import { useIsOnline } from '../stores/connectionStore';

/**
 * Loads a module that the web app's first download leaves out. Unlike React.lazy, it tries again
 * when the connection returns. `importModule` must be a constant.
 */
export function useLazyModule<Module extends object>(
  importModule: () => Promise<Module>,
  isNeeded = true,
): Module | undefined {
  const [loadedModule, setLoadedModule] = useState<Module>();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isNeeded && !loadedModule) importModule().then(setLoadedModule, () => undefined);
  }, [importModule, isNeeded, loadedModule, isOnline]);

  return loadedModule;
}
