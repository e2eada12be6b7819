import { requestConfirmation } from '@/components/confirmation-store';
import { i18n } from '@/i18n';

export function confirmDeletion(message: string): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('catalog.deleteTitle'),
    message,
    confirmLabel: i18n.t('common.delete'),
    isDestructive: true,
  });
}
