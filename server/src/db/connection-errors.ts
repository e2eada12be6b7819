import pg from 'pg';

const SOCKET_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  // The Unix socket does not exist while PostgreSQL is down.
  'ENOENT',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

// The pg client gives these errors no code.
const CLIENT_ERROR_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Client has encountered a connection error)/;

/** Whether PostgreSQL could not be reached, refused the connection or dropped it. */
export function isConnectionError(error: NodeJS.ErrnoException): boolean {
  if (error instanceof pg.DatabaseError) return error.severity === 'FATAL';
  return (
    SOCKET_ERROR_CODES.has(error.code ?? '') ||
    CLIENT_ERROR_PATTERN.test(error.message)
  );
}
