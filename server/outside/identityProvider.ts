import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';

import type { Settings } from '../settings';

const REQUEST_TIMEOUT_MS = 10_000;
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const discoverySchema = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  jwks_uri: z.url(),
});

type Endpoints = z.output<typeof discoverySchema>;

const GOOGLE_ENDPOINTS: Endpoints = {
  authorization_endpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  token_endpoint: 'https://oauth2.googleapis.com/token',
  jwks_uri: 'https://www.googleapis.com/oauth2/v3/certs',
};

const claimsSchema = z.object({
  sub: z.string().min(1).max(255),
  email: z.string().max(320).optional(),
  email_verified: z.unknown().optional(),
  hd: z.string().optional(),
  name: z.string().optional(),
});

export type IdentityClaims = z.output<typeof claimsSchema>;

/** Methods resolve to null for invalid credentials, and reject if the issuer is unreachable. */
export type IdentityProvider = {
  buildAuthorizationUrl(challenge: string, state: string): Promise<string>;
  exchangeCode(code: string, verifier: string): Promise<string | null>;
  verifyIdToken(idToken: string): Promise<IdentityClaims | null>;
};

/** OpenID Connect's code flow with PKCE, against Google or `issuer`. Fetches nothing until used. */
export function createIdentityProvider(settings: Settings, issuer?: string): IdentityProvider {
  const acceptedIssuers = issuer ? [issuer] : GOOGLE_ISSUERS;
  const client = {
    client_id: settings.GOOGLE_CLIENT_ID,
    redirect_uri: `${settings.PUBLIC_URL}/api/auth/google/callback`,
  };
  let endpoints: Endpoints | undefined;
  let signingKeys: JWTVerifyGetKey | undefined;

  async function getEndpoints(): Promise<Endpoints> {
    endpoints ??= issuer ? await discoverEndpoints(issuer) : GOOGLE_ENDPOINTS;
    return endpoints;
  }

  return {
    async buildAuthorizationUrl(challenge, state) {
      const query = new URLSearchParams({
        ...client,
        response_type: 'code',
        scope: 'openid email profile',
        prompt: 'select_account',
        code_challenge: challenge,
        code_challenge_method: 'S256',
        state,
      });
      return `${(await getEndpoints()).authorization_endpoint}?${query}`;
    },

    async exchangeCode(code, verifier) {
      const response = await fetch((await getEndpoints()).token_endpoint, {
        method: 'POST',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
        body: new URLSearchParams({
          ...client,
          client_secret: settings.GOOGLE_CLIENT_SECRET,
          grant_type: 'authorization_code',
          code,
          code_verifier: verifier,
        }),
      });
      if (response.status === 400) return null;
      if (!response.ok) throw new Error(`The token endpoint returned HTTP ${response.status}.`);
      return z.object({ id_token: z.string() }).parse(await response.json()).id_token;
    },

    async verifyIdToken(idToken) {
      try {
        if (!acceptedIssuers.includes(decodeJwt(idToken).iss ?? '')) return null;
        const { jwks_uri } = await getEndpoints();
        signingKeys ??= createRemoteJWKSet(new URL(jwks_uri));
        // Expiry uses the system clock, because the issuer does not share the injected one.
        const { payload } = await jwtVerify(idToken, signingKeys, {
          algorithms: ['RS256'],
          audience: settings.GOOGLE_CLIENT_ID,
          issuer: acceptedIssuers,
          requiredClaims: ['exp', 'sub'],
        });
        return claimsSchema.safeParse(payload).data ?? null;
      } catch (error) {
        if (isInvalidTokenError(error)) return null;
        throw error;
      }
    },
  };
}

async function discoverEndpoints(issuer: string): Promise<Endpoints> {
  const url = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  return discoverySchema.parse(await response.json());
}

function isInvalidTokenError(error: unknown): boolean {
  const keyFetchCodes = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];
  return error instanceof errors.JOSEError && !keyFetchCodes.includes(error.code);
}
