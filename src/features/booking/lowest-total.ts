import type { BookableService } from '@/services/api/generated';
import { formatPrice } from '@/utils/money';

/** The lowest total of `services`, followed by "+" when the time can raise it. */
export function formatLowestTotal(services: BookableService[]): string {
  const totalKurus = services.reduce(
    (sum, { minPriceKurus }) => sum + minPriceKurus,
    0,
  );
  const canRise = services.some(
    ({ minPriceKurus, maxPriceKurus }) => maxPriceKurus > minPriceKurus,
  );
  return `${formatPrice(totalKurus)}${canRise ? '+' : ''}`;
}
