import moment from 'moment';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeekCount } from '../../../contract/insights';
import { formatCount } from '../../../contract/text';
import { GRADIENT_COLORS } from '../../theme/colors';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Field';
import { Column, Row } from '../ui/Layout';

const MAX_BAR_HEIGHT = 116;
const MIN_BAR_HEIGHT = 3;

function formatWeek({ startDate }: WeekCount): string {
  return moment(startDate).format('D MMM');
}

export function WeeklyNotesCard({
  weeks,
  children,
}: {
  weeks: WeekCount[];
  children?: ReactNode;
}): ReactNode {
  const maxCount = Math.max(1, ...weeks.map(({ noteCount }) => noteCount));
  const description = weeks
    .map((week) => `Week of ${formatWeek(week)}: ${formatCount(week.noteCount, 'note')}.`)
    .join(' ');

  return (
    <Card title="Notes each week">
      <Row accessible role="img" aria-label={description} gap={8} style={styles.chart}>
        {weeks.map((week) => (
          <Column key={week.startDate} gap={4} fills>
            <Hint isCentered>{week.noteCount}</Hint>
            <View
              style={[
                styles.weekBar,
                { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * week.noteCount) / maxCount) },
              ]}
            />
            <Hint isCentered>{formatWeek(week).replace(' ', '\n')}</Hint>
          </Column>
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-end' },
  weekBar: { borderRadius: 8, backgroundColor: GRADIENT_COLORS[0] },
});
