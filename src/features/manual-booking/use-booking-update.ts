import { useMutation } from '@tanstack/react-query';
import { usePanel } from '@/features/panel/panel-context';
import { getErrorBody } from '@/services/api/errors';
import type {
  PanelBooking,
  UpdatePanelBookingData,
} from '@/services/api/generated';
import { updatePanelBookingMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { confirmPriceChange, confirmWarnings } from './confirmations';

type BookingChanges = UpdatePanelBookingData['body'];

interface BookingUpdate {
  /** Resolves with whether the changes were saved. A failure has then been shown. */
  updateBooking(
    booking: Pick<PanelBooking, 'id' | 'totalKurus'>,
    changes: BookingChanges,
  ): Promise<boolean>;
  isUpdating: boolean;
}

/** Updates a panel booking, asking first about warnings and about a total that staff have not seen. */
export function useBookingUpdate(): BookingUpdate {
  const { path } = usePanel();
  const mutation = useMutation({
    ...updatePanelBookingMutation(),
    meta: { handledErrorCodes: ['booking_has_warnings', 'price_changed'] },
  });

  const updateBooking: BookingUpdate['updateBooking'] = async (
    booking,
    changes,
  ) => {
    const expectedTotalKurus =
      changes.expectedTotalKurus ?? changes.totalKurus ?? booking.totalKurus;
    try {
      await mutation.mutateAsync({
        path: { ...path, bookingId: booking.id },
        body: { ...changes, expectedTotalKurus },
      });
      return true;
    } catch (error) {
      const { warnings, totalKurus } = getErrorBody(error) ?? {};
      if (warnings && (await confirmWarnings(warnings))) {
        return updateBooking(booking, { ...changes, ignoreWarnings: true });
      }
      if (
        totalKurus !== undefined &&
        (await confirmPriceChange(booking.totalKurus, totalKurus))
      ) {
        return updateBooking(booking, {
          ...changes,
          expectedTotalKurus: totalKurus,
        });
      }
      return false;
    }
  };

  return { updateBooking, isUpdating: mutation.isPending };
}
