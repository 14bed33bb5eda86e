import { birthYearSchema, type AccountRoutes } from '../../../contract/accounts';
import { emailInputSchema } from '../../../contract/fields';
import type { RouteTable } from '../../http/route';
import { resetAgeCheck, submitBirthDate } from './ageCheck';
import { getAccount } from './getAccount';

export const accountRoutes: RouteTable<AccountRoutes> = {
  'GET /me': {
    access: 'session',
    handle: (context, { caller }) => getAccount(context, caller),
  },
  'POST /auth/birth-year': {
    access: 'session',
    allowSuspended: true,
    body: birthYearSchema,
    handle: (context, { caller, body }) => submitBirthDate(context, caller.id, body),
  },
  'POST /age-resets': {
    access: 'admin',
    body: emailInputSchema,
    write: (work, { caller, body }) => resetAgeCheck(work, caller, body.email),
  },
};
