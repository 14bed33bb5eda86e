import type { SignInCallbackQuery, SignInStartQuery } from '../../../contract/signIn';
import type { ServerContext } from '../../context';
import { HttpError } from '../../http/httpError';
import { getWebAppUrl, type Settings } from '../../settings';
import { callIssuer } from './callIssuer';

const ISSUER_STATE = /^(web|native)\.(.+)$/;

/** Prefixes the app's state with its platform, which later selects the return address. */
export function buildAuthorizationUrl(
  context: ServerContext,
  { challenge, state, platform }: SignInStartQuery,
): Promise<string> {
  return callIssuer(context, (provider) =>
    provider.buildAuthorizationUrl(challenge, `${platform}.${state}`),
  );
}

/** The return address comes from the settings, never from the request. */
export function buildReturnUrl(settings: Settings, callback: SignInCallbackQuery): string {
  const [, platform, state] = ISSUER_STATE.exec(callback.state) ?? [];
  if (!state) throw new HttpError(400, 'invalid_input', 'state: Expected a platform prefix.');

  const returnUrl =
    platform === 'web' ? `${getWebAppUrl(settings)}/auth-return` : settings.NATIVE_RETURN_URL;
  const query = new URLSearchParams({ state });
  if (callback.code) query.set('code', callback.code);
  else query.set('error', callback.error ?? 'access_denied');
  return `${returnUrl}?${query}`;
}

export async function exchangeCode(
  context: ServerContext,
  code: string,
  verifier: string,
): Promise<{ idToken: string }> {
  return {
    idToken: await callIssuer(context, (provider) => provider.exchangeCode(code, verifier)),
  };
}
