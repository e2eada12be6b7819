import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ListGroup } from '@/components/ListGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { joinDetails } from '@/utils/join-details';
import { formatServiceDuration } from '@/utils/service-duration';
import { toggleItem } from '@/utils/toggle-item';
import { formatLowestTotal } from './lowest-total';
import { ResourceList } from './ResourceList';
import { ServicesFooter } from './ServicesFooter';
import { StepLayout } from './StepLayout';
import type { BookingFlow } from './use-booking-flow';

/** Several services at a barbershop; one duration and the pitch at a pitch. */
export function ServicesStep({ flow }: { flow: BookingFlow }): ReactNode {
  const { t } = useTranslation();
  const { business, qualifiedResources, updateDraft } = flow;
  const isPitch = business.type === 'pitch';
  // Leaves out a chosen service that has since left the catalog.
  const chosenIds = flow.services.map(({ id }) => id);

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
      footer={<ServicesFooter flow={flow} />}
    >
      {isPitch ? (
        <SectionHeader title={t('booking.pitch.durationTitle')} />
      ) : (
        <AppText variant="bodySmall" color="muted">
          {t('booking.barber.servicesHint')}
        </AppText>
      )}
      <ListGroup>
        {business.services.map((service) => (
          <ChoiceRow
            key={service.id}
            role={isPitch ? 'radio' : 'checkbox'}
            title={service.name}
            subtitle={joinDetails(
              formatServiceDuration(service),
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
