import type { NotificationKind } from '../../../contract/enums';
import type { ServerContext } from '../../context';
import { getUserRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import { lockUsers } from '../accounts/lockUsers';

export type NewNotification = {
  userId: string;
  kind: NotificationKind;
  /** Fixed text. It is sent between servers, so it must hold no names. */
  title: string;
  body: string;
  /** The notification is deleted with this note. */
  noteId?: string;
};

/** Stores and pushes notifications, except kinds that their user has turned off. */
export async function notifyUsers(
  work: UnitOfWork,
  notifications: NewNotification[],
): Promise<void> {
  const users = await lockUsers(
    work,
    notifications.map((notification) => notification.userId),
  );
  const enabled = notifications.filter(({ userId, kind }) => {
    const user = users.get(userId);
    return user && !user.mutedNotifications.includes(kind);
  });
  if (enabled.length === 0) return;

  await work.query(
    `INSERT INTO notifications (user_id, kind, title, body, note_id, created_at)
     SELECT *, $now FROM json_to_recordset($rows)
       AS notification ("userId" uuid, kind text, title text, body text, "noteId" uuid)`,
    { rows: JSON.stringify(enabled), now: work.now },
  );
  for (const notification of enabled) {
    const { userId, kind, title } = notification;
    work.emit(getUserRoom(userId), 'notification:created', { kind, title });
    work.afterCommit(() => void sendPush(work.context, notification));
  }
}

async function sendPush(
  context: ServerContext,
  { userId, title, body }: NewNotification,
): Promise<void> {
  try {
    await context.pushGateway?.send(userId, title, body);
  } catch (error) {
    context.logger.warn({ err: error }, 'push failed');
  }
}
