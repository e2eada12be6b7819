import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { QueryContent } from '@/components/QueryContent';
import { Sheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { EditBookingSheet } from '@/features/manual-booking/EditBookingSheet';
import { MoveBookingSheet } from '@/features/manual-booking/MoveBookingSheet';
import { usePanel } from '@/features/panel/panel-context';
import { useIsOnline } from '@/hooks/use-is-online';
import { getErrorMessage } from '@/services/api/errors';
import type { PanelBooking } from '@/services/api/generated';
import { getPanelBookingOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import {
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '@/theme/tokens';
import { BookingActions } from './BookingActions';
import { BookingSummary } from './BookingSummary';
import { CustomerHeader } from './CustomerHeader';

interface PanelBookingSheetProps {
  bookingId: string;
  /** The agenda's copy, shown until the detail loads and while offline. */
  listedBooking: PanelBooking | undefined;
  onClose(): void;
}

const ACTIONS_HEIGHT = CONTROL_HEIGHT + spacing.sm + MIN_TOUCH_SIZE;

export function PanelBookingSheet({
  bookingId,
  listedBooking,
  onClose,
}: PanelBookingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { businessId, hasPermission } = usePanel();
  const isOnline = useIsOnline();
  const [form, setForm] = useState<'move' | 'edit'>();
  const detailQuery = useQuery(
    getPanelBookingOptions({ path: { businessId, bookingId } }),
  );
  const detail = detailQuery.data;
  const booking = listedBooking ?? detail;
  const closeForm = (): void => setForm(undefined);

  if (booking && form === 'move') {
    return (
      <MoveBookingSheet
        booking={booking}
        onMoved={onClose}
        onClose={closeForm}
      />
    );
  }
  if (booking && form === 'edit') {
    return <EditBookingSheet booking={booking} onClose={closeForm} />;
  }

  const renderActions = (): ReactNode => {
    if (!hasPermission('bookings')) return null;
    if (!isOnline) {
      return (
        <Callout tone="amber" message={t('common.states.offlineBanner')} />
      );
    }
    if (detail) {
      return (
        <BookingActions
          booking={detail}
          onMove={() => setForm('move')}
          onStatusChanged={onClose}
        />
      );
    }
    if (detailQuery.error) {
      return (
        <Callout
          tone="red"
          message={getErrorMessage(detailQuery.error)}
          action={{ label: t('common.retry'), onPress: detailQuery.refetch }}
        />
      );
    }
    return <Skeleton height={ACTIONS_HEIGHT} borderRadius={radius.control} />;
  };

  return (
    <Sheet
      title={t('agenda.sheet.title')}
      header={
        booking && (
          <CustomerHeader
            booking={booking}
            history={detail}
            onLeave={onClose}
          />
        )
      }
      onClose={onClose}
    >
      <QueryContent query={{ ...detailQuery, data: booking }}>
        {(shownBooking) => (
          <>
            <BookingSummary
              booking={shownBooking}
              onEdit={detail?.isEditable ? () => setForm('edit') : undefined}
            />
            {renderActions()}
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
