import { i18n } from '@/i18n';
import type { Membership } from '@/services/api/generated';
import { joinDetails } from '@/utils/join-details';

/** The business type and the caller's role, such as "Barber · Owner". */
export function describeMembership({
  businessType,
  isOwner,
}: Membership): string {
  const role = i18n.t(isOwner ? 'panelMenu.owner' : 'panelMenu.member');
  return joinDetails(i18n.t(`common.businessType.${businessType}`), role);
}
