import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/toast-store';
import { usePanel } from '@/features/panel/panel-context';
import { getErrorBody } from '@/services/api/errors';
import type { CreatePanelBookingData } from '@/services/api/generated';
import { createPanelBookingMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { confirmWarnings } from './confirmations';

interface BookingCreation {
  createBooking(body: CreatePanelBookingData['body']): void;
  isCreating: boolean;
  isCreated: boolean;
}

/** Creates a manual booking, asking first about warnings, then opens the agenda on its date. */
export function useBookingCreation(): BookingCreation {
  const { t } = useTranslation();
  const { path } = usePanel();
  const { mutate, data, isPending, isSuccess } = useMutation({
    ...createPanelBookingMutation(),
    meta: { handledErrorCodes: ['booking_has_warnings'] },
    onSuccess: () => showToast(t('manualBooking.created')),
  });

  // In an effect, so that the discard guard is off before the screen is left.
  const date = data?.businessDate;
  useEffect(() => {
    if (date) router.dismissTo({ pathname: '/agenda', params: { date } });
  }, [date]);

  const createBooking: BookingCreation['createBooking'] = (body) =>
    mutate(
      { path, body },
      {
        async onError(error) {
          const warnings = getErrorBody(error)?.warnings;
          if (warnings && (await confirmWarnings(warnings)))
            createBooking({ ...body, ignoreWarnings: true });
        },
      },
    );

  return { createBooking, isCreating: isPending, isCreated: isSuccess };
}
