import type { ReactNode } from 'react';

import type { ReportReason } from '../../../contract/enums';
import { formatDateTime } from '../../format/dates';
import { useAccount } from '../../hooks/useAccount';
import { InfoCard } from '../ui/ListRow';

const REASON_PHRASES: Record<ReportReason, string> = {
  bullying: 'bullying',
  inappropriate: 'inappropriate content',
  spam: 'spam',
  other: 'breaking the class rules',
};

/** Renders nothing unless the viewer is suspended. */
export function SuspensionNotice(): ReactNode {
  const { suspension } = useAccount().user;
  if (!suspension) return null;
  return (
    <InfoCard
      icon="pause-circle-outline"
      tone="danger"
      title={`Suspended until ${formatDateTime(suspension.until)}`}
      subtitle={`A moderator suspended you for ${REASON_PHRASES[suspension.reason]}. You can still read, but not post, send or buy.`}
    />
  );
}
