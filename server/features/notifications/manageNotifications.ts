import { Op } from 'sequelize';

import type { Page } from '../../../contract/common';
import type { NotificationToggle, StoredNotification } from '../../../contract/notifications';
import type { ServerContext } from '../../context';
import { getUserRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import type { Caller } from '../accounts/caller';
import type { LockedUser } from '../accounts/lockUsers';
import { buildPage, NEWEST_CURSOR, PAGE_QUERY_LIMIT } from '../paging';

export async function listNotifications(
  context: ServerContext,
  caller: Caller,
  cursor = NEWEST_CURSOR,
): Promise<Page<StoredNotification>> {
  const rows = await context.models.Notification.findAll({
    where: { userId: caller.id, id: { [Op.lt]: cursor } },
    order: [['id', 'DESC']],
    limit: PAGE_QUERY_LIMIT,
    raw: true,
  });
  return buildPage(
    rows.map((row) => ({ ...row, seq: row.id })),
    ({ id, kind, title, body, noteId, isRead, createdAt }) => ({
      id,
      kind,
      title,
      body,
      noteId,
      isRead,
      createdAt: createdAt.toISOString(),
    }),
  );
}

export async function markNotificationsRead(work: UnitOfWork, caller: Caller): Promise<void> {
  await work.models.Notification.update(
    { isRead: true },
    { where: { userId: caller.id, isRead: false }, transaction: work.transaction },
  );
  work.invalidate(getUserRoom(caller.id), 'account');
}

export async function setNotificationToggle(
  work: UnitOfWork,
  caller: LockedUser,
  { kind, isEnabled }: NotificationToggle,
): Promise<void> {
  const otherMutedKinds = caller.mutedNotifications.filter((mutedKind) => mutedKind !== kind);
  await work.models.User.update(
    { mutedNotifications: isEnabled ? otherMutedKinds : [...otherMutedKinds, kind] },
    { where: { id: caller.id }, transaction: work.transaction },
  );
}
