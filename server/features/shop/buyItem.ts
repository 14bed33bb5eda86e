import { canAfford } from '../../../contract/points';
import type { Purchase } from '../../../contract/shop';
import { HttpError, requireFound } from '../../http/httpError';
import { getUserRoom } from '../../realtime/rooms';
import type { UnitOfWork } from '../../unitOfWork';
import { requireSchoolId } from '../accounts/caller';
import type { LockedUser } from '../accounts/lockUsers';
import { getBalance } from '../points/getBalance';
import { spendCoins } from '../points/ledger';
import { getSchoolCalendar } from '../schools/calendar';

export async function buyItem(
  work: UnitOfWork,
  buyer: LockedUser,
  { itemId, price }: Purchase,
): Promise<void> {
  const { models, transaction } = work;
  const userId = buyer.id;
  const schoolId = requireSchoolId(buyer);

  const item = requireFound(
    await models.ShopItem.findOne({ where: { id: itemId, schoolId }, transaction }),
  );
  if (await models.Ownership.findOne({ where: { userId, itemId }, transaction })) {
    throw new HttpError(409, 'already_owned', 'You already own this.');
  }
  if (!item.isActive) throw new HttpError(409, 'item_retired', 'This is no longer for sale.');
  if (item.price !== price) {
    throw new HttpError(409, 'price_changed', `The price has changed to ${item.price} coins.`);
  }

  const termId = (await getSchoolCalendar(work, schoolId, work.now)).currentTerm.id;
  const { coins } = await getBalance(work, userId, termId);
  if (!canAfford(coins, price)) {
    throw new HttpError(
      409,
      'not_enough_coins',
      `This costs ${price} coins and you have ${coins}.`,
    );
  }

  await models.Ownership.create(
    { userId, itemId, termId, pricePaid: price, boughtAt: work.now },
    { transaction },
  );
  await spendCoins(work, userId, termId, price);
  work.invalidate(getUserRoom(userId), 'shop', 'account', 'profile');
}
