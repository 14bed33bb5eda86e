export type ErrorStatus = 400 | 401 | 403 | 404 | 409 | 413 | 429 | 503;

/** An expected failure. Its message is shown to the user. */
export class HttpError extends Error {
  constructor(
    readonly status: ErrorStatus,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Identical for a missing row and for one that the caller may not know about. */
export function createNotFoundError(): HttpError {
  return new HttpError(404, 'not_found', "This isn't available. It may have been removed.");
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Sign in to continue.');
}

export function createForbiddenError(): HttpError {
  return new HttpError(403, 'forbidden', "Your account can't do this.");
}

export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw createNotFoundError();
  return value;
}
