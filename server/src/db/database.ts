import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { CamelCaseRowPlugin } from './CamelCaseRowPlugin.ts';
import { withPreparedStatements } from './prepared-statements.ts';
import type { AccountTables } from './tables/accounts.ts';
import type { BookingTables } from './tables/bookings.ts';
import type { BusinessTables } from './tables/businesses.ts';
import type { NoticeTables } from './tables/notices.ts';

export type Tables = AccountTables &
  BusinessTables &
  BookingTables &
  NoticeTables;

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;

export const CONNECTION_TIMEOUT_MS = 10_000;

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);
// Several times faster than pg's parser, which also covers years BC and infinity.
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text));

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation costs more than any of these short queries.
    options: '-c jit=off',
  });
  // Without these listeners, a dropped connection terminates the process.
  pool.on('error', (err) => logger.warn({ err }, 'Idle connection failed'));
  pool.on('connect', (client) => {
    client.on('error', (err) => logger.warn({ err }, 'Connection failed'));
  });
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
    plugins: [new CamelCaseRowPlugin()],
  });
}
