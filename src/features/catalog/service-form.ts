import { i18n } from '@/i18n';
import type { Service } from '@/services/api/generated';
import { formatAmount, parsePrice } from '@/utils/money';

export type ServiceDetails = Pick<
  Service,
  'name' | 'durationMin' | 'priceKurus'
>;

interface ServiceValues {
  name: string;
  duration: string;
  price: string;
  resourceIds: string[];
}

const DURATION_LIMITS_MIN = { min: 5, max: 480 };

/** Reads "45", "45 dk" or "45 min" as minutes; NaN for anything else. */
function parseDuration(text: string): number {
  return Number(
    text.match(/^\s*(\d+)\s*(dk|dakika|min|minutes)?\.?\s*$/i)?.[1],
  );
}

export function validateDuration(text: string): string | undefined {
  const { min, max } = DURATION_LIMITS_MIN;
  const durationMin = parseDuration(text);
  const isValid = durationMin >= min && durationMin <= max;
  if (!isValid) return i18n.t('catalog.services.durationInvalid', { min, max });
}

export function toServiceValues(
  service: ServiceDetails | undefined,
  resourceIds: string[],
): ServiceValues {
  return {
    name: service?.name ?? '',
    duration: service ? String(service.durationMin) : '',
    price: service ? formatAmount(service.priceKurus) : '',
    resourceIds,
  };
}

/** `values` must have passed validation. */
export function toServiceDetails(values: ServiceValues): ServiceDetails {
  return {
    name: values.name.trim(),
    durationMin: parseDuration(values.duration),
    priceKurus: Number(parsePrice(values.price)),
  };
}
