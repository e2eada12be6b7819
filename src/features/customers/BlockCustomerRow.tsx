import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ChoiceRow';
import { requestConfirmation } from '@/components/confirmation-store';
import { IconTile } from '@/components/IconTile';
import { showToast } from '@/components/toast-store';
import { usePanel } from '@/features/panel/panel-context';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Customer } from '@/services/api/generated';
import { updateCustomerMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatCustomerName } from './format';

export function BlockCustomerRow({
  customer,
}: {
  customer: Customer;
}): ReactNode {
  const { t } = useTranslation();
  const { businessId } = usePanel();
  const isOnline = useIsOnline();
  const updateCustomer = useMutation({
    ...updateCustomerMutation(),
    onSuccess: ({ isBlocked }) =>
      showToast(
        t(isBlocked ? 'customers.blockedToast' : 'customers.unblockedToast'),
      ),
  });

  const confirmBlock = (): Promise<boolean> =>
    requestConfirmation({
      title: t('customers.blockTitle'),
      message: t('customers.blockMessage', {
        name: formatCustomerName(customer.name, customer.phone),
      }),
      confirmLabel: t('customers.blockConfirm'),
      isDestructive: true,
    });

  const toggleBlock = async (): Promise<void> => {
    const isBlocked = !customer.isBlocked;
    if (isBlocked && !(await confirmBlock())) return;
    updateCustomer.mutate({
      path: { businessId, customerId: customer.id },
      body: { isBlocked },
    });
  };

  return (
    <ChoiceRow
      role="switch"
      title={t('customers.block')}
      subtitle={t('customers.blockHint')}
      leading={
        <IconTile icon={Ban} tone={customer.isBlocked ? 'red' : 'neutral'} />
      }
      isChecked={customer.isBlocked}
      disabled={!isOnline || updateCustomer.isPending}
      onPress={toggleBlock}
    />
  );
}
