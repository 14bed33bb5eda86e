import type { Block } from '../../../contract/blocks';
import type { Page } from '../../../contract/common';
import type { ServerContext } from '../../context';
import { createNotFoundError, HttpError, requireFound } from '../../http/httpError';
import type { UnitOfWork } from '../../unitOfWork';
import type { Caller } from '../accounts/caller';
import { buildSinglePage } from '../paging';

export async function listBlocks(context: ServerContext, blocker: Caller): Promise<Page<Block>> {
  const blocks = await context.query<Block>(
    `SELECT id, (SELECT person FROM users JOIN people ON user_id = users.id
                 WHERE subject_hash = blocked_subject_hash) AS person
     FROM blocks WHERE blocker_id = $blockerId ORDER BY created_at, id`,
    { blockerId: blocker.id },
  );
  return buildSinglePage(blocks);
}

/** Blocks a current or former classmate. */
export async function blockUser(work: UnitOfWork, blocker: Caller, userId: string): Promise<void> {
  if (userId === blocker.id) throw new HttpError(400, 'block_self', "You can't block yourself.");

  const [classmate] = await work.query<{ subjectHash: string }>(
    `SELECT subject_hash AS "subjectHash"
     FROM memberships AS own JOIN memberships AS other USING (class_id)
     JOIN users ON users.id = other.user_id
     WHERE own.user_id = $blockerId AND own.joined_at IS NOT NULL
       AND other.user_id = $userId AND other.joined_at IS NOT NULL`,
    { blockerId: blocker.id, userId },
  );
  await work.models.Block.bulkCreate(
    [
      {
        blockerId: blocker.id,
        blockedSubjectHash: requireFound(classmate).subjectHash,
        createdAt: work.now,
      },
    ],
    { ignoreDuplicates: true, transaction: work.transaction },
  );
}

export async function deleteBlock(
  work: UnitOfWork,
  blocker: Caller,
  blockId: string,
): Promise<void> {
  const deletedCount = await work.models.Block.destroy({
    where: { id: blockId, blockerId: blocker.id },
    transaction: work.transaction,
  });
  if (deletedCount === 0) throw createNotFoundError();
}
