import * as z from 'zod';

import type { Gif, Page } from './common';
import type { ItemKind } from './enums';
import { createIntegerField, idField } from './fields';
import { MAX_ITEM_PRICE } from './limits';

export const priceField = createIntegerField(0, MAX_ITEM_PRICE);

/** `price` is the price that the buyer was shown. */
export const purchaseSchema = z.object({ itemId: idField, price: priceField });

export type Purchase = z.output<typeof purchaseSchema>;

export type ShopItem = Gif & {
  kind: ItemKind;
  price: number;
  isActive: boolean;
  owned: boolean;
  isWorn: boolean;
};

export type Shop = Page<ShopItem> & {
  /** The first day of the next term, once it is near. */
  coinsResetOn: string | null;
};

export type ShopRoutes = {
  'GET /shop': { response: Shop };
  'POST /shop/buy': { body: typeof purchaseSchema };
};
