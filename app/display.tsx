import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GoalPanel } from '../src/components/display/GoalPanel';
import { JoinPanel } from '../src/components/display/JoinPanel';
import { NoteCarousel } from '../src/components/display/NoteCarousel';
import { ProjectedText } from '../src/components/display/ProjectedText';
import { IconButton } from '../src/components/ui/IconButton';
import { Column, Row } from '../src/components/ui/Layout';
import { QueryContent } from '../src/components/ui/QueryContent';
import { ScreenFrame, useContentLayout } from '../src/components/ui/ScreenFrame';
import { leaveScreen } from '../src/components/ui/ScreenHeader';
import { useScreenWakeLock } from '../src/device/useScreenWakeLock';
import { useCurrentClass } from '../src/hooks/useAccount';
import { useClassSummary } from '../src/hooks/useClasses';
import { useDisplayNotes } from '../src/hooks/useDisplay';
import { useLeaderboard } from '../src/hooks/useLeaderboard';
import { GUTTER } from '../src/theme/metrics';
import { useIsWide } from '../src/theme/useIsWide';

/** The projector screen. The whole class sees it, so it holds nothing that only staff may see. */
export default function DisplayRoute(): ReactNode {
  const { id: classId, name } = useCurrentClass();
  const goal = useLeaderboard(classId).data?.goal;
  const isWide = useIsWide();
  const { bottomInset } = useContentLayout();
  useScreenWakeLock();

  return (
    <ScreenFrame title="Class display">
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomInset + 4 }]}>
        <Row spreads>
          <ProjectedText variant="title" headingLevel={1}>
            {name}
          </ProjectedText>
          <IconButton icon="close" label="Close the display" onPress={leaveScreen} />
        </Row>
        <View style={[styles.panels, isWide && styles.widePanels]}>
          <Column style={isWide && styles.joinColumn}>
            <QueryContent query={useClassSummary(classId)}>
              {(summary) => <JoinPanel summary={summary} />}
            </QueryContent>
          </Column>
          <Column gap={GUTTER} style={isWide && styles.notesColumn}>
            {goal && <GoalPanel goal={goal} />}
            <QueryContent query={useDisplayNotes(classId)}>
              {({ items }) => <NoteCarousel notes={items} />}
            </QueryContent>
          </Column>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: GUTTER, gap: 16 },
  panels: { flexGrow: 1, gap: GUTTER },
  widePanels: { flexDirection: 'row' },
  joinColumn: { flex: 3 },
  notesColumn: { flex: 5 },
});
