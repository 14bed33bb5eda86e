import { purchaseSchema, type ShopRoutes } from '../../../contract/shop';
import type { RouteTable } from '../../http/route';
import { buyItem } from './buyItem';
import { getShop } from './getShop';

export const shopRoutes: RouteTable<ShopRoutes> = {
  'GET /shop': {
    access: 'user',
    handle: (context, { caller }) => getShop(context, caller),
  },
  'POST /shop/buy': {
    access: 'student',
    body: purchaseSchema,
    write: (work, { caller, body }) => buyItem(work, caller, body),
  },
};
