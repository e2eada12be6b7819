import { QueryClientProvider } from '@tanstack/react-query';
import { Stack, useSegments } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ConfirmationHost } from '@/components/ConfirmationHost';
import { OverlayHost } from '@/components/Overlay';
import { ToastHost } from '@/components/ToastHost';
import { PushHost } from '@/features/push/PushHost';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsOnline } from '@/hooks/use-is-online';
import { startConnectivityMonitor } from '@/services/api/connectivity';
import { queryClient } from '@/services/api/query-client';
import {
  useCurrentUser,
  useIsSignedIn,
} from '@/services/session/session-store';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { SessionEffects } from './SessionEffects';
import { usePendingLink } from './use-pending-link';

export function RootLayout(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const hasName = useCurrentUser().name !== '';
  const hasAccess = isSignedIn && hasName;
  const side = useSegments()[0] === '(panel)' ? 'panel' : 'customer';

  useEffect(() => startConnectivityMonitor(), []);
  usePendingLink(hasAccess);
  // Each mounted screen has its own banner, which is announced only once.
  useAnnouncement(isOnline ? undefined : t('common.states.offlineBanner'));

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppThemeProvider side={side}>
            <StatusBar style="auto" />
            {/* Sheets and dialogs open in this host, below the toast. */}
            <OverlayHost>
              <Stack screenOptions={{ headerShown: false }}>
                <Stack.Protected guard={hasAccess}>
                  <Stack.Screen
                    name="(customer)"
                    options={{ animation: 'fade' }}
                  />
                  <Stack.Screen
                    name="(panel)"
                    options={{ animation: 'fade' }}
                  />
                </Stack.Protected>
                <Stack.Protected guard={!isSignedIn}>
                  <Stack.Screen name="(auth)/sign-in" />
                  <Stack.Screen name="(auth)/verify" />
                </Stack.Protected>
                <Stack.Protected guard={isSignedIn && !hasName}>
                  <Stack.Screen name="(auth)/name" />
                </Stack.Protected>
              </Stack>
              {isSignedIn && <SessionEffects />}
              {hasAccess && <PushHost />}
              <ConfirmationHost />
            </OverlayHost>
            <ToastHost />
          </AppThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
