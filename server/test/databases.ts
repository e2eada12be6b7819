import { randomBytes } from 'node:crypto';
import pg from 'pg';

export function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL);
  url.pathname = databaseName;
  return url.toString();
}

async function runAdminStatement(statement) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creates a database beside the one in DATABASE_URL, which tests never touch. */
export async function createTestDatabase(templateName = 'template1') {
  const name = `sirasende_test_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(`create database ${name} template ${templateName}`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runAdminStatement(`drop database ${name} with (force)`),
  };
}
