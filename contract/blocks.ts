import * as z from 'zod';

import type { Page, Person } from './common';
import { idField } from './fields';

export const newBlockSchema = z.object({ userId: idField });

/** `person` is null while the blocked user has no account. */
export type Block = { id: string; person: Person | null };

export type BlockRoutes = {
  'GET /blocks': { response: Page<Block> };
  'POST /blocks': { body: typeof newBlockSchema };
  'DELETE /blocks/:id': object;
};
