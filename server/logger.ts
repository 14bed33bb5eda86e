import pino, { type DestinationStream, type Logger } from 'pino';

/** Database errors carry their SQL parameters, which can be note text, so only these are kept. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, base: undefined, serializers: { err: serializeError } },
    destination ?? pino.destination({ sync: false, minLength: 8192, periodicFlush: 200 }),
  );
}
