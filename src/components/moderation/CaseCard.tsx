import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CaseReport, ContentCopy, ReportCase } from '../../../contract/moderation';
import { formatCount } from '../../../contract/text';
import { WORDING } from '../../../contract/wording';
import { formatDateTime, formatTimeAgo } from '../../format/dates';
import { capitalizeWord, isolateName } from '../../format/names';
import { useAccount } from '../../hooks/useAccount';
import { CORNERS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { FramedAvatar } from '../people/FramedAvatar';
import { openProfile } from '../people/ProfileLink';
import { PausableGif } from '../shop/PausableGif';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';
import { CaseActions } from './CaseActions';

export function CaseCard({ reportCase }: { reportCase: ReportCase }): ReactNode {
  const { author, classId, copies, reports, decision, recipientName, authorUpheldCount } =
    reportCase;
  const canOpenProfile = useAccount().classes.some(({ id }) => id === classId);
  const kind = capitalizeWord(copies[0]?.kind.replace('_', ' ') ?? reportCase.targetType);
  const authorName = isolateName(
    author?.displayName ?? copies[0]?.authorName ?? WORDING.formerStudent,
  );
  const context = [
    recipientName && `To ${isolateName(recipientName)}`,
    reportCase.className,
    formatTimeAgo(reportCase.createdAt),
  ];

  return (
    <Card role="article">
      <ListRow
        leading={<FramedAvatar person={author} size={40} />}
        title={`${kind} by ${authorName}`}
        subtitle={context.filter(Boolean).join(' · ')}
        trailing={null}
        onPress={author && canOpenProfile ? () => openProfile(author.userId, classId) : undefined}
      />
      {copies.map((copy, index) => (
        <CopyBox key={index} copy={copy} />
      ))}
      <Row wraps gap={8}>
        {[...new Set(reports.map(({ reason }) => reason))].map((reason) => (
          <Tag key={reason} label={capitalizeWord(reason)} tone="danger" />
        ))}
        <Tag label={formatCount(reportCase.reporterCount, 'reporter')} />
        {reportCase.isHidden && <Tag label="Hidden" tone="warning" />}
        {!decision && authorUpheldCount > 0 && (
          <Tag label={`Author: ${formatCount(authorUpheldCount, 'upheld case')}`} tone="warning" />
        )}
      </Row>
      <Column gap={4}>
        {reports.map((report) => (
          <Hint key={report.id}>{describeReport(report)}</Hint>
        ))}
      </Column>
      {decision ? <DecisionSummary decision={decision} /> : <CaseActions caseId={reportCase.id} />}
    </Card>
  );
}

function describeReport({
  reporterName,
  reporterDismissedCount,
  reason,
  text,
}: CaseReport): string {
  const history =
    reporterDismissedCount > 0
      ? ` (${formatCount(reporterDismissedCount, 'report')} dismissed)`
      : '';
  return `${isolateName(reporterName ?? WORDING.formerStudent)}${history}: ${text ? `“${text}”` : reason}`;
}

function CopyBox({ copy }: { copy: ContentCopy }): ReactNode {
  const backgroundColor = usePalette().field;
  return (
    <Column gap={4} style={[styles.copyBox, { backgroundColor }]}>
      {copy.title !== undefined && <AppText variant="label">{copy.title}</AppText>}
      {copy.body === '' ? <Hint>The profile had no text.</Hint> : <AppText>{copy.body}</AppText>}
      {copy.gif && <PausableGif gif={copy.gif} size={96} />}
    </Column>
  );
}

function DecisionSummary({
  decision,
}: {
  decision: NonNullable<ReportCase['decision']>;
}): ReactNode {
  const { action, days, reviewerName, resolvedAt } = decision;
  const outcomes = {
    hide: 'Hidden',
    dismiss: 'Dismissed',
    suspend: `Suspended for ${formatCount(days ?? 0, 'day')}`,
  };
  return (
    <ListRow
      icon="checkmark-done"
      tone="success"
      title={`${outcomes[action]} by ${isolateName(reviewerName ?? 'a former staff member')}`}
      subtitle={formatDateTime(resolvedAt)}
    />
  );
}

const styles = StyleSheet.create({
  copyBox: { padding: 12, borderRadius: CORNERS.field },
});
