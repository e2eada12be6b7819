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
