import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import type { ErrorBody } from '../../contract/common';
import { isDatabaseUnavailable } from '../db/errors';
import { createNotFoundError, HttpError } from './httpError';
import { sendJson } from './sendJson';

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, code, message } = describeError(error);
    if (status >= 500) logger.error({ err: error }, 'request failed');
    response.status(status).setHeader('Cache-Control', 'no-store');
    sendJson(response, JSON.stringify({ code, message } satisfies ErrorBody));
  };
}

function describeError(error: unknown): ErrorBody & { status: number } {
  if (error instanceof HttpError) return error;
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, 'unavailable', "Upnod can't reach its database. Try again shortly.");
  }

  // Express sets `status` on its own errors, such as a path with invalid percent-encoding.
  const status = (error as { status?: number } | null)?.status ?? 500;
  if (status === 404) return createNotFoundError();
  if (status < 500) return new HttpError(400, 'invalid_input', 'The request is malformed.');
  return { status: 500, code: 'internal_error', message: 'Something went wrong on our side.' };
}
