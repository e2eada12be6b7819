import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { showToast } from '@/components/toast-store';
import { formatPhone } from './phone';

export function callPhone(phone: string): void {
  // A tablet has no dialer, so the number is shown instead.
  Linking.openURL(`tel:${phone}`).catch(() =>
    showToast(formatPhone(phone), 'info'),
  );
}

export function openDirections({
  lat,
  lng,
}: {
  lat: number;
  lng: number;
}): void {
  void Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`,
  );
}
