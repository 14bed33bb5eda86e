import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { SyncResult } from '../../../contract/enums';
import type { HomeworkOverview } from '../../../contract/homework';
import { SYNC_INTERVAL_HOURS } from '../../../contract/limits';
import { POINT_VALUES } from '../../../contract/points';
import { WORDING } from '../../../contract/wording';
import { formatTimeAgo } from '../../format/dates';
import { useSyncHomework } from '../../hooks/useHomework';
import type { AccentTone } from '../../theme/colors';
import { Button, WriteButton } from '../ui/Button';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export const SYNC_RESULT_STYLES: Record<
  SyncResult,
  { icon: IconName; tone: AccentTone; label: string }
> = {
  ok: { icon: 'checkmark-done', tone: 'success', label: 'OK' },
  partial: { icon: 'warning-outline', tone: 'warning', label: 'Partial' },
  failed: { icon: 'close-circle-outline', tone: 'danger', label: 'Failed' },
};

type Props = { classId: string; overview: HomeworkOverview };

/** The way this class's homework gets paid: by syncing if it is linked, else by tick-list. */
export function HomeworkActionCard({
  classId,
  overview: { classroomCourseId, lastSyncAt, syncLog },
}: Props): ReactNode {
  const sync = useSyncHomework();

  if (classroomCourseId === null) {
    return (
      <Card>
        <ListRow
          icon="school-outline"
          title={`On-time homework pays ${POINT_VALUES.homeworkOnTime} Kudos`}
          subtitle="Tick who was on time, or upload a gradebook file."
        />
        <Button label="Pay homework" isCompact onPress={() => router.push('/tick-list')} />
      </Card>
    );
  }

  const latest = syncLog.find(({ isRunning }) => !isRunning);
  const { icon, tone } = SYNC_RESULT_STYLES[latest?.result ?? 'ok'];
  return (
    <Card aria-live="polite">
      <ListRow
        icon={icon}
        tone={tone}
        title={lastSyncAt ? `Last sync ${formatTimeAgo(lastSyncAt)}` : 'Not synced yet'}
        subtitle={latest?.message ?? `It also syncs by itself every ${SYNC_INTERVAL_HOURS} hours.`}
      />
      <WriteButton
        label={sync.isPending ? 'Reading the course…' : WORDING.syncNow}
        isCompact
        isBusy={sync.isPending}
        onPress={() => sync.mutate(classId)}
      />
    </Card>
  );
}
