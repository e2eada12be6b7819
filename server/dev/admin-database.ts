import pg from 'pg';
import { ConfigError } from '../src/config.ts';
import { CONNECTION_TIMEOUT_MS } from '../src/db/database.ts';

const UNKNOWN_DATABASE_CODE = '3D000';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.toString();
}

/** Runs `statement` in the `postgres` database of the server that `databaseUrl` names. */
export function runAdminStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

/** Ends this role's connections to the database. It may not end those of autovacuum. */
export function terminateConnections(
  databaseUrl: string,
  name: string,
): Promise<void> {
  return runAdminStatement(
    databaseUrl,
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = ${pg.escapeLiteral(name)} and usename = current_user`,
  );
}

/** A plain drop stops autovacuum by itself, whereas `with (force)` fails on it. */
export async function dropDatabase(
  databaseUrl: string,
  name: string,
): Promise<void> {
  await terminateConnections(databaseUrl, name);
  await runAdminStatement(
    databaseUrl,
    `drop database if exists ${pg.escapeIdentifier(name)}`,
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    const { cause } = error as Error;
    const isMissing =
      cause instanceof pg.DatabaseError && cause.code === UNKNOWN_DATABASE_CODE;
    if (!isMissing) throw error;
    const name = decodeURI(new URL(databaseUrl).pathname.slice(1));
    await runAdminStatement(
      databaseUrl,
      `create database ${pg.escapeIdentifier(name)}`,
    );
  }
}

async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code}). Start it, or correct DATABASE_URL.`,
      { cause },
    );
  });
  await client.query(statement).finally(() => client.end());
}
