import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAffectedBookings } from '@/features/hours/use-affected-bookings';
import { usePanel } from '@/features/panel/panel-context';
import { createSuccessOptions } from '@/features/panel/success-options';
import type { Resource, Service } from '@/services/api/generated';
import {
  createServiceMutation,
  deleteServiceMutation,
  updateServiceMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { confirmDeletion } from './confirm-deletion';
import { PriceRuleList } from './PriceRuleList';
import type { ServiceDetails } from './service-form';
import { ServiceSheet } from './ServiceSheet';

interface PanelServiceSheetProps {
  /** Omitted for a new service. */
  service?: Service;
  resources: Resource[];
  onClose(): void;
}

/** The ServiceSheet of an existing business, which saves to the server. */
export function PanelServiceSheet({
  service,
  resources,
  onClose,
}: PanelServiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { path, businessType } = usePanel();
  const saveOptions = createSuccessOptions('common.saved', onClose);
  const createService = useMutation({
    ...createServiceMutation(),
    ...saveOptions,
  });
  const updateService = useMutation({
    ...updateServiceMutation(),
    ...saveOptions,
  });
  const deleteService = useAffectedBookings({
    ...deleteServiceMutation(),
    ...createSuccessOptions('catalog.deleted', onClose),
  });

  const saveService = (
    details: ServiceDetails,
    resourceIds: string[],
  ): void => {
    const body = { ...details, resourceIds };
    if (service)
      updateService.mutate({ path: { ...path, serviceId: service.id }, body });
    else createService.mutate({ path, body });
  };
  const confirmDelete = async ({ id, name }: Service): Promise<void> => {
    if (await confirmDeletion(t('catalog.deleteMessage', { name })))
      deleteService.mutate({ path: { ...path, serviceId: id } });
  };

  return (
    <ServiceSheet
      businessType={businessType}
      service={service}
      resources={{
        options: resources,
        selectedIds: service?.resourceIds ?? resources.map(({ id }) => id),
      }}
      onSave={saveService}
      onDelete={service && (() => confirmDelete(service))}
      onClose={onClose}
      isSaving={createService.isPending || updateService.isPending}
      isDeleting={deleteService.isPending}
    >
      {service && <PriceRuleList service={service} />}
      {deleteService.affectedBookingsSheet}
    </ServiceSheet>
  );
}
