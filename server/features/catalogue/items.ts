import type { ItemChanges, NewItem } from '../../../contract/catalogue';
import type { Created } from '../../../contract/common';
import type { ItemKind } from '../../../contract/enums';
import type { ShopItemRow } from '../../db/models/schools';
import { requireFound } from '../../http/httpError';
import { getSchoolRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import { requireSchoolId, type Caller } from '../accounts/caller';
import { getImageUrls } from './images';

type ImageColumns = Pick<ShopItemRow, 'imageId' | 'imageUrl' | 'stillUrl'>;

export async function createItem(work: UnitOfWork, admin: Caller, item: NewItem): Promise<Created> {
  const schoolId = requireSchoolId(admin);
  const imageColumns = await buildImageColumns(work, schoolId, item.imageId, item.kind);
  const { id } = await work.models.ShopItem.create(
    { ...item, ...imageColumns, schoolId },
    { transaction: work.transaction },
  );
  work.invalidate(getSchoolRoom(schoolId), 'shop');
  return { id };
}

export async function updateItem(
  work: UnitOfWork,
  admin: Caller,
  itemId: string,
  changes: ItemChanges,
): Promise<void> {
  const { models, transaction } = work;
  const schoolId = requireSchoolId(admin);
  const item = requireFound(
    await models.ShopItem.findOne({ where: { id: itemId, schoolId }, transaction }),
  );

  item.set(changes);
  if (changes.imageId) {
    item.set(await buildImageColumns(work, schoolId, changes.imageId, item.kind));
    // Cached rosters and feeds hold the previous image's URL.
    const classes = await models.Class.findAll({
      attributes: ['id'],
      where: { schoolId },
      transaction,
    });
    for (const { id } of classes) work.changedClasses.roster.add(id);
  }
  await item.save({ transaction });
  work.invalidate(getSchoolRoom(schoolId), 'shop');
}

async function buildImageColumns(
  work: UnitOfWork,
  schoolId: string,
  imageId: string,
  kind: ItemKind,
): Promise<ImageColumns> {
  const { models, transaction } = work;
  requireFound(
    await models.Image.findOne({
      attributes: ['id'],
      where: { id: imageId, schoolId },
      transaction,
    }),
  );

  // Only GIFs have a pause button, so avatars and frames never animate.
  const { imageUrl, stillUrl } = getImageUrls(imageId);
  return { imageId, imageUrl: kind === 'gif' ? imageUrl : stillUrl, stillUrl };
}
