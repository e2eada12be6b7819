import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ResourceAvatar } from '@/components/ResourceAvatar';
import type { SlotSelection } from '@/features/alerts/use-slot-alerts';
import { i18n } from '@/i18n';
import type {
  Availability,
  BookableResource,
  BusinessType,
} from '@/services/api/generated';
import { formatRelativeDateTime } from '@/utils/dates';
import { useAvailabilityQuery } from './use-availability-query';

interface ResourceRowProps {
  resource: BookableResource;
  businessType: BusinessType;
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
    time: formatRelativeDateTime(slot.start),
  });
}

/** A resource with its first free slot. The same query then opens its grid without a wait. */
export function ResourceRow({
  resource,
  businessType,
  selection,
  isChecked,
  onPress,
}: ResourceRowProps): ReactNode {
  const { t } = useTranslation();
  const { data, isLoading } = useAvailabilityQuery({
    ...selection,
    resourceId: resource.id,
  });
  return (
    <ChoiceRow
      role="radio"
      title={resource.name}
      subtitle={
        isLoading ? t('common.loading') : data && formatFirstFreeSlot(data)
      }
      leading={
        <ResourceAvatar
          resource={resource}
          businessType={businessType}
          size={44}
        />
      }
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}
