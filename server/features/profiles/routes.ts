import { classQuerySchema } from '../../../contract/fields';
import { profileChangesSchema, type ProfileRoutes } from '../../../contract/profiles';
import type { RouteTable } from '../../http/route';
import { getProfile } from './getProfile';
import { updateProfile } from './updateProfile';

export const profileRoutes: RouteTable<ProfileRoutes> = {
  'GET /profiles/:userId': {
    access: 'user',
    query: classQuerySchema,
    handle: (context, { caller, params, query }) =>
      getProfile(context, caller, params.userId, query.classId),
  },
  'PATCH /me/profile': {
    access: 'student',
    body: profileChangesSchema,
    write: (work, { caller, body }) => updateProfile(work, caller, body),
  },
};
