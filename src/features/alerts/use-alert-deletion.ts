import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/toast-store';
import type {
  DeleteAlertData,
  Options,
  SlotAlertList,
} from '@/services/api/generated';
import {
  deleteAlertMutation,
  listAlertsQueryKey,
} from '@/services/api/generated/@tanstack/react-query.gen';

export function useAlertDeletion(): UseMutationResult<
  void,
  unknown,
  Options<DeleteAlertData>
> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    ...deleteAlertMutation(),
    onSuccess(_reply, { path }) {
      queryClient.setQueryData<SlotAlertList>(
        listAlertsQueryKey(),
        (list) =>
          list && {
            ...list,
            items: list.items.filter(({ id }) => id !== path.alertId),
          },
      );
      showToast(t('booking.alerts.deleted'), 'info');
    },
  });
}
