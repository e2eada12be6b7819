import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceList } from './ResourceList';
import { StepLayout } from './StepLayout';
import { TotalFooter } from './TotalFooter';
import type { BookingFlow } from './use-booking-flow';

export function ResourceStep({ flow }: { flow: BookingFlow }): ReactNode {
  const { t } = useTranslation();
  return (
    <StepLayout
      flow={flow}
      title={t('booking.barber.resourceTitle')}
      footer={<TotalFooter flow={flow} canContinue />}
    >
      <ResourceList flow={flow} />
    </StepLayout>
  );
}
