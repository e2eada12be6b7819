import { requestConfirmation } from '@/components/confirmation-store';
import { i18n } from '@/i18n';
import type { BookingWarning } from '@/services/api/generated';
import { formatPrice } from '@/utils/money';

export function formatWarnings(warnings: BookingWarning[]): string {
  return warnings
    .map((warning) => i18n.t(`manualBooking.warnings.${warning}`))
    .join('\n');
}

export function formatPriceChange(
  previousKurus: number,
  nextKurus: number,
): string {
  return i18n.t('manualBooking.priceChange.message', {
    previous: formatPrice(previousKurus),
    next: formatPrice(nextKurus),
  });
}

export function confirmWarnings(warnings: BookingWarning[]): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('manualBooking.warnings.title'),
    message: formatWarnings(warnings),
    confirmLabel: i18n.t('manualBooking.warnings.confirm'),
  });
}

export function confirmPriceChange(
  previousKurus: number,
  nextKurus: number,
): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('manualBooking.priceChange.title'),
    message: formatPriceChange(previousKurus, nextKurus),
    confirmLabel: i18n.t('manualBooking.priceChange.confirm'),
  });
}
