import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { useSlotAlerts } from '@/features/alerts/use-slot-alerts';
import type { BookingFlow } from './use-booking-flow';

interface TakenSlotOfferProps {
  flow: BookingFlow;
  start: string;
  /** The slot was free when the user chose it. */
  isJustTaken: boolean;
}

export function TakenSlotOffer({
  flow,
  start,
  isJustTaken,
}: TakenSlotOfferProps): ReactNode {
  const { t } = useTranslation();
  const { alertStarts, isSaving, toggleAlert } = useSlotAlerts(flow.selection);
  const hasAlert = alertStarts.includes(start);

  return (
    <>
      {hasAlert ? (
        <Callout
          tone="amber"
          icon={BellRing}
          title={t('booking.alerts.activeTitle')}
          message={t('booking.alerts.hint')}
        />
      ) : (
        <>
          <Callout
            tone="amber"
            icon={CalendarX}
            title={t(isJustTaken ? 'errors.slot_taken' : 'booking.takenTitle')}
            message={t('booking.alerts.offerHint')}
          />
          <Button
            icon={Bell}
            label={t('booking.alerts.offer')}
            isBusy={isSaving}
            requiresConnection
            onPress={() => toggleAlert(start)}
          />
        </>
      )}
      <Button
        variant="tonal"
        isCompact
        label={t('booking.chooseOtherTime')}
        onPress={flow.goBack}
      />
    </>
  );
}
