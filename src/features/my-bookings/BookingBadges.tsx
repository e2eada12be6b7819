import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { i18n } from '@/i18n';
import type { Booking } from '@/services/api/generated';
import { spacing } from '@/theme/tokens';
import { MINUTE_MS } from '@/utils/dates';
import { isUpcoming } from './booking-actions';

interface BookingBadgesProps {
  booking: Booking;
  nowMs: number;
}

const STATUS_TONES = {
  completed: 'green',
  cancelled: 'neutral',
  noshow: 'red',
} as const;
const MAX_COUNTDOWN_HOURS = 6;

function formatTimeUntilStart(
  start: string,
  nowMs: number,
): string | undefined {
  const minutes = Math.ceil((Date.parse(start) - nowMs) / MINUTE_MS);
  if (minutes <= 0) return i18n.t('myBookings.started');
  if (minutes < 60) return i18n.t('myBookings.inMinutes', { minutes });
  const hours = Math.floor(minutes / 60);
  if (hours > MAX_COUNTDOWN_HOURS) return undefined;
  return minutes % 60 === 0
    ? i18n.t('myBookings.inHours', { hours })
    : i18n.t('myBookings.inHoursAndMinutes', { hours, minutes: minutes % 60 });
}

/** The countdown, final status and series of a booking, where each applies. */
export function BookingBadges({
  booking,
  nowMs,
}: BookingBadgesProps): ReactNode {
  const { t } = useTranslation();
  const { status, seriesId } = booking;
  const countdown =
    isUpcoming(booking, nowMs) && formatTimeUntilStart(booking.start, nowMs);
  if (!countdown && !seriesId && status === 'confirmed') return null;

  return (
    <Row gap="xs" style={styles.badges}>
      {countdown ? <Badge icon={Clock} tone="green" label={countdown} /> : null}
      {status !== 'confirmed' && (
        <Badge
          tone={STATUS_TONES[status]}
          label={t(
            status === 'noshow'
              ? 'myBookings.missed'
              : `common.bookingStatus.${status}`,
          )}
        />
      )}
      {seriesId ? (
        <Badge icon={Repeat} tone="violet" label={t('common.series')} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { flexWrap: 'wrap', marginTop: spacing.xs },
});
