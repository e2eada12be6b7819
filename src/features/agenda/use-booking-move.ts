import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/confirmation-store';
import { showToast } from '@/components/toast-store';
import { useBookingUpdate } from '@/features/manual-booking/use-booking-update';
import type { PanelBooking } from '@/services/api/generated';
import { formatTime } from '@/utils/dates';
import { joinDetails } from '@/utils/join-details';
import { formatCustomerLabel } from './booking-presentation';
import type { AgendaSlot } from './grid/drag-target';

/** Moves a dropped booking after a confirmation. Resolves once the agenda shows the result. */
export function useBookingMove(
  refetchAgenda: () => Promise<unknown>,
): (booking: PanelBooking, slot: AgendaSlot) => Promise<void> {
  const { t } = useTranslation();
  const { updateBooking } = useBookingUpdate();

  return async (booking, { resource, start }) => {
    if (resource.id === booking.resourceId && start === booking.start) return;
    const isConfirmed = await requestConfirmation({
      title: t('agenda.moveDialog.title'),
      message: t('agenda.moveDialog.message', {
        name: formatCustomerLabel(booking),
        previous: joinDetails(formatTime(booking.start), booking.resourceName),
        next: joinDetails(formatTime(start), resource.name),
      }),
      confirmLabel: t('agenda.sheet.move'),
    });
    if (!isConfirmed) return;
    if (await updateBooking(booking, { start, resourceId: resource.id })) {
      showToast(t('manualBooking.move.done'));
      await refetchAgenda();
    }
  };
}
