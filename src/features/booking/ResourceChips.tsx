import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import type { BookingFlow } from './use-booking-flow';

/** Changes the resource in a flow that opens at the slot grid. */
export function ResourceChips({ flow }: { flow: BookingFlow }): ReactNode {
  const { t } = useTranslation();
  const { draft, qualifiedResources, updateDraft } = flow;
  const options = [
    { id: null, name: t('booking.anyResource') },
    ...qualifiedResources,
  ];
  return (
    <ChipRow>
      {options.map(({ id, name }) => (
        <Chip
          key={id ?? 'any'}
          label={name}
          isSelected={draft.resourceId === id}
          onPress={() => updateDraft({ resourceId: id })}
        />
      ))}
    </ChipRow>
  );
}
