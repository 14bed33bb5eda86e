import {
  codeExchangeSchema,
  idTokenSchema,
  signInCallbackQuerySchema,
  signInStartQuerySchema,
  type SignInRoutes,
} from '../../../contract/signIn';
import type { ResponseWriter, RouteTable } from '../../http/route';
import { deleteSession } from '../accounts/sessions';
import { buildAuthorizationUrl, buildReturnUrl, exchangeCode } from './codeFlow';
import { signInWithIdToken } from './signInWithIdToken';

function createRedirect(url: string): ResponseWriter {
  return (response) => response.redirect(url);
}

export const signInRoutes: RouteTable<SignInRoutes> = {
  'GET /auth/google/start': {
    access: 'public',
    query: signInStartQuerySchema,
    handle: async (context, { query }) =>
      createRedirect(await buildAuthorizationUrl(context, query)),
  },
  'GET /auth/google/callback': {
    access: 'public',
    query: signInCallbackQuerySchema,
    handle: async (context, { query }) => createRedirect(buildReturnUrl(context.settings, query)),
  },
  'POST /auth/google/exchange': {
    access: 'public',
    body: codeExchangeSchema,
    handle: (context, { body }) => exchangeCode(context, body.code, body.verifier),
  },
  'POST /auth/google': {
    access: 'public',
    body: idTokenSchema,
    handle: (context, { body }) => signInWithIdToken(context, body.idToken),
  },
  'POST /auth/sign-out': {
    access: 'session',
    allowSuspended: true,
    write: (work, { caller, tokenHash }) => deleteSession(work, caller.id, tokenHash),
  },
};
