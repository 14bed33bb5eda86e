import { memo, useState, type ReactElement, type ReactNode } from 'react';

import { POINT_VALUES } from '../../contract/points';
import type { Post, PropsAward } from '../../contract/posts';
import { TipCard } from '../../src/components/feed/TipCard';
import { PropsAwardRow } from '../../src/components/review/PropsAwardRow';
import { ReviewButtons } from '../../src/components/review/ReviewButtons';
import { SafetySheetProvider } from '../../src/components/safety/SafetySheetProvider';
import type { Choice } from '../../src/components/ui/ChipGroup';
import { ListScreen } from '../../src/components/ui/ListScreen';
import { SectionTabs } from '../../src/components/ui/SectionTabs';
import { StatusMessage } from '../../src/components/ui/StatusMessage';
import { useReviewList, type ReviewSection } from '../../src/hooks/usePosts';

const SECTIONS: Choice<ReviewSection>[] = [
  { value: 'pending', label: 'Waiting' },
  { value: 'props', label: 'Props awarded' },
];

const EMPTY_STATES: Record<ReviewSection, ReactElement> = {
  pending: (
    <StatusMessage
      icon="checkmark-done"
      tone="success"
      title="Nothing to approve"
      message="New tips and questions from all your classes arrive here."
    />
  ),
  props: (
    <StatusMessage
      icon="bulb-outline"
      title="No Props awarded yet"
      message={`Each post that you approve pays its author ${POINT_VALUES.postApproved} Props.`}
    />
  ),
};

function renderReviewItem({ item }: { item: Post | PropsAward }): ReactElement {
  if ('amount' in item) return <PropsAwardRow award={item} />;
  return <TipCard post={item} reviewActions={<ReviewButtons post={item} />} />;
}

export default memo(function TipsRoute(): ReactNode {
  const [section, setSection] = useState<ReviewSection>('pending');
  return (
    <SafetySheetProvider>
      <ListScreen
        title="Tips to approve"
        subtitle="All your classes · approve original work"
        list={useReviewList(section)}
        renderItem={renderReviewItem}
        emptyState={EMPTY_STATES[section]}
      >
        <SectionTabs sections={SECTIONS} value={section} onChange={setSection} />
      </ListScreen>
    </SafetySheetProvider>
  );
});
