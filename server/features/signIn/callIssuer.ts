import type { ServerContext } from '../../context';
import { HttpError } from '../../http/httpError';
import type { IdentityProvider } from '../../outside/identityProvider';

/** Maps rejected credentials to 401 and an unreachable issuer to 503. */
export async function callIssuer<Result>(
  context: ServerContext,
  call: (provider: IdentityProvider) => Promise<Result | null>,
): Promise<Result> {
  const result = await call(context.identityProvider).catch((error: unknown) => {
    context.logger.error({ err: error }, 'identity provider request failed');
    throw new HttpError(503, 'unavailable', "Upnod can't reach Google. Try again shortly.");
  });
  if (result === null) {
    throw new HttpError(401, 'invalid_credentials', "That sign-in didn't work. Try again.");
  }
  return result;
}
