import type { Database } from '../../db/database.ts';
import type { Locale } from '../../db/tables/accounts.ts';
import { selectPanelBookings } from '../bookings/repository.ts';
import { listCustomerRows } from '../customers/repository.ts';
import type { Period } from '../reports/period.ts';
import { matchPeriod } from '../reports/repository.ts';
import {
  formatAmount,
  formatCsv,
  formatDate,
  formatPhone,
  formatTime,
} from './csv.ts';
import { LABELS_BY_LOCALE } from './labels.ts';

export async function exportCustomers(
  db: Database,
  businessId: string,
  locale: Locale,
): Promise<string> {
  const labels = LABELS_BY_LOCALE[locale];
  const customers = await listCustomerRows(db, businessId);
  return formatCsv(
    labels.customerHeaders,
    customers.map((customer) => ({
      name: customer.name,
      phone: customer.phone && formatPhone(customer.phone),
      visitCount: customer.visitCount,
      noShowCount: customer.noShowCount,
      totalSpent: formatAmount(customer.totalSpentKurus),
      lastVisit: customer.lastVisitDate && formatDate(customer.lastVisitDate),
      isBlocked: customer.isBlocked ? labels.yes : labels.no,
      note: customer.note,
    })),
  );
}

export async function exportBookings(
  db: Database,
  businessId: string,
  period: Period,
  locale: Locale,
): Promise<string> {
  const labels = LABELS_BY_LOCALE[locale];
  const bookings = await selectPanelBookings(db, businessId)
    .where(matchPeriod(businessId, period))
    .orderBy('bookings.startAt')
    .orderBy('resources.sortOrder')
    .execute();
  return formatCsv(
    labels.bookingHeaders,
    bookings.map((booking) => ({
      date: formatDate(booking.businessDate),
      start: formatTime(booking.startAt),
      end: formatTime(booking.endAt),
      customer: booking.customerName,
      phone: booking.customerPhone && formatPhone(booking.customerPhone),
      resource: booking.resourceName,
      services: booking.services.map(({ name }) => name).join(', '),
      total: formatAmount(booking.totalKurus),
      status: labels.statuses[booking.status],
      source: labels.sources[booking.source],
    })),
  );
}
