import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { Account } from '../../contract/accounts';
import { parseRouteKey, type RouteKey } from '../../contract/api';
import type { ErrorBody } from '../../contract/common';
import { buildResponses, type Responses } from './responses';

export type Fault = 401 | 403 | 404 | 409 | 'timeout';

export type MemoryServer = {
  /** Replaces the network in the app's axios instance. */
  adapter: AxiosAdapter;
  responses: Responses;
  faults: Partial<Record<RouteKey, Fault>>;
  /** A route's response waits until its promise resolves. */
  delays: Partial<Record<RouteKey, Promise<void>>>;
  isReachable: boolean;
  requests: { route: RouteKey; config: InternalAxiosRequestConfig }[];
};

export function createMemoryServer(account: Account): MemoryServer {
  const server: MemoryServer = {
    responses: buildResponses(account),
    faults: {},
    delays: {},
    isReachable: true,
    requests: [],

    adapter: async (config) => {
      if (!server.isReachable)
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      const route = matchRoute(server.responses, config);
      server.requests.push({ route, config });
      await server.delays[route];

      const fault = server.faults[route];
      if (fault === 'timeout')
        throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED, config);

      const errorBody: ErrorBody = {
        code: 'injected_fault',
        message: `The server's reason for ${fault}.`,
      };
      const data = fault ? errorBody : (server.responses[route] ?? {});
      return {
        status: fault ?? 200,
        statusText: '',
        headers: { 'content-type': 'application/json' },
        data,
        config,
      };
    },
  };
  return server;
}

function matchRoute(responses: Responses, request: InternalAxiosRequestConfig): RouteKey {
  const route = (Object.keys(responses) as RouteKey[]).find((key) => {
    const { method, path } = parseRouteKey(key);
    return (
      method === request.method &&
      new RegExp(`/api${path.replace(/:\w+/g, '[\\da-f-]{36}')}$`).test(request.url ?? '')
    );
  });
  if (!route) throw new Error(`No route matches ${request.method} ${request.url}.`);
  return route;
}
