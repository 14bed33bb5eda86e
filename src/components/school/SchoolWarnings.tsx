import type { ReactNode } from 'react';

import type { MailStatus } from '../../../contract/schools';
import { useAccount } from '../../hooks/useAccount';
import { InfoCard } from '../ui/ListRow';

export function MailWarning({ status }: { status: MailStatus }): ReactNode {
  if (status === 'ok') return null;
  return (
    <InfoCard
      icon="mail-unread-outline"
      tone="warning"
      title={status === 'failing' ? "E-mail isn't getting through" : "E-mail isn't set up"}
      subtitle="Everything else works, but moderators see new reports only in the app. Ask your IT staff to check the mail settings."
    />
  );
}

export function NoNextTermWarning({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <InfoCard
      icon="calendar-outline"
      tone="warning"
      title="There is no next term"
      subtitle={`${useAccount().term?.name} carries on, with its points and coins, until you add one.`}
      onPress={onPress}
    />
  );
}
