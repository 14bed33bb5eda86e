import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { HomeworkOverview, SyncLogEntry } from '../../../contract/homework';
import { formatCount } from '../../../contract/text';
import { formatDateTime, formatDay } from '../../format/dates';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SYNC_RESULT_STYLES } from './HomeworkActionCard';

export function HomeworkHistory({
  overview: { syncLog, recentAssignments },
}: {
  overview: HomeworkOverview;
}): ReactNode {
  return (
    <>
      {syncLog.length > 0 && (
        <Card title="Sync log" hasDividers>
          {syncLog.map((entry) => (
            <SyncLogRow key={entry.id} entry={entry} />
          ))}
        </Card>
      )}
      {recentAssignments.length > 0 && (
        <Card title="Paid by hand" hasDividers>
          {recentAssignments.map(({ id, name, paidAt, paidUserIds }) => (
            <ListRow
              key={id}
              icon="checkbox-outline"
              title={name}
              subtitle={`${formatCount(paidUserIds.length, 'student')} · ${formatDay(paidAt)}`}
              onPress={() => router.push({ pathname: '/tick-list', params: { assignmentId: id } })}
            />
          ))}
        </Card>
      )}
    </>
  );
}

function SyncLogRow({
  entry: { result, message, startedAt, isRunning },
}: {
  entry: SyncLogEntry;
}): ReactNode {
  if (isRunning)
    return <ListRow icon="sync-outline" title={`Running · ${formatDateTime(startedAt)}`} />;
  const { icon, tone, label } = SYNC_RESULT_STYLES[result];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={`${label} · ${formatDateTime(startedAt)}`}
      subtitle={message}
    />
  );
}
