import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { toTimeRange } from '../../utils/time-range.ts';
import type { ClosureRange } from '../availability/schedule.ts';

export type ClosureRow = Selectable<Tables['closures']>;
export type NewClosureRow = Omit<ClosureRow, 'id'>;

/** The closures that end after `endsAfter`, soonest first. */
export function listClosureRows(
  db: Database,
  businessId: string,
  endsAfter: Date,
): Promise<ClosureRow[]> {
  return db
    .selectFrom('closures')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('endAt', '>', endsAfter)
    .orderBy('startAt')
    .orderBy('id')
    .execute();
}

export async function listClosureRanges(
  db: Database,
  businessId: string,
  endsAfter: Date,
): Promise<ClosureRange[]> {
  const rows = await listClosureRows(db, businessId, endsAfter);
  return rows.map((row) => ({ ...row, ...toTimeRange(row) }));
}

export function insertClosure(
  db: Database,
  values: NewClosureRow,
): Promise<ClosureRow> {
  return db
    .insertInto('closures')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns the deleted row. */
export function deleteClosureRow(
  db: Database,
  businessId: string,
  closureId: string,
): Promise<ClosureRow> {
  return db
    .deleteFrom('closures')
    .where('businessId', '=', businessId)
    .where('id', '=', closureId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('closureId', closureId));
}
