import { memo, useState, type ReactElement, type ReactNode } from 'react';

import type { ActiveSuspension, ReportCase } from '../../contract/moderation';
import type { ModerationSection } from '../../src/api/moderation';
import { CaseCard } from '../../src/components/moderation/CaseCard';
import { SuspensionCard } from '../../src/components/moderation/SuspensionCard';
import type { Choice } from '../../src/components/ui/ChipGroup';
import { ListScreen } from '../../src/components/ui/ListScreen';
import { SectionTabs } from '../../src/components/ui/SectionTabs';
import { StatusMessage } from '../../src/components/ui/StatusMessage';
import { useAccount } from '../../src/hooks/useAccount';
import { useModerationList } from '../../src/hooks/useModeration';

const SECTIONS: Choice<ModerationSection>[] = [
  { value: 'open', label: 'Open' },
  { value: 'history', label: 'History' },
  { value: 'suspensions', label: 'Suspensions' },
];

const EMPTY_STATES: Record<ModerationSection, ReactElement> = {
  open: (
    <StatusMessage
      icon="shield-checkmark-outline"
      tone="success"
      title="No open reports"
      message="New ones appear here as soon as they are made."
    />
  ),
  history: (
    <StatusMessage
      icon="time-outline"
      title="No decisions yet"
      message="Each closed case is listed here with who decided it."
    />
  ),
  suspensions: <StatusMessage icon="happy-outline" tone="success" title="Nobody is suspended" />,
};

function renderModerationItem({ item }: { item: ReportCase | ActiveSuspension }): ReactElement {
  return 'until' in item ? <SuspensionCard suspension={item} /> : <CaseCard reportCase={item} />;
}

/** The moderation queue. */
export default memo(function ReportsRoute(): ReactNode {
  const [section, setSection] = useState<ModerationSection>('open');
  return (
    <ListScreen
      title="Reports"
      subtitle={`${useAccount().counts.openCases} open · oldest first`}
      list={useModerationList(section)}
      renderItem={renderModerationItem}
      emptyState={EMPTY_STATES[section]}
    >
      <SectionTabs sections={SECTIONS} value={section} onChange={setSection} />
    </ListScreen>
  );
});
