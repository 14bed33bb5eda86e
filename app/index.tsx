import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { getHomePath, getPermissions } from '../src/components/navigation/permissions';
import { useViewer } from '../src/hooks/useAccount';
import { useSessionStore } from '../src/stores/sessionStore';

/** Sends each viewer to their own home, or a student to the class link that they came by. */
export default function IndexRoute(): ReactNode {
  const permissions = getPermissions(useViewer());
  const hasClassLink = useSessionStore((state) => state.linkedClassCode !== null);
  const isJoining = hasClassLink && permissions.isVerified && !permissions.isStaff;
  return <Redirect href={isJoining ? '/join' : getHomePath(permissions)} />;
}
