import { i18n } from '@/i18n';
import { formatPhone } from '@/utils/phone';

/** Walk-ins and deleted accounts have no name. Omit `phone` where it is shown beside the name. */
export function formatCustomerName(
  name: string,
  phone?: string | null,
): string {
  return name || (phone ? formatPhone(phone) : i18n.t('customers.unnamed'));
}

export function formatCustomerPhone(phone: string | null): string {
  return phone ? formatPhone(phone) : i18n.t('customers.noPhone');
}
