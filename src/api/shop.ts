import type { Purchase, Shop } from '../../contract/shop';
import { sendRequest } from './client';

export function fetchShop(): Promise<Shop> {
  return sendRequest('GET /shop');
}

export function buyItem(body: Purchase, idempotencyKey: string): Promise<void> {
  return sendRequest('POST /shop/buy', { body, idempotencyKey });
}
