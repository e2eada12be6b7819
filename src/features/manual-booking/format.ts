import { i18n } from '@/i18n';
import type { Quote } from '@/services/api/generated';
import { formatRelativeDateTime } from '@/utils/dates';
import { joinDetails } from '@/utils/join-details';
import { formatPrice } from '@/utils/money';

/** The text of a SubmitBar: the total once it is known, above the start and the resource. */
export function formatQuoteSummary(
  start: string | undefined,
  quote: Quote | undefined,
  resourceName: string | undefined,
): { title: string; subtitle?: string } {
  if (!start) return { title: i18n.t('manualBooking.time.choose') };
  return {
    title: quote ? formatPrice(quote.totalKurus) : '₺…',
    subtitle: joinDetails(formatRelativeDateTime(start), resourceName),
  };
}
