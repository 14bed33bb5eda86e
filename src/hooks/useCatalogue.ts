import type { ItemChanges, NewItem, UploadedImage } from '../../contract/catalogue';
import { createItem, updateItem, uploadImage } from '../api/catalogue';
import { useWrite, type Write } from './useWrite';

export function useCreateItem(): Write<NewItem> {
  return useWrite(createItem, ['shop'], 'Item added');
}

export function useUpdateItem(): Write<ItemChanges & { id: string }> {
  return useWrite(updateItem, ['shop'], 'Item saved');
}

export function useUploadImage(): Write<void, UploadedImage | null> {
  return useWrite(uploadImage, []);
}
