import express, { type Request, type Response } from 'express';
import { promisify } from 'node:util';
import type * as z from 'zod';

import { idField } from '../../contract/fields';
import { SIZE_LIMITS } from '../../contract/limits';
import { HttpError, requireFound } from './httpError';
import type { UntypedRoute } from './route';

export type RouteArguments = { params: Record<string, string>; query: unknown; body: unknown };

type InputParser = (
  request: Request,
  response: Response,
  query: unknown,
) => Promise<RouteArguments>;

/** Returns a function that reads and validates a request's path parameters, query and body. */
export function createInputParser(route: UntypedRoute): InputParser {
  const sizeLimit = route.uploadLimit ?? SIZE_LIMITS.json;
  const runBodyParser = promisify(
    route.uploadLimit
      ? express.raw({ limit: sizeLimit.bytes, type: () => true })
      : express.json({ limit: sizeLimit.bytes }),
  );

  async function readBody(request: Request, response: Response): Promise<unknown> {
    try {
      await runBodyParser(request, response);
    } catch (error) {
      if ((error as { status?: number }).status === 413) {
        throw new HttpError(413, 'too_large', `That's too big. The limit is ${sizeLimit.label}.`);
      }
      throw new HttpError(400, 'invalid_input', 'The request body could not be parsed.');
    }
    if (route.body) return parseWithSchema(route.body, request.body ?? {});
    return request.body ?? Buffer.alloc(0);
  }

  return async (request, response, query) => ({
    params: parsePathParams(request.params),
    query: route.query && parseWithSchema(route.query, query),
    body: route.body || route.uploadLimit ? await readBody(request, response) : undefined,
  });
}

/** Every path parameter is a UUID, so a malformed one is an unknown id. */
function parsePathParams(params: Request['params']): Record<string, string> {
  const ids: Record<string, string> = {};
  for (const [name, value] of Object.entries(params)) {
    ids[name] = requireFound(idField.safeParse(value).data);
  }
  return ids;
}

function parseWithSchema(schema: z.ZodType, value: unknown): unknown {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const message = `${issue?.path.join('.') || 'request'}: ${issue?.message}`;
  throw new HttpError(400, 'invalid_input', message);
}
