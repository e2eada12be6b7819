import type { Member } from '@/services/api/generated';
import { formatPhone } from '@/utils/phone';

/** The label that the owner typed, or else the phone number. */
export function formatMemberName({ name, phone }: Member): string {
  return name || formatPhone(phone);
}
