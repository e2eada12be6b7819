import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAffectedBookings } from '@/features/hours/use-affected-bookings';
import { usePanel } from '@/features/panel/panel-context';
import { createSuccessOptions } from '@/features/panel/success-options';
import type { Resource, Service } from '@/services/api/generated';
import {
  createResourceMutation,
  deleteResourceMutation,
  updateResourceMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { confirmDeletion } from './confirm-deletion';
import { ResourceSheet, type ResourceValues } from './ResourceSheet';

interface PanelResourceSheetProps {
  /** Omitted for a new resource. */
  resource?: Resource;
  services: Service[];
  onClose(): void;
}

/** The ResourceSheet of an existing business, which saves to the server. */
export function PanelResourceSheet({
  resource,
  services,
  onClose,
}: PanelResourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { path, businessType } = usePanel();
  const saveOptions = createSuccessOptions('common.saved', onClose);
  const createResource = useMutation({
    ...createResourceMutation(),
    ...saveOptions,
  });
  const updateResource = useAffectedBookings({
    ...updateResourceMutation(),
    ...saveOptions,
  });
  const deleteResource = useAffectedBookings({
    ...deleteResourceMutation(),
    ...createSuccessOptions('catalog.deleted', onClose),
  });

  const saveResource = (body: ResourceValues): void => {
    if (resource)
      updateResource.mutate({
        path: { ...path, resourceId: resource.id },
        body,
      });
    else createResource.mutate({ path, body });
  };
  const confirmDelete = async ({ id, name }: Resource): Promise<void> => {
    if (await confirmDeletion(t('catalog.deleteMessage', { name })))
      deleteResource.mutate({ path: { ...path, resourceId: id } });
  };

  return (
    <ResourceSheet
      businessType={businessType}
      resource={resource}
      services={{
        options: services,
        selectedIds: resource?.serviceIds ?? services.map(({ id }) => id),
      }}
      onSave={saveResource}
      onDelete={resource && (() => confirmDelete(resource))}
      onClose={onClose}
      isSaving={createResource.isPending || updateResource.isPending}
      isDeleting={deleteResource.isPending}
    >
      {updateResource.affectedBookingsSheet}
      {deleteResource.affectedBookingsSheet}
    </ResourceSheet>
  );
}
