import * as z from 'zod';

import type { Created } from './common';
import { ITEM_KINDS } from './enums';
import { createIdField, nameField } from './fields';
import { priceField } from './shop';

export const newItemSchema = z.object({
  kind: z.enum(ITEM_KINDS),
  name: nameField,
  price: priceField,
  imageId: createIdField('Choose a picture.'),
});

export const itemChangesSchema = newItemSchema
  .omit({ kind: true })
  .extend({ isActive: z.boolean() })
  .partial();

export type NewItem = z.output<typeof newItemSchema>;
export type ItemChanges = z.output<typeof itemChangesSchema>;

export type UploadedImage = { id: string; imageUrl: string; stillUrl: string };

export type CatalogueRoutes = {
  'POST /shop/items': { body: typeof newItemSchema; response: Created };
  'PATCH /shop/items/:id': { body: typeof itemChangesSchema };
  'POST /images': { upload: true; response: UploadedImage };
  // Public, because image elements send no token. They hold shop art, at unguessable addresses.
  'GET /images/:id': { public: true; response: ArrayBuffer };
  'GET /images/:id/still': { public: true; response: ArrayBuffer };
};
