import { sql, type RawBuilder } from 'kysely';
import { createTextSchema } from '../../http/schemas.ts';

export const searchSchema = createTextSchema({ min: 0, max: 100 });

/** True when the `search_text` column contains every word, whatever its case and diacritics. */
export function matchSearchText(search: string): RawBuilder<boolean> {
  const conditions = search.split(' ').map((word) => {
    const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
    // The subquery makes a prepared statement normalize the pattern once, not for each row.
    return sql`search_text like (select normalize_search_text(${pattern}))`;
  });
  return sql<boolean>`(${sql.join(conditions, sql` and `)})`;
}
