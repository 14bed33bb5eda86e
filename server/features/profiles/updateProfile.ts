import isEqual from 'lodash/isEqual';

import type { ItemKind } from '../../../contract/enums';
import type { ProfileChanges } from '../../../contract/profiles';
import { HttpError, requireFound } from '../../http/httpError';
import type { UnitOfWork } from '../../unitOfWork';
import type { LockedUser } from '../accounts/lockUsers';
import { markUserRostersChanged } from '../classes/classVersions';
import { pickProfileText } from './profileText';

export async function updateProfile(
  work: UnitOfWork,
  owner: LockedUser,
  changes: ProfileChanges,
): Promise<void> {
  const { models, transaction } = work;
  if (changes.avatarItemId) await assertOwnsItem(work, owner.id, changes.avatarItemId, 'avatar');
  if (changes.frameItemId) await assertOwnsItem(work, owner.id, changes.frameItemId, 'frame');

  const profile = requireFound(await models.Profile.findByPk(owner.id, { transaction }));
  const previousText = pickProfileText(profile);
  profile.set(changes);
  if (profile.isRevisionDecided && !isEqual(previousText, pickProfileText(profile))) {
    profile.set({ reportRevision: profile.reportRevision + 1, isRevisionDecided: false });
  }
  await profile.save({ transaction });
  await markUserRostersChanged(work, owner.id);
}

async function assertOwnsItem(
  work: UnitOfWork,
  userId: string,
  itemId: string,
  kind: ItemKind,
): Promise<void> {
  const rows = await work.query(
    `SELECT id FROM ownerships JOIN shop_items ON id = item_id
     WHERE user_id = $userId AND item_id = $itemId AND kind = $kind`,
    { userId, itemId, kind },
  );
  if (rows.length === 0) throw new HttpError(403, 'item_not_owned', `You don't own that ${kind}.`);
}
