import type { ReactNode } from 'react';

import type { Term } from '../../../contract/schools';
import { useAccount } from '../../hooks/useAccount';
import { useExportScores } from '../../hooks/useHomework';
import { useTerms } from '../../hooks/useSchool';
import { WriteButton } from '../ui/Button';
import { ActionRow, ListRow } from '../ui/ListRow';

type Props = { schoolClass: { id: string; name: string }; term?: Term };

/** Exports a class's scores for `term`, or for the current term. */
export function ExportButton({ schoolClass, term }: Props): ReactNode {
  const currentTerm = useAccount().term;
  const scoreExport = useExportScores();
  const fileName = `${schoolClass.name} ${(term ?? currentTerm)?.name}`;

  return (
    <WriteButton
      label={term ? 'Export' : 'Export to spreadsheet'}
      accessibleName={term && `Export ${term.name}`}
      variant="neutral"
      isCompact
      isBusy={scoreExport.isPending}
      onPress={() => scoreExport.mutate({ classId: schoolClass.id, termId: term?.id, fileName })}
    />
  );
}

/** One export row for each term that has started, newest first. */
export function TermExportRows({ schoolClass }: Props): ReactNode {
  const terms = useTerms().data?.items.filter(({ phase }) => phase !== 'future') ?? [];
  return terms.reverse().map((term) => (
    <ActionRow key={term.id} actions={<ExportButton schoolClass={schoolClass} term={term} />}>
      <ListRow icon="document-text-outline" title={term.name} />
    </ActionRow>
  ));
}
