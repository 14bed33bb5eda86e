import type { ReactNode } from 'react';

import type { Insights } from '../../../contract/insights';
import { formatPointSources } from '../../format/points';
import { PersonRow } from '../people/ProfileLink';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Tag } from '../ui/Tag';

const SOURCES = [
  { key: 'homework', label: 'Homework', tone: 'success' },
  { key: 'notes', label: 'Notes', tone: 'link' },
  { key: 'props', label: 'Props', tone: 'danger' },
] as const;

export function PointSourcesCard({ students }: Pick<Insights, 'students'>): ReactNode {
  const maxTotal = Math.max(
    1,
    ...students.map(({ sources }) => sources.homework + sources.notes + sources.props),
  );
  return (
    <Card title="Where points came from">
      <Row wraps gap={8}>
        {SOURCES.map(({ label, tone }) => (
          <Tag key={label} label={label} tone={tone} icon="ellipse" />
        ))}
      </Row>
      {students.length === 0 && <Hint>Approve students on the roster to see them here.</Hint>}
      {students.map((student) => (
        <Column key={student.userId} gap={4}>
          <PersonRow person={student} subtitle={formatPointSources(student.sources)} />
          <ProgressBar
            segments={SOURCES.map(({ key, tone }) => ({ value: student.sources[key], tone }))}
            max={maxTotal}
            height={8}
          />
        </Column>
      ))}
    </Card>
  );
}
