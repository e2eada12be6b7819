import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import type { CustomerSuggestion } from '@/services/api/generated';
import { formatPhone } from '@/utils/phone';

interface CustomerRowProps extends Pick<ListRowProps, 'trailing' | 'onPress'> {
  customer: CustomerSuggestion;
}

export function CustomerRow({
  customer: { name, phone, isBlocked },
  ...props
}: CustomerRowProps): ReactNode {
  const { t } = useTranslation();
  const phoneText = phone
    ? formatPhone(phone)
    : t('manualBooking.customer.noPhone');
  return (
    <ListRow
      leading={
        <Avatar name={name} size={40} tone={isBlocked ? 'red' : 'accent'} />
      }
      title={name || t('manualBooking.customer.unnamed')}
      subtitle={
        isBlocked
          ? `${phoneText} · ${t('manualBooking.customer.blocked')}`
          : phoneText
      }
      {...props}
    />
  );
}
