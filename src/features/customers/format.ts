import { i18n } from '@/i18n';
import type { Customer } from '@/services/api/generated';
import { formatPhone } from '@/utils/phone';

/** Walk-ins and deleted accounts have no name. */
export function formatCustomerName({ name }: Customer): string {
  return name || i18n.t('customers.unnamed');
}

export function formatCustomerPhone({ phone }: Customer): string {
  return phone ? formatPhone(phone) : i18n.t('customers.noPhone');
}
