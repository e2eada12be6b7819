import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import {
  selectPanelBookings,
  type PanelBookingRow,
} from '../bookings/repository.ts';
import type {
  CustomerListQuery,
  CustomerResponse,
  CustomerSuggestion,
  HistoryQuery,
  UpdateCustomerInput,
} from './schemas.ts';
import { matchCustomer } from './search.ts';

const SUGGESTION_COUNT = 5;
/** Customers known only by phone have an empty name and come last. */
const SORT_KEY = sql`name = '', name, id`;

export interface CustomerKey {
  businessId: string;
  customerId: string;
}

export type CustomerRow = Omit<CustomerResponse, 'createdAt'> & {
  createdAt: Date;
};

interface CustomerFilter extends Partial<CustomerListQuery> {
  customerId?: string;
  limit?: number;
}

/** The matching customers by name, each with the totals of their bookings. */
export async function listCustomerRows(
  db: Database,
  businessId: string,
  filter: CustomerFilter = {},
): Promise<CustomerRow[]> {
  const { rows } = await sql<CustomerRow>`
    select c.id, c.name, c.phone, c.is_blocked, c.note, c.created_at,
      visit_count, no_show_count, total_spent_kurus, last_visit_date
    from ${selectCustomers(businessId, filter)} c,
    lateral (
      select
        count(*) filter (where status = 'completed') as visit_count,
        count(*) filter (where status = 'noshow') as no_show_count,
        coalesce(sum(total_kurus) filter (where status = 'completed'), 0) as total_spent_kurus,
        max(business_date) filter (where status = 'completed') as last_visit_date
      from bookings where customer_id = c.id
    ) totals
    order by ${SORT_KEY}
  `.execute(db);
  return rows;
}

export async function listSuggestions(
  db: Database,
  businessId: string,
  search: string,
): Promise<CustomerSuggestion[]> {
  const { rows } = await sql<CustomerSuggestion>`
    select c.id, c.name, c.phone, c.is_blocked,
      latest.resource_id as last_resource_id,
      coalesce(jsonb_path_query_array(latest.services, '$[*].id'), '[]') as last_service_ids
    from ${selectCustomers(businessId, { search, limit: SUGGESTION_COUNT })} c
    left join lateral (
      select resource_id, services from bookings
      where customer_id = c.id order by start_at desc limit 1
    ) latest on true
    order by ${SORT_KEY}
  `.execute(db);
  return rows;
}

function selectCustomers(
  businessId: string,
  { customerId, search, cursor, limit }: CustomerFilter,
): RawBuilder<unknown> {
  const conditions = [sql`business_id = ${businessId}`];
  // A nameless walk-in or a deleted account opens from its booking, but is not listed.
  conditions.push(
    customerId
      ? sql`id = ${customerId}`
      : sql`(name != '' or phone is not null)`,
  );
  if (search) conditions.push(matchCustomer(search));
  if (cursor) {
    conditions.push(
      sql`(${SORT_KEY}) > (${cursor.name === ''}, ${cursor.name}, ${cursor.id})`,
    );
  }
  return sql`(
    select id, name, phone, is_blocked, note, created_at from customers
    where ${sql.join(conditions, sql` and `)}
    order by ${SORT_KEY} limit ${sql.lit(limit ?? null)}
  )`;
}

export async function updateCustomerRow(
  db: Database,
  { businessId, customerId }: CustomerKey,
  values: UpdateCustomerInput,
): Promise<void> {
  if (Object.keys(values).length === 0) return;
  await db
    .updateTable('customers')
    .set(values)
    .where('businessId', '=', businessId)
    .where('id', '=', customerId)
    .execute();
}

/** Up to `PAGE_SIZE + 1` of the customer's bookings, latest first. */
export function listCustomerBookingRows(
  db: Database,
  { businessId, customerId }: CustomerKey,
  { cursor }: HistoryQuery,
): Promise<PanelBookingRow[]> {
  let query = selectPanelBookings(db, businessId)
    .where('bookings.customerId', '=', customerId)
    .orderBy('bookings.startAt', 'desc')
    .orderBy('bookings.id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    query = query.where(
      sql<boolean>`(bookings.start_at, bookings.id) < (${cursor.start}, ${cursor.id})`,
    );
  }
  return query.execute();
}
