import { useState, type ReactNode } from 'react';

import { NoNextTermWarning } from '../src/components/school/SchoolWarnings';
import { TermSheet, type TermDraft } from '../src/components/school/TermSheet';
import { WriteButton } from '../src/components/ui/Button';
import { Card } from '../src/components/ui/Card';
import { Hint } from '../src/components/ui/Field';
import { ListRow } from '../src/components/ui/ListRow';
import { QueryContent } from '../src/components/ui/QueryContent';
import { Screen } from '../src/components/ui/Screen';
import { formatDateRange, suggestTermDates } from '../src/format/dates';
import { capitalizeWord } from '../src/format/names';
import { useTerms } from '../src/hooks/useSchool';

export default function TermsRoute(): ReactNode {
  const termsQuery = useTerms();
  const [draft, setDraft] = useState<TermDraft | null>(null);
  const lastTerm = termsQuery.data?.items.at(-1);
  const addTerm = (): void => setDraft({ name: '', ...suggestTermDates(lastTerm?.endDate) });

  return (
    <Screen
      title="Terms"
      exit="back"
      footer={<WriteButton label="Add a term" icon="add" onPress={addTerm} />}
    >
      {lastTerm?.phase === 'current' && <NoNextTermWarning onPress={addTerm} />}
      <QueryContent query={termsQuery}>
        {({ items }) => (
          <Card hasDividers>
            {items.map((term) => (
              <ListRow
                key={term.id}
                icon={term.phase === 'current' ? 'play' : 'calendar-outline'}
                tone={term.phase === 'current' ? 'success' : 'link'}
                title={term.name}
                subtitle={`${capitalizeWord(term.phase)} · ${formatDateRange(term)}`}
                onPress={() => setDraft(term)}
              />
            ))}
          </Card>
        )}
      </QueryContent>
      <Hint isCentered>
        A term begins by itself on its start date, and lasts through the holidays until the next one
        begins.
      </Hint>
      {draft && <TermSheet term={draft} onClose={() => setDraft(null)} />}
    </Screen>
  );
}
