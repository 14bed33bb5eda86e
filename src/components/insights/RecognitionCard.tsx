import type { ReactNode } from 'react';

import type { Insights } from '../../../contract/insights';
import { OVERLOOKED_RULE } from '../../../contract/limits';
import { formatCount } from '../../../contract/text';
import { PersonRow } from '../people/ProfileLink';
import { AppText } from '../ui/AppText';
import { Card, DividedList } from '../ui/Card';
import { Hint } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';

export function OverlookedSummary({
  count,
  onPress,
}: {
  count: number;
  onPress?: () => void;
}): ReactNode {
  if (count === 0)
    return <ListRow icon="heart" tone="success" title="Nobody is overlooked" onPress={onPress} />;
  return (
    <ListRow
      icon="heart-outline"
      tone="warning"
      title={`${formatCount(count, 'student')} overlooked`}
      subtitle={`No public note in ${OVERLOOKED_RULE.windowDays} days`}
      onPress={onPress}
    />
  );
}

export function RecognitionCard({
  insights: { recognisedCount, students, overlooked },
}: {
  insights: Insights;
}): ReactNode {
  const percentage = Math.round((100 * recognisedCount) / Math.max(1, students.length));
  return (
    <Card title="Share of the class recognised">
      <AppText variant="display" tone="link">
        {percentage}%
      </AppText>
      <ProgressBar segments={[{ value: percentage, tone: 'link' }]} max={100} />
      <Hint>
        {recognisedCount} of {formatCount(students.length, 'student')} got a public note in the last{' '}
        {OVERLOOKED_RULE.windowDays} days.
      </Hint>
      <DividedList>
        <OverlookedSummary count={overlooked.length} />
        {overlooked.map((person) => (
          <PersonRow key={person.userId} person={person} />
        ))}
      </DividedList>
    </Card>
  );
}
