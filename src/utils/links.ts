import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';
import { showToast } from '@/components/toast-store';
import { i18n } from '@/i18n';
import { formatPhone } from './phone';

interface Coordinates {
  lat: number;
  lng: number;
}

export function callPhone(phone: string): void {
  // A tablet has no dialer, so the number is shown instead.
  Linking.openURL(`tel:${phone}`).catch(() =>
    showToast(formatPhone(phone), 'info'),
  );
}

export function openDirections({ lat, lng }: Coordinates): void {
  void Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`,
  );
}

/** A link to a map pin that opens on any device. */
export function getMapUrl({ lat, lng }: Coordinates): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lng}`;
}

export function openMapPin({ lat, lng }: Coordinates): void {
  void Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?q=${lat},${lng}`
      : getMapUrl({ lat, lng }),
  );
}

/** Opens the system's share sheet. */
export function shareText(message: string): void {
  Share.share({ message }).catch(() =>
    showToast(i18n.t('common.shareFailed'), 'error'),
  );
}
