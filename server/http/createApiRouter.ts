import { Router, type Request, type RequestHandler, type Response } from 'express';

import { parseRouteKey } from '../../contract/api';
import { idField } from '../../contract/fields';
import type { ServerContext } from '../context';
import { authorizeCaller, type RoutePolicy } from '../features/accounts/caller';
import { findSession } from '../features/accounts/sessions';
import { computeHash } from '../hash';
import { createUnauthorizedError } from './httpError';
import { describeIdempotentRequest } from './idempotency';
import { createInputParser } from './parseInput';
import type { Credentials, UntypedRoute } from './route';
import { createRouteTable } from './routeTable';
import { runWrite } from './runWrite';
import { sendJson } from './sendJson';

const BEARER_TOKEN = /^Bearer (\S+)$/i;
const optionalId = idField.optional();

export function createApiRouter(context: ServerContext): Router {
  const router = Router();
  for (const [routeKey, route] of Object.entries<UntypedRoute>(createRouteTable(context))) {
    const { method, path } = parseRouteKey(routeKey);
    router[method](`/api${path}`, createRouteHandler(context, routeKey, route));
  }
  return router;
}

/** Every route runs the same steps: authenticate, authorize, parse, act, respond. */
function createRouteHandler(
  context: ServerContext,
  routeKey: string,
  route: UntypedRoute,
): RequestHandler {
  const parseInput = createInputParser(route);
  const allowSuspended = route.allowSuspended ?? routeKey.startsWith('GET ');

  async function runRoute(request: Request, response: Response): Promise<unknown> {
    // Express parses the query string again on each access.
    const { query } = request;
    if (route.access === 'public') {
      if (!('handle' in route)) throw new Error(`Public route ${routeKey} must define handle().`);
      return route.handle(context, await parseInput(request, response, query));
    }

    const token = BEARER_TOKEN.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw createUnauthorizedError();
    const tokenHash = computeHash(token);
    const caller = await findSession(context, tokenHash, optionalId.safeParse(query.classId).data);
    if (!caller) throw createUnauthorizedError();

    const policy: RoutePolicy = { access: route.access, allowSuspended };
    authorizeCaller(caller, policy, context.now());

    const input = await parseInput(request, response, query);
    const key = request.get('Idempotency-Key');
    const idempotency = key
      ? describeIdempotentRequest(caller.id, key, routeKey, input)
      : undefined;
    const credentials: Credentials = { caller, tokenHash, idempotency };

    if ('handle' in route) return route.handle(context, Object.assign(input, credentials));
    return runWrite(context, credentials, policy, (work, lockedCaller) =>
      route.write(work, { ...input, ...credentials, caller: lockedCaller }),
    );
  }

  return async (request, response) => {
    response.setHeader('Cache-Control', 'no-store');
    const result = await runRoute(request, response);
    if (typeof result === 'function') result(response);
    else sendJson(response, JSON.stringify(result ?? {}));
  };
}
