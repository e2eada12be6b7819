import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import { selectChordLength } from '../businesses/location.ts';
import type { BusinessSummaryRow } from '../businesses/summary.ts';
import type { DiscoverQuery } from './schemas.ts';
import { matchSearchText } from './search-text.ts';

const CARD_COLUMNS = sql`id, type, name, district, photo_id, schedule_version`;

interface ListedBusinessRow extends BusinessSummaryRow {
  scheduleVersion: string;
}

/** Up to `PAGE_SIZE + 1` listed businesses: the user's favorites, then the others, each by distance or name. */
export async function findListedBusinesses(
  db: Database,
  userId: string,
  query: DiscoverQuery,
): Promise<ListedBusinessRow[]> {
  const isPastFavorites = query.cursor?.isFavorite === false;
  const groups = (isPastFavorites ? [false] : [true, false]).map((isFavorite) =>
    selectGroup(userId, query, isFavorite),
  );
  const { rows } = await sql<ListedBusinessRow>`
    select ${CARD_COLUMNS}, is_favorite, chord_length
    from (${sql.join(groups, sql` union all `)}) as candidates
    order by is_favorite desc, chord_length, name, id
    limit ${sql.lit(PAGE_SIZE + 1)}
  `.execute(db);
  return rows;
}

/**
 * Reads one group in index order. A GiST index cannot sort by a second column,
 * so the group keeps its ties and the outer query breaks them.
 */
function selectGroup(
  userId: string,
  query: DiscoverQuery,
  isFavorite: boolean,
): RawBuilder<unknown> {
  const { type, search, cursor } = query;
  const isByDistance = query.lat !== undefined;
  const chordLength = selectChordLength(query);
  const favoriteIds = sql`array(select business_id from favorites where user_id = ${userId})`;

  const conditions = [
    sql`is_listed and archived_at is null`,
    isFavorite ? sql`id = any(${favoriteIds})` : sql`id <> all(${favoriteIds})`,
  ];
  if (type) conditions.push(sql`type = ${type}`);
  if (search) conditions.push(matchSearchText(search));
  if (cursor?.isFavorite === isFavorite) {
    conditions.push(
      isByDistance
        ? sql`(${chordLength}, name, id) > (${cursor.chordLength}, ${cursor.name}, ${cursor.id})`
        : sql`(name, id) > (${cursor.name}, ${cursor.id})`,
    );
  }

  return sql`(
    select ${CARD_COLUMNS},
      ${sql.lit(isFavorite)} as is_favorite, ${chordLength} as chord_length
    from businesses
    where ${sql.join(conditions, sql` and `)}
    order by ${isByDistance ? sql`chord_length` : sql`name, id`}
    fetch first ${sql.lit(PAGE_SIZE + 1)} rows with ties
  )`;
}
