import { sql } from 'kysely';
import { expect } from 'vitest';
import { createTestUser } from '../../test/factories.ts';
import { test } from '../../test/fixtures.ts';

test('a statement that lists its columns is prepared', async ({ server }) => {
  const { rows } = await server.db.connection().execute(async (connection) => {
    await sql`select id from users where name = ${'Can'}`.execute(connection);
    return sql`select statement from pg_prepared_statements`.execute(
      connection,
    );
  });

  expect(rows).toEqual([{ statement: 'select id from users where name = $1' }]);
});

test.for([
  'select * from users',
  'select users.* from users',
  'select 1 as one, * from users',
])(
  '"%s" still runs after a migration adds a column',
  async (statement, { server }) => {
    const { id } = await createTestUser(server);
    const query = sql`${sql.raw(statement)} where id = ${id}`;

    const { rows } = await server.db
      .connection()
      .execute(async (connection) => {
        await query.execute(connection);
        await sql`alter table users add column extra integer default 7`.execute(
          connection,
        );
        const result = await query.execute(connection);
        await sql`alter table users drop column extra`.execute(connection);
        return result;
      });

    expect(rows).toMatchObject([{ extra: 7 }]);
  },
);
