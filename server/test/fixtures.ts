import { test as baseTest } from 'vitest';
import { createTestDatabase } from './databases.ts';
import { startTestServer } from './test-server.ts';

async function deleteAllRows(pool) {
  const { rows } = await pool.query(`
    select tablename from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%'
  `);
  const deletions = rows.map(
    ({ tablename }) => `deleted_${tablename} as (delete from ${tablename})`,
  );
  await pool.query(
    `with ${deletions.join(', ')} delete from graphile_worker._private_jobs`,
  );
}

/** `test` with a `server` fixture: a new server on empty tables for each test. */
export const test = baseTest.extend({
  database: [
    // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
    async ({}, use) => {
      const database = await createTestDatabase(
        process.env.TEST_TEMPLATE_DATABASE,
      );
      await use(database);
      await database.drop();
    },
    { scope: 'file' },
  ],
  server: async ({ database }, use) => {
    const server = await startTestServer(database.url);
    await deleteAllRows(server.pool);
    await use(server);
    await server.stop();
  },
  /** Starts another instance on the same database; takes the options of `startTestServer`. */
  startInstance: async ({ server }, use) => {
    const instances = [];
    await use(async (options) => {
      instances.push(await startTestServer(server.config.databaseUrl, options));
      return instances.at(-1);
    });
    await Promise.all(instances.map((instance) => instance.stop()));
  },
});
