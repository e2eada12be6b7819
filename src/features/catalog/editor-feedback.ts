import { requestConfirmation } from '@/components/confirmation-store';
import { showToast } from '@/components/toast-store';
import { i18n } from '@/i18n';

/** Mutation options that report the success and close the editor. */
export function createSuccessOptions(
  messageKey: 'common.saved' | 'catalog.deleted',
  onClose: () => void,
): { onSuccess(): void } {
  return {
    onSuccess() {
      showToast(i18n.t(messageKey));
      onClose();
    },
  };
}

export function confirmDeletion(message: string): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('catalog.deleteTitle'),
    message,
    confirmLabel: i18n.t('common.delete'),
    isDestructive: true,
  });
}
