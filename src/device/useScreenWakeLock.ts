import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

/** Keeps the screen on while mounted. A browser may deny the lock, and the screen then just sleeps. */
export function useScreenWakeLock(): void {
  useEffect(() => {
    const activation = activateKeepAwakeAsync();
    activation.catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake()).catch(() => undefined);
  }, []);
}
