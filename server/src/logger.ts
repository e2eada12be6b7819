import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/**
 * Copies only known fields, because libraries attach rows, requests and
 * credentials to their errors. PostgreSQL also quotes values in its messages.
 */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack
    ?.split('\n')
    .filter((line) => line.startsWith('    at '))
    .join('\n');
  if (error instanceof pg.DatabaseError) {
    const { code, table, constraint, routine } = error;
    return { type: 'DatabaseError', code, table, constraint, routine, stack };
  }
  return {
    type: error.constructor.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack,
    cause: error.cause ? serializeError(error.cause) : undefined,
    errors:
      error instanceof AggregateError
        ? error.errors.map(serializeError)
        : undefined,
  };
}
