import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { FormTextField } from '@/components/FormTextField';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryContent } from '@/components/QueryContent';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/toast-store';
import { useCatalogQuery } from '@/features/catalog/use-catalog-query';
import type {
  BookedService,
  Catalog,
  PanelBooking,
} from '@/services/api/generated';
import { formatAmount, formatPrice, parsePrice } from '@/utils/money';
import { validatePrice } from '@/utils/validation';
import { BookingRow } from './BookingRow';
import { useQuoteQuery } from './queries';
import { QuoteNotice } from './QuoteNotice';
import { ServiceChoices } from './ServiceChoices';
import { useBookingUpdate } from './use-booking-update';

interface EditBookingSheetProps {
  booking: PanelBooking;
  onClose(): void;
}

/** The booked services, which may have left the catalog, then the resource's other ones. */
function listServiceOptions(
  catalog: Catalog,
  booking: PanelBooking,
): BookedService[] {
  const otherServices = catalog.services.filter(
    ({ id, resourceIds }) =>
      resourceIds.includes(booking.resourceId) &&
      !booking.serviceIds.includes(id),
  );
  return [...booking.services, ...otherServices];
}

export function EditBookingSheet({
  booking,
  onClose,
}: EditBookingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id: bookingId, resourceId, start } = booking;
  const [serviceIds, setServiceIds] = useState(booking.serviceIds);
  const { updateBooking, isUpdating } = useBookingUpdate();
  const catalogQuery = useCatalogQuery();
  const quoteQuery = useQuoteQuery({
    bookingId,
    resourceId,
    start,
    serviceIds,
  });
  const quote = quoteQuery.data;

  // The price follows the quote until staff type one.
  const form = useForm({
    defaultValues: { price: formatAmount(booking.totalKurus) },
    values: quote && { price: formatAmount(quote.totalKurus) },
    resetOptions: {
      keepDirtyValues: true,
      keepErrors: true,
      keepIsSubmitted: true,
    },
  });
  const isPriceTyped = Boolean(form.formState.dirtyFields.price);
  const areServicesChanged = serviceIds.join() !== booking.serviceIds.join();
  // A no-show does not block its time, so it may overlap.
  const isOverlapping = quote?.isTaken && booking.status !== 'noshow';
  const servicesKurus = quote?.services.reduce(
    (sum, { priceKurus }) => sum + priceKurus,
    0,
  );

  const submit = form.handleSubmit(async ({ price }) => {
    const totalKurus = Number(parsePrice(price));
    if (!(await updateBooking(booking, { serviceIds, totalKurus }))) return;
    showToast(t('manualBooking.edit.done'));
    onClose();
  });

  return (
    <Sheet
      title={t('manualBooking.edit.title')}
      hasUnsavedChanges={areServicesChanged || isPriceTyped}
      onClose={onClose}
      footer={
        <>
          {serviceIds.length === 0 && (
            <Callout tone="amber" message={t('manualBooking.noService')} />
          )}
          {isOverlapping && (
            <Callout
              tone="red"
              icon={CircleAlert}
              message={t('manualBooking.edit.taken')}
            />
          )}
          {!quote && <QuoteNotice query={quoteQuery} />}
          <Button
            label={t('common.save')}
            isDisabled={!quote || isOverlapping}
            isBusy={isUpdating}
            requiresConnection
            onPress={submit}
          />
        </>
      }
    >
      <BookingRow booking={booking} />
      <FormTextField
        control={form.control}
        name="price"
        validate={validatePrice}
        label={t('manualBooking.edit.price')}
        hint={t('manualBooking.edit.priceHint', {
          price: servicesKurus === undefined ? '…' : formatPrice(servicesKurus),
        })}
        inputMode="decimal"
        selectTextOnFocus
      />
      <QueryContent
        query={catalogQuery}
        skeleton={<ListSkeleton rowCount={3} />}
      >
        {(catalog) => (
          <ServiceChoices
            services={listServiceOptions(catalog, booking)}
            selectedIds={serviceIds}
            onChange={setServiceIds}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}
