import { create } from 'zustand';
import { i18n } from '@/i18n';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const useConfirmationStore = create<{
  pending:
    (ConfirmationRequest & { resolve(isConfirmed: boolean): void }) | null;
}>(() => ({ pending: null }));

/** Closes the open dialog, if any, as declined. */
export function dismissConfirmation(): void {
  useConfirmationStore.getState().pending?.resolve(false);
}

/** Shows an in-app dialog and resolves with the user's answer. */
export function requestConfirmation(
  request: ConfirmationRequest,
): Promise<boolean> {
  dismissConfirmation();
  return new Promise((resolvePromise) => {
    const resolve = (isConfirmed: boolean): void => {
      useConfirmationStore.setState({ pending: null });
      resolvePromise(isConfirmed);
    };
    useConfirmationStore.setState({ pending: { ...request, resolve } });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.keep'),
    isDestructive: true,
  });
}
