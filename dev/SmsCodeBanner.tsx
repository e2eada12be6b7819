import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { apiAxios } from '@/services/api/client';
import { lightPalette } from '@/theme/palette';
import { getDevApiUrl } from './api-url';

/** Stands in for the SMS: shows the code that the dev server would have sent. */
export function SmsCodeBanner(): ReactNode {
  const [code, setCode] = useState<string>();

  useEffect(() => {
    const interceptorId = apiAxios.interceptors.response.use((response) => {
      if (response.config.url?.endsWith('/auth/code')) {
        const phone = encodeURIComponent(response.data.phone);
        void fetch(`${getDevApiUrl()}/dev/sms?phone=${phone}`)
          .then((reply) => reply.json())
          .then((body) => setCode(body.code));
      }
      if (response.config.url?.endsWith('/auth/verify')) setCode(undefined);
      return response;
    });
    return () => apiAxios.interceptors.response.eject(interceptorId);
  }, []);

  if (!code) return null;
  return (
    <View style={styles.banner}>
      <Text style={styles.text}>SMS: {code}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 12,
    right: 12,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 12,
    backgroundColor: lightPalette.text,
    pointerEvents: 'none',
  },
  text: { color: lightPalette.surface, fontSize: 14, fontWeight: 'bold' },
});
