import { vi } from 'vitest';

/** Runs `statement` in a transaction, and returns the function that commits it. */
export async function holdTransaction(server, statement, values) {
  const client = await server.pool.connect();
  await client.query('begin');
  await client.query(statement, values);
  return async () => {
    await client.query('commit');
    client.release();
  };
}

export function waitForBlockedQueries(server, queryCount) {
  return vi.waitUntil(
    async () => {
      const { rowCount } = await server.pool.query(`
        select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'
      `);
      return rowCount >= queryCount;
    },
    { timeout: 20_000 },
  );
}
