import Goal from 'lucide-react-native/icons/goal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { ChoiceRow } from '@/components/ChoiceRow';
import { IconTile } from '@/components/IconTile';
import type { SlotSelection } from '@/features/alerts/use-slot-alerts';
import { i18n } from '@/i18n';
import type { Availability, BookableResource } from '@/services/api/generated';
import { formatRelativeDate, formatTime, getLocalDate } from '@/utils/dates';
import { useAvailabilityQuery } from './use-availability-query';

interface ResourceRowProps {
  resource: BookableResource;
  selection: SlotSelection;
  isChecked: boolean;
  onPress(): void;
}

function formatFirstFreeSlot({ items }: Availability): string {
  const slot = items
    .flatMap(({ slots }) => slots)
    .find(({ status }) => status === 'free');
  if (!slot) return i18n.t('booking.noFreeSlot');
  return i18n.t('booking.firstFreeSlot', {
    date: formatRelativeDate(getLocalDate(slot.start), 'short'),
    time: formatTime(slot.start),
  });
}

/** A resource with its first free slot. The same query then opens its grid without a wait. */
export function ResourceRow({
  resource: { id, name, kind },
  selection,
  isChecked,
  onPress,
}: ResourceRowProps): ReactNode {
  const { t } = useTranslation();
  const { data, isLoading } = useAvailabilityQuery({
    ...selection,
    resourceId: id,
  });
  return (
    <ChoiceRow
      role="radio"
      title={name}
      subtitle={
        isLoading ? t('common.loading') : data && formatFirstFreeSlot(data)
      }
      leading={
        kind === 'pitch' ? (
          <IconTile icon={Goal} tone="green" size={44} />
        ) : (
          <Avatar name={name} />
        )
      }
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}
