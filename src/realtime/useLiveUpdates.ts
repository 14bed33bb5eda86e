import { useContext, useEffect } from 'react';

import type { Account } from '../../contract/accounts';
import { PushGatewayContext } from '../device/pushGateway';
import { useLazyModule } from '../hooks/useLazyModule';
import { useSessionStore } from '../stores/sessionStore';

function importLiveUpdates(): Promise<typeof import('./startLiveUpdates')> {
  return import('./startLiveUpdates');
}

/** Keeps a socket open, and the device registered for push, while a verified user is signed in. */
export function useLiveUpdates(account: Account | undefined): void {
  const token = useSessionStore((state) => state.token);
  const startLiveUpdates = useLazyModule(importLiveUpdates, token !== null)?.startLiveUpdates;
  const pushGateway = useContext(PushGatewayContext);
  const userId = account?.user.isAgeVerified ? account.user.id : undefined;
  const isStaff = account?.user.role !== 'student';

  useEffect(() => {
    if (!token || !userId || !startLiveUpdates) return;
    pushGateway
      ?.register(userId)
      .catch((error) => console.warn('PushGateway.register failed:', error));
    // A push gateway shows its own banner, and one event must not show two.
    return startLiveUpdates({ token, isStaff, showsNotificationToasts: !pushGateway });
  }, [token, userId, isStaff, pushGateway, startLiveUpdates]);
}
