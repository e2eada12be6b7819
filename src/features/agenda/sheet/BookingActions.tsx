import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/confirmation-store';
import { showToast } from '@/components/toast-store';
import { confirmSkipWeek } from '@/features/series/confirm-skip-week';
import { i18n } from '@/i18n';
import type {
  BookingStatus,
  PanelBookingDetail,
} from '@/services/api/generated';
import { updatePanelBookingMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { spacing } from '@/theme/tokens';
import { formatDateTime } from '@/utils/dates';
import { formatCustomerLabel } from '../booking-presentation';
import { isMovable } from '../grid/drag-target';

interface BookingActionsProps {
  booking: PanelBookingDetail;
  onMove(): void;
  onStatusChanged(): void;
}

function confirmCancellation(booking: PanelBookingDetail): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('agenda.cancelDialog.title'),
    message: i18n.t('agenda.cancelDialog.message', {
      name: formatCustomerLabel(booking),
      time: formatDateTime(booking.start),
    }),
    confirmLabel: i18n.t('agenda.cancelDialog.confirm'),
    cancelLabel: i18n.t('agenda.keepBooking'),
    isDestructive: true,
  });
}

/** A button for each change that the server allows now. */
export function BookingActions({
  booking,
  onMove,
  onStatusChanged,
}: BookingActionsProps): ReactNode {
  const { t } = useTranslation();
  const { businessId, id: bookingId, allowedStatuses, seriesId } = booking;
  const update = useMutation(updatePanelBookingMutation());
  const pendingStatus = update.isPending && update.variables.body.status;

  const setStatus = (status: BookingStatus): void =>
    update.mutate(
      { path: { businessId, bookingId }, body: { status } },
      {
        onSuccess() {
          const isSkipped = seriesId && status === 'cancelled';
          showToast(
            t(
              isSkipped ? 'series.skip.done' : `agenda.statusChanged.${status}`,
            ),
          );
          onStatusChanged();
        },
      },
    );
  const cancelBooking = async (): Promise<void> => {
    const confirm = seriesId ? confirmSkipWeek : confirmCancellation;
    if (await confirm(booking)) setStatus('cancelled');
  };

  const renderStatusButton = (
    status: BookingStatus,
    props: Partial<ComponentProps<typeof Button>> & { label: string },
  ): ReactNode =>
    allowedStatuses.includes(status) && (
      <Button
        variant="neutral"
        isCompact
        requiresConnection
        isBusy={pendingStatus === status}
        isDisabled={update.isPending && pendingStatus !== status}
        onPress={() => setStatus(status)}
        style={styles.button}
        {...props}
      />
    );

  return (
    <View style={styles.actions}>
      {renderStatusButton('completed', {
        label: t('agenda.sheet.markCompleted'),
        variant: 'primary',
        icon: Check,
        isCompact: false,
        style: styles.primaryButton,
      })}
      {booking.isEditable && isMovable(booking) && (
        <Button
          label={t('agenda.sheet.move')}
          variant="neutral"
          isCompact
          requiresConnection
          isDisabled={update.isPending}
          onPress={onMove}
          style={styles.button}
        />
      )}
      {renderStatusButton('confirmed', { label: t('agenda.sheet.clearMark') })}
      {renderStatusButton('noshow', { label: t('agenda.sheet.markNoShow') })}
      {renderStatusButton('cancelled', {
        label: t(seriesId ? 'agenda.sheet.skipWeek' : 'agenda.sheet.cancel'),
        variant: 'destructive',
        onPress: cancelBooking,
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  primaryButton: { width: '100%' },
  button: { flexGrow: 1, minWidth: '28%' },
});
