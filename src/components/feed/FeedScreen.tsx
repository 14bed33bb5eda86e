import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import type { FeedItem, FeedSection } from '../../../contract/feed';
import { WORDING } from '../../../contract/wording';
import { useCurrentClass } from '../../hooks/useAccount';
import { useClassFeed } from '../../hooks/useClassFeed';
import { SafetySheetProvider } from '../safety/SafetySheetProvider';
import type { Choice } from '../ui/ChipGroup';
import { ListScreen } from '../ui/ListScreen';
import type { ScreenHeaderProps } from '../ui/ScreenHeader';
import { SectionTabs } from '../ui/SectionTabs';
import { StatusMessage } from '../ui/StatusMessage';
import { NoteCard } from './NoteCard';
import { TipCard } from './TipCard';

const SECTIONS: Choice<FeedSection>[] = [
  { value: 'notes', label: 'Public notes' },
  { value: 'posts', label: 'Tips & questions' },
];

type Props = ScreenHeaderProps & {
  header?: ReactNode;
  floatingButton?: ReactNode;
  children: ReactNode;
};

function renderFeedItem({ item }: { item: FeedItem }): ReactElement {
  return 'kind' in item ? <TipCard post={item} /> : <NoteCard note={item} />;
}

/** The current class's feed, below `children`. Students and teachers each add their own header. */
export function FeedScreen({ children, ...screenProps }: Props): ReactNode {
  const section: FeedSection = useLocalSearchParams().tab === 'posts' ? 'posts' : 'notes';
  const feed = useClassFeed(useCurrentClass().id, section);

  return (
    <SafetySheetProvider>
      <ListScreen
        {...screenProps}
        list={feed}
        renderItem={renderFeedItem}
        emptyState={
          <StatusMessage
            icon={section === 'notes' ? 'heart-outline' : 'bulb-outline'}
            title={WORDING.emptyFeed}
          />
        }
      >
        {children}
        <SectionTabs
          sections={SECTIONS}
          value={section}
          onChange={(tab) => router.setParams({ tab })}
        />
      </ListScreen>
    </SafetySheetProvider>
  );
}
