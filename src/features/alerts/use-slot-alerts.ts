import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/toast-store';
import { openPushPromptOnce } from '@/features/push/push-prompt-store';
import { getErrorCode } from '@/services/api/errors';
import type { SlotAlertList } from '@/services/api/generated';
import {
  createAlertMutation,
  listAlertsOptions,
  listAlertsQueryKey,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { formatTime } from '@/utils/dates';
import { useAlertDeletion } from './use-alert-deletion';

export interface SlotSelection {
  businessId: string;
  serviceIds: string[];
  /** Null for any resource. */
  resourceId: string | null;
  durationMin: number;
}

interface SlotAlerts {
  /** The starts at which the user has an alert that covers the selection. */
  alertStarts: string[];
  isSaving: boolean;
  toggleAlert(start: string): void;
}

/** `onSlotFree` is called when a slot was freed before its alert could be set. */
export function useSlotAlerts(
  { businessId, serviceIds, resourceId, durationMin }: SlotSelection,
  onSlotFree?: (start: string) => void,
): SlotAlerts {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { data: alertList } = useQuery(listAlertsOptions());
  const { mutate: deleteAlert, isPending: isDeleting } = useAlertDeletion();
  const { mutate: createAlert, isPending: isCreating } = useMutation({
    ...createAlertMutation(),
    meta: { handledErrorCodes: ['slot_free'] },
    onSuccess(alert) {
      queryClient.setQueryData<SlotAlertList>(
        listAlertsQueryKey(),
        (list) => list && { ...list, items: [...list.items, alert] },
      );
      showToast(t('booking.alerts.set', { time: formatTime(alert.start) }));
      openPushPromptOnce();
    },
    onError(error, { body }) {
      if (getErrorCode(error) !== 'slot_free') return;
      showToast(t('errors.slot_free'));
      onSlotFree?.(body.start);
    },
  });
  const isSaving = isCreating || isDeleting;

  const alerts = useMemo(
    () =>
      (alertList?.items ?? []).filter(
        (alert) =>
          alert.businessId === businessId &&
          alert.durationMin === durationMin &&
          (alert.resourceId === null || alert.resourceId === resourceId),
      ),
    [alertList, businessId, durationMin, resourceId],
  );

  const toggleAlert = useCallback(
    (start: string) => {
      if (isSaving) return;
      const alert = alerts.find((candidate) => candidate.start === start);
      if (alert) deleteAlert({ path: { alertId: alert.id } });
      else createAlert({ body: { businessId, serviceIds, resourceId, start } });
    },
    [
      alerts,
      isSaving,
      createAlert,
      deleteAlert,
      businessId,
      serviceIds,
      resourceId,
    ],
  );

  return {
    alertStarts: alerts.map(({ start }) => start),
    isSaving,
    toggleAlert,
  };
}
