import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { useConfirmationStore } from './confirmation-store';
import { Dialog } from './Dialog';

/** Shows the dialog that `requestConfirmation` asks for. */
export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const pending = useConfirmationStore((state) => state.pending);
  if (!pending) return null;
  return (
    <Dialog
      title={pending.title}
      message={pending.message}
      onClose={() => pending.resolve(false)}
      actions={
        <>
          <Button
            label={pending.confirmLabel}
            variant={pending.isDestructive ? 'destructive' : 'primary'}
            onPress={() => pending.resolve(true)}
          />
          <Button
            label={pending.cancelLabel ?? t('common.cancel')}
            variant="neutral"
            onPress={() => pending.resolve(false)}
          />
        </>
      }
    />
  );
}
