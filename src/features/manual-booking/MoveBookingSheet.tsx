import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/toast-store';
import { useCatalogQuery } from '@/features/catalog/use-catalog-query';
import type { PanelBooking } from '@/services/api/generated';
import type { BookingTime } from './booking-time';
import { BookingRow } from './BookingRow';
import { formatPriceChange } from './confirmations';
import { formatQuoteSummary } from './format';
import { useQuoteQuery, useSlotsQuery } from './queries';
import { QuoteNotice } from './QuoteNotice';
import { listQualifiedResources } from './selection';
import { PanelSlotPicker } from './PanelSlotPicker';
import { SubmitBar } from './SubmitBar';
import { useBookingUpdate } from './use-booking-update';

interface MoveBookingSheetProps {
  booking: PanelBooking;
  onMoved(): void;
  onClose(): void;
}

export function MoveBookingSheet({
  booking,
  onMoved,
  onClose,
}: MoveBookingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id: bookingId, serviceIds } = booking;
  const currentResource = {
    id: booking.resourceId,
    name: booking.resourceName,
  };
  const [resource, setResource] = useState(currentResource);
  const [time, setTime] = useState<BookingTime>({
    date: booking.businessDate,
    start: booking.start,
  });
  const { updateBooking, isUpdating } = useBookingUpdate();

  const catalog = useCatalogQuery().data;
  const otherResources = (
    catalog ? listQualifiedResources(catalog, serviceIds) : []
  ).filter(({ id }) => id !== currentResource.id);
  const isChanged =
    time.start !== booking.start || resource.id !== currentResource.id;
  const start = isChanged ? time.start : undefined;
  const params = { bookingId, serviceIds, resourceId: resource.id };
  const slotsQuery = useSlotsQuery({ ...params, date: time.date });
  const quoteQuery = useQuoteQuery({ ...params, start });
  const quote = quoteQuery.data;

  const submit = async (): Promise<void> => {
    const changes = {
      start,
      resourceId: resource.id,
      expectedTotalKurus: quote?.totalKurus,
    };
    if (!(await updateBooking(booking, changes))) return;
    showToast(t('manualBooking.move.done'));
    onMoved();
  };

  return (
    <Sheet
      title={t('manualBooking.move.title')}
      hasUnsavedChanges={isChanged}
      onClose={onClose}
      footer={
        <>
          <QuoteNotice query={quoteQuery} />
          {quote &&
            !quote.isTaken &&
            quote.totalKurus !== booking.totalKurus && (
              <Callout
                tone="amber"
                icon={Tag}
                message={formatPriceChange(
                  booking.totalKurus,
                  quote.totalKurus,
                )}
              />
            )}
          <SubmitBar
            {...formatQuoteSummary(start, quote, resource.name)}
            label={t('manualBooking.move.submit')}
            isDisabled={!quote || quote.isTaken}
            isBusy={isUpdating}
            onSubmit={submit}
          />
        </>
      }
    >
      <BookingRow booking={booking} />
      {otherResources.length > 0 && (
        <ChipRow>
          {[currentResource, ...otherResources].map((option) => (
            <Chip
              key={option.id}
              label={option.name}
              isSelected={option.id === resource.id}
              onPress={() => setResource(option)}
            />
          ))}
        </ChipRow>
      )}
      <PanelSlotPicker time={time} slotsQuery={slotsQuery} onChange={setTime} />
    </Sheet>
  );
}
