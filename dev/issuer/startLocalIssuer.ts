import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import {
  OAuth2Issuer,
  OAuth2Service,
  type MutableRedirectUri,
  type MutableToken,
} from 'oauth2-mock-server';

import { renderAccountChooser, type ChooserAccount } from './renderAccountChooser';

export const LOCAL_CLIENT = {
  GOOGLE_CLIENT_ID: 'upnod-local',
  GOOGLE_CLIENT_SECRET: 'upnod-local',
};

export type Login = { email: string; name: string };

export type LocalIssuer = {
  url: string;
  /** Signs an ID token like Google's. `overrides` replaces individual claims. */
  createIdToken(login: Login, overrides?: Record<string, unknown>): Promise<string>;
  close(): Promise<void>;
};

type IssuerOptions = { host?: string; port?: number; accounts?: ChooserAccount[] };

function buildClaims({ email, name }: Login): Record<string, unknown> {
  return {
    aud: LOCAL_CLIENT.GOOGLE_CLIENT_ID,
    sub: Buffer.from(email).toString('hex'),
    email,
    email_verified: true,
    hd: email.split('@')[1],
    name,
  };
}

/** Starts an OpenID issuer that signs in whichever account is chosen, with no password. */
export async function startLocalIssuer({
  host = '127.0.0.1',
  port = 0,
  accounts = [],
}: IssuerOptions = {}): Promise<LocalIssuer> {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');

  const service = new OAuth2Service(issuer);
  const loginsByCode = new Map<string | null, Login>();
  service.on('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri, request: express.Request) => {
    const { email, name } = request.query;
    loginsByCode.set(url.searchParams.get('code'), { email: String(email), name: String(name) });
  });
  service.on('beforeTokenSigning', (token: MutableToken, request: express.Request) => {
    const login = loginsByCode.get((request.body as { code: string }).code);
    if (login) Object.assign(token.payload, buildClaims(login));
  });

  const app = express();
  app.get('/authorize', (request, response, next) => {
    if (request.query.email) next();
    else response.send(renderAccountChooser(accounts, request.query as Record<string, string>));
  });
  app.use(service.requestHandler);

  const server = app.listen(port, host);
  await once(server, 'listening');
  const url = `http://${host}:${(server.address() as AddressInfo).port}`;
  issuer.url = url;

  return {
    url,
    createIdToken: (login, overrides) =>
      issuer.buildToken({
        scopesOrTransform: (_header, payload) =>
          Object.assign(payload, buildClaims(login), overrides),
      }),
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
