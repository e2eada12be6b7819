import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Pool, PoolClient } from 'pg';

/** Bounds PostgreSQL's memory per connection, since list lengths vary the text of some statements. */
const MAX_STATEMENT_COUNT = 500;
const MAX_PARAMETER_COUNT = 30;

/** A prepared `select *` fails once a migration adds a column to its table. */
const ALL_COLUMNS_PATTERN = /(select |returning |, |\.)\*/;

const nameByText = new Map<string, string>();

/** Names the statements that Kysely sends, so that each connection parses and plans them once. */
export function withPreparedStatements(pool: Pool): PostgresPool {
  const adapters = new WeakMap<PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect();
      const adapter = adapters.get(client) ?? createClientAdapter(client);
      adapters.set(client, adapter);
      return adapter;
    },
    end: () => pool.end(),
  };
}

function createClientAdapter(client: PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): unknown =>
    client.query({ name: getStatementName(text, values.length), text, values });
  return {
    // The other overload takes a cursor, which this dialect is not configured with.
    query: query as PostgresPoolClient['query'],
    release: (destroy) => client.release(destroy),
  };
}

/** Text without parameters stays unnamed: a migration holds several statements. */
function getStatementName(
  text: string,
  parameterCount: number,
): string | undefined {
  if (parameterCount === 0 || parameterCount > MAX_PARAMETER_COUNT) return;
  if (
    !nameByText.has(text) &&
    nameByText.size < MAX_STATEMENT_COUNT &&
    !ALL_COLUMNS_PATTERN.test(text)
  ) {
    nameByText.set(text, `statement_${nameByText.size}`);
  }
  return nameByText.get(text);
}
