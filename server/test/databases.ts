import { randomBytes } from 'node:crypto';
import {
  dropDatabase,
  replaceDatabaseName,
  runAdminStatement,
  terminateConnections,
} from '../dev/admin-database.ts';
import { readDatabaseUrl } from '../src/config.ts';

/** Creates a database beside the one in DATABASE_URL, which tests never touch. */
export async function createTestDatabase(templateName = 'template1') {
  const name = `sirasende_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(readDatabaseUrl(process.env), name);
  await runAdminStatement(
    url,
    `create database ${name} template ${templateName}`,
  );
  return {
    name,
    url,
    drop: () => dropDatabase(url, name),
    /** Drops and refuses every connection to this database, as an outage does. */
    async startOutage() {
      await runAdminStatement(
        url,
        `alter database ${name} allow_connections false`,
      );
      await terminateConnections(url, name);
    },
    endOutage: () =>
      runAdminStatement(url, `alter database ${name} allow_connections true`),
  };
}
