import type { Balance } from '../../../contract/points';
import type { DatabaseScope } from '../../db/scope';

export const EMPTY_BALANCE: Balance = { kudos: 0, props: 0, total: 0, spent: 0, coins: 0 };

export async function getBalance(
  scope: DatabaseScope,
  userId: string,
  termId: string,
): Promise<Balance> {
  const balance = await scope.models.Balance.findOne({
    attributes: Object.keys(EMPTY_BALANCE),
    where: { userId, termId },
    transaction: scope.transaction,
    raw: true,
  });
  return balance ?? EMPTY_BALANCE;
}
