import type { ReactNode } from 'react';

import { PersonRow } from '../src/components/people/ProfileLink';
import { Card } from '../src/components/ui/Card';
import { Icon } from '../src/components/ui/Icon';
import { QueryContent } from '../src/components/ui/QueryContent';
import { Screen } from '../src/components/ui/Screen';
import { StatusMessage } from '../src/components/ui/StatusMessage';
import { useCurrentClass } from '../src/hooks/useAccount';
import { useClassmates } from '../src/hooks/useClasses';

export default function ClassmatesRoute(): ReactNode {
  const { id, name } = useCurrentClass();
  const classmatesQuery = useClassmates(id);

  return (
    <Screen title="Classmates" subtitle={name} exit="back">
      <QueryContent query={classmatesQuery}>
        {({ items }) => (
          <Card hasDividers>
            {items.length === 0 && (
              <StatusMessage
                icon="people-outline"
                title="You're the first one here"
                message="Classmates appear once your teacher lets them in."
              />
            )}
            {items.map((person) => (
              <PersonRow
                key={person.userId}
                person={person}
                trailing={<Icon name="chevron-forward" tone="quiet" />}
              />
            ))}
          </Card>
        )}
      </QueryContent>
    </Screen>
  );
}
