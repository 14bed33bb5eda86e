import { birthYearSchema, type AccountRoutes } from '../../../contract/accounts';
import { emailInputSchema } from '../../../contract/fields';
import type { RouteTable } from '../../http/route';
import { runTransaction } from '../../unitOfWork';
import { resetAgeCheck, submitBirthDate } from './ageCheck';
import { deleteAccount, deleteAccountByEmail } from './deleteAccount';
import { exportAccountData } from './exportAccountData';
import { getAccount } from './getAccount';
import { lockCaller } from './lockUsers';

export const accountRoutes: RouteTable<AccountRoutes> = {
  'GET /me': {
    access: 'session',
    handle: (context, { caller }) => getAccount(context, caller),
  },
  'DELETE /me': {
    access: 'user',
    allowSuspended: true,
    // Not a `write`, which would store an Idempotency-Key for the deleted user.
    handle: (context, { caller }) =>
      runTransaction(context, async (work) =>
        deleteAccount(work, await lockCaller(work, caller.id)),
      ),
  },
  'GET /me/export': {
    access: 'user',
    handle: async (context, { caller }) => {
      const json = await exportAccountData(context, caller);
      return (response) => response.attachment('upnod-data.json').end(json);
    },
  },
  'POST /account-deletions': {
    access: 'admin',
    body: emailInputSchema,
    write: (work, { caller, body }) => deleteAccountByEmail(work, caller, body.email),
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
