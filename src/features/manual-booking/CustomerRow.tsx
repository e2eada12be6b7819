import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import {
  formatCustomerName,
  formatCustomerPhone,
} from '@/features/customers/format';
import type { CustomerSuggestion } from '@/services/api/generated';
import { joinDetails } from '@/utils/join-details';

interface CustomerRowProps extends Pick<ListRowProps, 'trailing' | 'onPress'> {
  customer: CustomerSuggestion;
}

export function CustomerRow({
  customer: { name, phone, isBlocked },
  ...props
}: CustomerRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={
        <Avatar name={name} size={40} tone={isBlocked ? 'red' : 'accent'} />
      }
      title={formatCustomerName(name)}
      subtitle={joinDetails(
        formatCustomerPhone(phone),
        isBlocked && t('customers.blocked'),
      )}
      {...props}
    />
  );
}
