import { sql, type Insertable, type RawBuilder, type Updateable } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import { saveResourceVersion } from '../hours/versions.ts';

export type CatalogTable = 'resources' | 'services';

type NewRow<Table extends CatalogTable> = Omit<
  Insertable<Tables[Table]>,
  'sortOrder'
>;

function selectNextSortOrder(
  table: CatalogTable,
  businessId: string,
): RawBuilder<number> {
  return sql`(
    select coalesce(max(sort_order) + 1, 0) from ${sql.table(table)}
    where business_id = ${businessId}
  )`;
}

/** Appends a resource that follows the business's hours, and returns its id. */
export async function insertResource(
  db: Database,
  values: NewRow<'resources'>,
  firstVersion: { effectiveDate: string; active: boolean },
): Promise<string> {
  const sortOrder = selectNextSortOrder('resources', values.businessId);
  const { id } = await db
    .insertInto('resources')
    .values({ ...values, sortOrder })
    .returning('id')
    .executeTakeFirstOrThrow();
  await saveResourceVersion(db, id, {
    ...firstVersion,
    weeklyHours: null,
    breaks: [],
  });
  return id;
}

/** Appends a service and returns its id. */
export async function insertService(
  db: Database,
  values: NewRow<'services'>,
): Promise<string> {
  const sortOrder = selectNextSortOrder('services', values.businessId);
  const { id } = await db
    .insertInto('services')
    .values({ ...values, sortOrder })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateCatalogRow(
  db: Database,
  table: CatalogTable,
  id: string,
  values: Updateable<Tables['services']>,
): Promise<void> {
  if (Object.keys(values).length === 0) return;
  await db.updateTable(table).set(values).where('id', '=', id).execute();
}

/** Makes `serviceIds` exactly the services that the resource performs. */
export async function setResourceServices(
  db: Database,
  businessId: string,
  resourceId: string,
  serviceIds: string[],
): Promise<void> {
  await sql`
    update services
    set resource_ids = array_remove(resource_ids, ${resourceId}::uuid)
      || case when id = any(${serviceIds}::uuid[]) then array[${resourceId}::uuid] end
    where business_id = ${businessId} and archived_at is null
  `.execute(db);
}

export async function saveSortOrder(
  db: Database,
  table: CatalogTable,
  ids: string[],
): Promise<void> {
  await db
    .updateTable(table)
    .set({ sortOrder: sql`array_position(${ids}::uuid[], id)` })
    .where('id', '=', sql<string>`any(${ids}::uuid[])`)
    .execute();
}

export async function hasAnyBooking(
  db: Database,
  businessId: string,
): Promise<boolean> {
  const booking = await db
    .selectFrom('bookings')
    .select('id')
    .where('businessId', '=', businessId)
    .orderBy('startAt')
    .limit(1)
    .executeTakeFirst();
  return booking !== undefined;
}

export async function insertPriceRule(
  db: Database,
  values: Insertable<Tables['priceRules']>,
): Promise<string> {
  const { id } = await db
    .insertInto('priceRules')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updatePriceRuleRow(
  db: Database,
  id: string,
  values: Updateable<Tables['priceRules']>,
): Promise<void> {
  await db.updateTable('priceRules').set(values).where('id', '=', id).execute();
}

export async function deletePriceRuleRow(
  db: Database,
  id: string,
): Promise<void> {
  await db.deleteFrom('priceRules').where('id', '=', id).execute();
}
