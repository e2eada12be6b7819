import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { joinDetails } from '@/utils/join-details';
import { toggleItem } from '@/utils/toggle-item';
import { formatLowestTotal } from './lowest-total';
import { ResourceList } from './ResourceList';
import { StepLayout } from './StepLayout';
import { TotalFooter } from './TotalFooter';
import type { BookingFlow } from './use-booking-flow';

/** Several services at a barbershop; one duration and the pitch at a pitch. */
export function ServicesStep({ flow }: { flow: BookingFlow }): ReactNode {
  const { t } = useTranslation();
  const { business, qualifiedResources, updateDraft } = flow;
  const isPitch = business.type === 'pitch';
  // Leaves out a chosen service that has since left the catalog.
  const chosenIds = flow.services.map(({ id }) => id);
  const hasServices = chosenIds.length > 0;
  const hasResource = qualifiedResources.length > 0;

  const toggleService = (serviceId: string): void => {
    updateDraft({
      serviceIds: isPitch ? [serviceId] : toggleItem(chosenIds, serviceId),
      resourceId: null,
      start: null,
    });
  };

  return (
    <StepLayout
      flow={flow}
      title={t(`booking.${business.type}.servicesTitle`)}
      footer={
        <>
          {hasServices && !hasResource && (
            <Callout tone="amber" message={t('booking.noQualifiedResource')} />
          )}
          <TotalFooter flow={flow} canContinue={hasServices && hasResource} />
        </>
      }
    >
      <AppText variant="bodySmall" color="muted">
        {t(`booking.${business.type}.servicesHint`)}
      </AppText>
      <ListGroup>
        {business.services.map((service) => (
          <ChoiceRow
            key={service.id}
            role={isPitch ? 'radio' : 'checkbox'}
            title={service.name}
            subtitle={joinDetails(
              t('common.duration', { minutes: service.durationMin }),
              formatLowestTotal([service]),
            )}
            isChecked={chosenIds.includes(service.id)}
            onPress={() => toggleService(service.id)}
          />
        ))}
      </ListGroup>
      {isPitch && qualifiedResources.length > 1 && (
        <>
          <SectionHeader title={t('booking.pitch.resourceTitle')} />
          <ResourceList flow={flow} />
        </>
      )}
    </StepLayout>
  );
}
