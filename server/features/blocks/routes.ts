import { newBlockSchema, type BlockRoutes } from '../../../contract/blocks';
import type { RouteTable } from '../../http/route';
import { blockUser, deleteBlock, listBlocks } from './blocks';

export const blockRoutes: RouteTable<BlockRoutes> = {
  'GET /blocks': {
    access: 'student',
    handle: (context, { caller }) => listBlocks(context, caller),
  },
  'POST /blocks': {
    access: 'student',
    allowSuspended: true,
    body: newBlockSchema,
    write: (work, { caller, body }) => blockUser(work, caller, body.userId),
  },
  'DELETE /blocks/:id': {
    access: 'student',
    allowSuspended: true,
    write: (work, { caller, params }) => deleteBlock(work, caller, params.id),
  },
};
