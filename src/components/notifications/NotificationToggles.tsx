import type { ReactNode } from 'react';

import { NOTIFICATION_KINDS, type NotificationKind } from '../../../contract/enums';
import { WORDING } from '../../../contract/wording';
import { useAccount } from '../../hooks/useAccount';
import { useSaveNotificationToggle } from '../../hooks/useNotificationList';
import { useIsOnline } from '../../stores/connectionStore';
import { Card } from '../ui/Card';
import { ToggleRow } from '../ui/ToggleRow';
import { NOTIFICATION_STYLES } from './notificationKinds';

const STAFF_KINDS: NotificationKind[] = ['report_resolved'];

export function NotificationToggles(): ReactNode {
  const kinds = useAccount().user.role === 'student' ? NOTIFICATION_KINDS : STAFF_KINDS;
  return (
    <Card title="Notify me when" hasDividers>
      {kinds.map((kind) => (
        <KindToggle key={kind} kind={kind} />
      ))}
    </Card>
  );
}

function KindToggle({ kind }: { kind: NotificationKind }): ReactNode {
  const isMuted = useAccount().user.mutedNotifications.includes(kind);
  const save = useSaveNotificationToggle();
  const isOnline = useIsOnline();
  const { icon, toggleLabel } = NOTIFICATION_STYLES[kind];

  return (
    <ToggleRow
      role="switch"
      icon={icon}
      title={toggleLabel}
      subtitle={isOnline ? undefined : WORDING.offlineWrite}
      isChecked={save.isPending ? save.variables.isEnabled : !isMuted}
      isDisabled={!isOnline}
      onChange={(isEnabled) => save.mutate({ kind, isEnabled })}
    />
  );
}
