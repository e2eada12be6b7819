import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StackHeader } from '@/components/StackHeader';
import { CustomerSelector } from '@/features/manual-booking/CustomerSelector';
import { ResourceSelector } from '@/features/manual-booking/ResourceSelector';
import {
  resolveSelection,
  type SelectionChoice,
} from '@/features/manual-booking/selection';
import { ServiceSelector } from '@/features/manual-booking/ServiceSelector';
import {
  useCustomerInput,
  type CustomerBody,
} from '@/features/manual-booking/use-customer-input';
import { usePanel } from '@/features/panel/panel-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { Catalog } from '@/services/api/generated';
import { getToday, getWeekday } from '@/utils/dates';
import { parsePrice } from '@/utils/money';
import { makeOptional, validatePrice } from '@/utils/validation';
import { ScheduleFields, type SeriesSchedule } from './ScheduleFields';
import { SeriesFooter } from './SeriesFooter';
import { SeriesPreviewSection } from './SeriesPreviewSection';
import { useSeriesCreation } from './use-series-creation';
import { useSeriesPreview } from './use-series-preview';

function createInitialSchedule(): SeriesSchedule {
  const today = getToday();
  return {
    weekday: getWeekday(today),
    startTime: '',
    startDate: today,
    endDate: null,
  };
}

export function SeriesForm({ catalog }: { catalog: Catalog }): ReactNode {
  const { t } = useTranslation();
  const customer = useCustomerInput();
  const priceForm = useForm({ defaultValues: { price: '' } });
  const [choice, setChoice] = useState<SelectionChoice>({});
  const [schedule, setSchedule] = useState(createInitialSchedule);
  const { createSeries, isCreating, isCreated } = useSeriesCreation();
  const hasTime = schedule.startTime !== '';
  useDiscardGuard(
    (priceForm.formState.isDirty || customer.isDirty || hasTime) && !isCreated,
  );

  const selection = resolveSelection(catalog, choice, customer.knownCustomer);
  const { serviceIds, qualifiedResources } = selection;
  const resource = selection.resource ?? qualifiedResources[0];
  const pattern =
    resource && hasTime && serviceIds.length > 0
      ? { ...schedule, serviceIds, resourceId: resource.id }
      : undefined;
  const previewQuery = useSeriesPreview(pattern);
  const preview = previewQuery.data;

  const save = async (
    customerBody: CustomerBody,
    price: string,
  ): Promise<void> => {
    const agreedPriceKurus = price.trim() ? Number(parsePrice(price)) : null;
    if (pattern && preview)
      await createSeries(
        { ...pattern, ...customerBody, agreedPriceKurus },
        preview,
      );
  };
  const submit = customer.handleSubmit((customerBody) =>
    priceForm.handleSubmit(({ price }) => save(customerBody, price))(),
  );

  return (
    <Screen
      footer={
        <SeriesFooter
          schedule={schedule}
          preview={isCreated ? undefined : preview}
          isBusy={isCreating}
          onSubmit={submit}
        />
      }
    >
      <StackHeader title={t('series.new')} subtitle={usePanel().businessName} />
      <ScrollContent>
        <CustomerSelector input={customer} isNameRequired />
        <ServiceSelector
          catalog={catalog}
          selection={selection}
          onChange={(chosenIds) =>
            setChoice({ ...choice, serviceIds: chosenIds })
          }
        />
        <ResourceSelector
          resources={qualifiedResources}
          selectedResource={resource}
          onChange={(resourceId) => setChoice({ ...choice, resourceId })}
        />
        <ScheduleFields schedule={schedule} onChange={setSchedule} />
        <FormTextField
          control={priceForm.control}
          name="price"
          validate={makeOptional(validatePrice)}
          label={t('series.form.price')}
          hint={t('series.form.priceHint')}
          placeholder={t('manualBooking.customer.optional')}
          inputMode="decimal"
        />
        {pattern && (
          <SeriesPreviewSection
            query={previewQuery}
            isOpenEnded={!schedule.endDate}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
