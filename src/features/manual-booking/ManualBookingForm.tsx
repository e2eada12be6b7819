import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StackHeader } from '@/components/StackHeader';
import { usePanel } from '@/features/panel/panel-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { Catalog } from '@/services/api/generated';
import type { BookingTime } from './booking-time';
import { CustomerSelector } from './CustomerSelector';
import { formatQuoteSummary } from './format';
import { useQuoteQuery, useSlotsQuery } from './queries';
import { QuoteNotice } from './QuoteNotice';
import { ResourceSelector } from './ResourceSelector';
import { resolveSelection, type SelectionChoice } from './selection';
import { ServiceSelector } from './ServiceSelector';
import { PanelSlotPicker } from './PanelSlotPicker';
import { SubmitBar } from './SubmitBar';
import { useBookingCreation } from './use-booking-creation';
import { useCustomerInput, type InitialCustomer } from './use-customer-input';

interface ManualBookingFormProps {
  catalog: Catalog;
  initialCustomer: InitialCustomer;
  initialChoice: SelectionChoice;
  initialTime: BookingTime;
}

export function ManualBookingForm({
  catalog,
  initialCustomer,
  initialChoice,
  initialTime,
}: ManualBookingFormProps): ReactNode {
  const { t } = useTranslation();
  const { businessName, businessType } = usePanel();
  const customer = useCustomerInput(initialCustomer);
  const [editedChoice, setChoice] = useState<SelectionChoice>();
  const [editedTime, setTime] = useState<BookingTime>();
  const choice = editedChoice ?? initialChoice;
  const time = editedTime ?? initialTime;
  const { createBooking, isCreating, isCreated } = useBookingCreation();
  const isDirty = customer.isDirty || Boolean(editedChoice ?? editedTime);
  useDiscardGuard(isDirty && !isCreated);

  const { date, start } = time;
  const selection = resolveSelection(catalog, choice, customer.knownCustomer);
  const { qualifiedResources } = selection;
  const serviceIds = qualifiedResources.length > 0 ? selection.serviceIds : [];
  const slotsQuery = useSlotsQuery({
    serviceIds,
    resourceId: selection.resource?.id,
    date,
  });

  // For any resource, the slot names the first free one. A taken slot or a time off the grid names none.
  const slot = slotsQuery.data?.slots.find(
    (candidate) => candidate.start === start,
  );
  const resource =
    selection.resource ??
    qualifiedResources.find(({ id }) => id === slot?.resourceId);
  const needsResource = Boolean(start && slotsQuery.data && !resource);
  const quoteQuery = useQuoteQuery({
    serviceIds,
    resourceId: resource?.id,
    start,
    customerId: customer.knownCustomer?.id,
  });
  const quote = quoteQuery.data;

  const submit = customer.handleSubmit((customerBody) => {
    if (resource && start)
      createBooking({
        ...customerBody,
        serviceIds,
        resourceId: resource.id,
        start,
      });
  });

  return (
    <Screen
      footer={
        <>
          {!isCreated && <QuoteNotice query={quoteQuery} />}
          {!isCreated && needsResource && (
            <Callout
              tone={slot ? 'red' : 'amber'}
              message={t(
                slot
                  ? 'manualBooking.time.taken'
                  : `manualBooking.${businessType}.chooseResource`,
              )}
            />
          )}
          <SubmitBar
            {...formatQuoteSummary(start, quote, resource?.name)}
            label={t('common.save')}
            isDisabled={!quote || quote.isTaken}
            isBusy={isCreating || isCreated}
            onSubmit={submit}
          />
        </>
      }
    >
      <StackHeader title={t('manualBooking.title')} subtitle={businessName} />
      <ScrollContent>
        <CustomerSelector
          input={customer}
          autoFocus={!initialCustomer.customerName}
        />
        <ServiceSelector
          catalog={catalog}
          selection={selection}
          onChange={(chosenIds) =>
            setChoice({ ...choice, serviceIds: chosenIds })
          }
        />
        <ResourceSelector
          resources={qualifiedResources}
          selectedResource={selection.resource}
          allowsAny
          onChange={(resourceId) => setChoice({ ...choice, resourceId })}
        />
        {serviceIds.length > 0 && (
          <PanelSlotPicker
            time={time}
            slotsQuery={slotsQuery}
            onChange={setTime}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
