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
