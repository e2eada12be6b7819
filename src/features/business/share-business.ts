import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import { showToast } from '@/components/toast-store';
import { i18n } from '@/i18n';
import type { Business } from '@/services/api/generated';

/** Opens the share sheet with a link that opens the business in the app. */
export function shareBusiness({ id, name, district }: Business): void {
  const link = Linking.createURL(`business/${id}`);
  Share.share({
    message: i18n.t('business.shareMessage', { name, district, link }),
  }).catch(() => showToast(i18n.t('business.shareFailed'), 'error'));
}
