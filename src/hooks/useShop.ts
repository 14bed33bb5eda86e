import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ItemKind } from '../../contract/enums';
import type { Purchase, Shop, ShopItem } from '../../contract/shop';
import { buyItem, fetchShop } from '../api/shop';
import { useWrite, type Write } from './useWrite';

export function useShop(): UseQueryResult<Shop> {
  return useQuery({ queryKey: ['shop'], queryFn: fetchShop });
}

export function useOwnedItems(kind: ItemKind): ShopItem[] {
  return useShop().data?.items.filter((item) => item.owned && item.kind === kind) ?? [];
}

export function useBuyItem(): Write<Purchase> {
  return useWrite(buyItem, ['shop', 'account', 'profile']);
}
