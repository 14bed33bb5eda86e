import type { ReactNode } from 'react';

import type { StrengthCount } from '../../../contract/profiles';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Field';
import { Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';
import { STRENGTH_DETAILS } from './strengthDetails';

export function StrengthsCard({ strengths }: { strengths: StrengthCount[] }): ReactNode {
  if (strengths.length === 0) return null;
  return (
    <Card title="Your strengths" action={<Hint>Only you see this</Hint>}>
      <Row wraps gap={8}>
        {strengths.map(({ strength, count }) => (
          <Tag
            key={strength}
            icon="sparkles"
            label={`${STRENGTH_DETAILS[strength].label} × ${count}`}
          />
        ))}
      </Row>
    </Card>
  );
}
