import { Op } from 'sequelize';

import { requireFound } from '../../http/httpError';
import { getUserRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import type { Caller } from '../accounts/caller';

/** Marks a note and its notification read. Does nothing when the sender opens it. */
export async function markNoteRead(
  work: UnitOfWork,
  caller: Caller,
  noteId: string,
): Promise<void> {
  const { models, transaction } = work;
  const note = requireFound(
    await models.Note.findOne({
      where: { id: noteId, [Op.or]: { toId: caller.id, fromId: caller.id } },
      transaction,
    }),
  );
  if (note.toId !== caller.id || note.readAt) return;

  await note.update({ readAt: work.now }, { transaction });
  await models.Notification.update(
    { isRead: true },
    { where: { userId: caller.id, noteId }, transaction },
  );
  work.invalidate(getUserRoom(caller.id), 'inbox', 'notifications', 'account');
}

/** Makes a public note private. Its points and open reports stand. */
export async function unpublishNote(
  work: UnitOfWork,
  recipient: Caller,
  noteId: string,
): Promise<void> {
  const { models, transaction } = work;
  const note = requireFound(
    await models.Note.findOne({ where: { id: noteId, toId: recipient.id }, transaction }),
  );
  if (note.visibility === 'private') return;

  await note.update(
    { visibility: 'private', isOnDisplay: false, readAt: note.readAt ?? work.now },
    { transaction },
  );
  work.changedClasses.feed.add(note.classId);
}
