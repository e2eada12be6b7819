import dayjs from 'dayjs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { BusinessCover } from '@/components/covers/BusinessCover';
import { PriceBreakdown } from '@/components/PriceBreakdown';
import type { Slot } from '@/services/api/generated';
import { spacing } from '@/theme/tokens';
import { formatDateTime } from '@/utils/dates';
import { BookingFacts } from './BookingFacts';
import { BookingTerms } from './BookingTerms';
import { NoteRow } from './NoteRow';
import type { BookingFlow } from './use-booking-flow';
import { useIsShortScreen } from './use-is-short-screen';

interface SummaryDetailsProps {
  flow: BookingFlow;
  slot: Slot;
  businessDate: string;
  cancelCutoffMin: number;
}

export function SummaryDetails({
  flow: { business, services, resourceName, movedBooking },
  slot,
  businessDate,
  cancelCutoffMin,
}: SummaryDetailsProps): ReactNode {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const pricedServices = services.map((service, index) => ({
    ...service,
    priceKurus: slot.servicePricesKurus[index] ?? service.priceKurus,
  }));
  const cancelDeadline = dayjs(slot.start).subtract(cancelCutoffMin, 'minute');

  return (
    <>
      <Card isFlush>
        {!isShortScreen && (
          <BusinessCover business={business} style={styles.cover} />
        )}
        <View style={styles.facts}>
          <BookingFacts
            business={business}
            start={slot.start}
            end={slot.end}
            businessDate={businessDate}
            resourceName={resourceName}
          />
        </View>
      </Card>
      <Card>
        <PriceBreakdown
          services={pricedServices}
          totalKurus={slot.totalKurus}
        />
      </Card>
      {movedBooking && (
        <NoteRow
          icon={CalendarClock}
          text={t('booking.move.previousTime', {
            time: formatDateTime(movedBooking.start),
          })}
        />
      )}
      <BookingTerms cancelDeadline={cancelDeadline.toISOString()} />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 3 },
  facts: { gap: spacing.md, padding: spacing.lg },
});
