import { i18n } from '@/i18n';
import type { Quote } from '@/services/api/generated';
import { formatRelativeDate, formatTime, getLocalDate } from '@/utils/dates';
import { formatPrice } from '@/utils/money';
import { formatPhone } from '@/utils/phone';

/** The name, or else the phone, or else a placeholder. */
export function formatCustomerName(name: string, phone: string | null): string {
  return (
    name ||
    (phone ? formatPhone(phone) : i18n.t('manualBooking.customer.unnamed'))
  );
}

export function formatStart(start: string): string {
  return `${formatRelativeDate(getLocalDate(start), 'short')} ${formatTime(start)}`;
}

/** The text of a SubmitBar: the total once it is known, above the start and the resource. */
export function formatQuoteSummary(
  start: string | undefined,
  quote: Quote | undefined,
  resourceName: string | undefined,
): { title: string; subtitle?: string } {
  if (!start) return { title: i18n.t('manualBooking.time.choose') };
  return {
    title: quote ? formatPrice(quote.totalKurus) : '₺…',
    subtitle: [formatStart(start), resourceName].filter(Boolean).join(' · '),
  };
}
