import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { getErrorMessage } from '@/services/api/errors';
import type { Quote } from '@/services/api/generated';
import { getCurrentStart } from './booking-time';
import { formatWarnings } from './confirmations';

/** The most important thing that staff should know about the chosen time, if any. */
export function QuoteNotice({
  query,
}: {
  query: UseQueryResult<Quote, unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const { data: quote, error, refetch } = query;
  if (!quote) {
    return error ? (
      <Callout
        tone="red"
        icon={CircleAlert}
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    ) : null;
  }
  if (quote.isTaken) {
    return (
      <Callout
        tone="red"
        icon={CircleAlert}
        message={t('manualBooking.time.taken')}
      />
    );
  }
  if (quote.warnings.length > 0) {
    return (
      <Callout
        tone="amber"
        icon={TriangleAlert}
        message={formatWarnings(quote.warnings)}
      />
    );
  }
  if (quote.end <= getCurrentStart()) {
    return (
      <Callout
        tone="neutral"
        icon={RotateCcwClock}
        message={t('manualBooking.time.past')}
      />
    );
  }
  return null;
}
