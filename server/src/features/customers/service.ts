import { withBusinessLock } from '../../db/business-lock.ts';
import type { Database } from '../../db/database.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { createPage, PAGE_SIZE, type Page } from '../../http/pagination.ts';
import { toIsoInstant } from '../../utils/local-time.ts';
import {
  toPanelBookingResponse,
  type PanelBookingResponse,
} from '../bookings/panel-schemas.ts';
import {
  listCustomerBookingRows,
  listCustomerRows,
  updateCustomerRow,
  type CustomerKey,
  type CustomerRow,
} from './repository.ts';
import type {
  CustomerListQuery,
  CustomerResponse,
  HistoryQuery,
  UpdateCustomerInput,
} from './schemas.ts';

export async function listCustomers(
  db: Database,
  businessId: string,
  query: CustomerListQuery,
): Promise<Page<CustomerResponse>> {
  const rows = await listCustomerRows(db, businessId, {
    ...query,
    limit: PAGE_SIZE + 1,
  });
  return createPage(rows, toCustomerResponse, ({ name, id }) => ({ name, id }));
}

export async function getCustomer(
  db: Database,
  { businessId, customerId }: CustomerKey,
): Promise<CustomerResponse> {
  const [row] = await listCustomerRows(db, businessId, { customerId });
  if (!row) throw createNotFoundError('customerId', customerId);
  return toCustomerResponse(row);
}

/** Takes the business lock, so that no booking from the app commits after a block has. */
export function updateCustomer(
  db: Database,
  key: CustomerKey,
  changes: UpdateCustomerInput,
): Promise<CustomerResponse> {
  return withBusinessLock(db, key.businessId, async (transaction) => {
    await updateCustomerRow(transaction, key, changes);
    return getCustomer(transaction, key);
  });
}

export async function listCustomerBookings(
  db: Database,
  key: CustomerKey,
  query: HistoryQuery,
): Promise<Page<PanelBookingResponse>> {
  const rows = await listCustomerBookingRows(db, key, query);
  // An empty page may also mean that the business has no such customer.
  if (rows.length === 0) await getCustomer(db, key);
  return createPage(rows, toPanelBookingResponse, ({ startAt, id }) => ({
    start: startAt,
    id,
  }));
}

function toCustomerResponse(row: CustomerRow): CustomerResponse {
  return {
    id: row.id,
    name: row.name,
    phone: row.phone,
    isBlocked: row.isBlocked,
    note: row.note,
    visitCount: row.visitCount,
    noShowCount: row.noShowCount,
    totalSpentKurus: row.totalSpentKurus,
    lastVisitDate: row.lastVisitDate,
    createdAt: toIsoInstant(row.createdAt.getTime()),
  };
}
