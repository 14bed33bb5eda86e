import type { ItemChanges, NewItem, UploadedImage } from '../../contract/catalogue';
import type { Created } from '../../contract/common';
import { SIZE_LIMITS } from '../../contract/limits';
import { pickFile } from '../device/files';
import { LONG_TIMEOUT_MS, sendRequest } from './client';

const IMAGE_TYPES = ['image/png', 'image/jpeg', 'image/webp', 'image/gif'];

export function createItem(body: NewItem, idempotencyKey: string): Promise<Created> {
  return sendRequest('POST /shop/items', { body, idempotencyKey });
}

export function updateItem({ id, ...body }: ItemChanges & { id: string }): Promise<void> {
  return sendRequest('PATCH /shop/items/:id', { params: { id }, body });
}

/** Lets the admin pick a picture, and uploads it. Resolves with null on cancellation. */
export async function uploadImage(): Promise<UploadedImage | null> {
  const file = await pickFile(IMAGE_TYPES, SIZE_LIMITS.image);
  return (
    file && sendRequest('POST /images', { body: file.content }, { timeoutMs: LONG_TIMEOUT_MS })
  );
}
