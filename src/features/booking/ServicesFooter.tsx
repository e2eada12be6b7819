import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { i18n } from '@/i18n';
import { TotalFooter } from './TotalFooter';
import type { BookingFlow } from './use-booking-flow';

// The API answers `validation_failed` beyond either limit.
const MAX_SERVICE_COUNT = 10;
const MAX_DURATION_MIN = 720;

function getSelectionError({
  business,
  services,
  selection,
  qualifiedResources,
}: BookingFlow): string | undefined {
  if (
    services.length > MAX_SERVICE_COUNT ||
    selection.durationMin > MAX_DURATION_MIN
  )
    return i18n.t('booking.tooLong');
  if (qualifiedResources.length === 0)
    return i18n.t(`booking.${business.type}.noQualifiedResource`);
}

/** The total of the chosen services. Until one is chosen, it offers to continue with the first. */
export function ServicesFooter({ flow }: { flow: BookingFlow }): ReactNode {
  const { t } = useTranslation();
  const [firstService] = flow.business.services;
  if (firstService && flow.services.length === 0) {
    return (
      <Button
        variant="tonal"
        label={t('booking.continueWith', { name: firstService.name })}
        onPress={() => flow.goForward({ serviceIds: [firstService.id] })}
      />
    );
  }

  const errorMessage = getSelectionError(flow);
  return (
    <>
      {errorMessage ? <Callout tone="amber" message={errorMessage} /> : null}
      <TotalFooter flow={flow} canContinue={!errorMessage} />
    </>
  );
}
