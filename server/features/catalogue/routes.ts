import {
  itemChangesSchema,
  newItemSchema,
  type CatalogueRoutes,
} from '../../../contract/catalogue';
import { SIZE_LIMITS } from '../../../contract/limits';
import type { RouteTable } from '../../http/route';
import { loadImageResponse, saveImage } from './images';
import { createItem, updateItem } from './items';

export const catalogueRoutes: RouteTable<CatalogueRoutes> = {
  'POST /shop/items': {
    access: 'admin',
    body: newItemSchema,
    write: (work, { caller, body }) => createItem(work, caller, body),
  },
  'PATCH /shop/items/:id': {
    access: 'admin',
    body: itemChangesSchema,
    write: (work, { caller, params, body }) => updateItem(work, caller, params.id, body),
  },
  'POST /images': {
    access: 'admin',
    uploadLimit: SIZE_LIMITS.image,
    handle: (context, { caller, body }) => saveImage(context, caller, body),
  },
  'GET /images/:id': {
    access: 'public',
    handle: (context, { params }) => loadImageResponse(context, params.id, 'full'),
  },
  'GET /images/:id/still': {
    access: 'public',
    handle: (context, { params }) => loadImageResponse(context, params.id, 'still'),
  },
};
