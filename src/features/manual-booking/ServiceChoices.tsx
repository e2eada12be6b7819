import type { ReactNode } from 'react';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ListGroup } from '@/components/ListGroup';
import { usePanel } from '@/features/panel/panel-context';
import type { BookedService } from '@/services/api/generated';
import { joinDetails } from '@/utils/join-details';
import { formatPrice } from '@/utils/money';
import { formatServiceDuration } from '@/utils/service-duration';
import { toggleItem } from '@/utils/toggle-item';

interface ServiceChoicesProps {
  services: BookedService[];
  selectedIds: string[];
  onChange(serviceIds: string[]): void;
}

/** Any number of a barbershop's services, or one of a pitch's. */
export function ServiceChoices({
  services,
  selectedIds,
  onChange,
}: ServiceChoicesProps): ReactNode {
  const isSingleChoice = usePanel().businessType === 'pitch';
  return (
    <ListGroup>
      {services.map(({ id, name, durationMin, priceKurus }) => (
        <ChoiceRow
          key={id}
          role={isSingleChoice ? 'radio' : 'checkbox'}
          title={name}
          subtitle={joinDetails(
            formatServiceDuration({ name, durationMin }),
            formatPrice(priceKurus),
          )}
          isChecked={selectedIds.includes(id)}
          onPress={() =>
            onChange(isSingleChoice ? [id] : toggleItem(selectedIds, id))
          }
        />
      ))}
    </ListGroup>
  );
}
