import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Sheet } from '@/components/Sheet';
import { SERVICE_ICONS } from '@/features/catalog/service-icons';
import type { Catalog } from '@/services/api/generated';
import { listOfferedServices, type Selection } from './selection';
import { SelectorCard } from './SelectorCard';
import { ServiceChoices } from './ServiceChoices';

interface ServiceSelectorProps {
  catalog: Catalog;
  selection: Selection;
  onChange(serviceIds: string[]): void;
}

export function ServiceSelector({
  catalog,
  selection: { services, serviceIds, qualifiedResources },
  onChange,
}: ServiceSelectorProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const isPitch = catalog.businessType === 'pitch';
  const label = t(`manualBooking.${catalog.businessType}.services`);
  const minutes = services.reduce(
    (sum, { durationMin }) => sum + durationMin,
    0,
  );

  return (
    <>
      <SelectorCard
        icon={SERVICE_ICONS[catalog.businessType]}
        label={label}
        value={
          services.map(({ name }) => name).join(', ') || t('common.select')
        }
        detail={
          minutes > 0 && !isPitch
            ? t('common.duration', { minutes })
            : undefined
        }
        onPress={() => setIsOpen(true)}
      />
      {services.length === 0 && (
        <Callout tone="amber" message={t('manualBooking.noService')} />
      )}
      {qualifiedResources.length === 0 && (
        <Callout tone="amber" message={t('manualBooking.noResource')} />
      )}
      {isOpen && (
        <Sheet
          title={label}
          onClose={closeSheet}
          footer={
            !isPitch && <Button label={t('common.done')} onPress={closeSheet} />
          }
        >
          <ServiceChoices
            services={listOfferedServices(catalog)}
            selectedIds={serviceIds}
            onChange={(selectedIds) => {
              onChange(selectedIds);
              if (isPitch) closeSheet();
            }}
          />
        </Sheet>
      )}
    </>
  );
}
