import * as Linking from 'expo-linking';
import { i18n } from '@/i18n';
import type { Business } from '@/services/api/generated';
import { shareText } from '@/utils/links';

/** Opens the share sheet with a link that opens the business in the app. */
export function shareBusiness({ id, name, district }: Business): void {
  const link = Linking.createURL(`business/${id}`);
  shareText(i18n.t('business.shareMessage', { name, district, link }));
}
