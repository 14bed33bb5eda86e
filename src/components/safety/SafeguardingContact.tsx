import type { ReactNode } from 'react';

import { useViewer } from '../../hooks/useAccount';
import { ListRow } from '../ui/ListRow';

/** Who to talk to: the school's own contact, once the admin has set one. */
export function SafeguardingContact(): ReactNode {
  const contact = useViewer().account?.school?.safeguardingContact;
  return (
    <ListRow
      icon="heart-outline"
      tone="danger"
      title="Need to talk to someone?"
      subtitle={contact || 'Speak to a teacher, or any adult that you trust.'}
    />
  );
}
