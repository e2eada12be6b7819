import { QueryClientProvider } from '@tanstack/react-query';
import { Stack, useSegments } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { ConfirmationHost } from '@/components/ConfirmationHost';
import { ToastHost } from '@/components/ToastHost';
import { PushHost } from '@/features/push/PushHost';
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
  const isSignedIn = useIsSignedIn();
  const hasName = useCurrentUser().name !== '';
  const hasAccess = isSignedIn && hasName;
  const side = useSegments()[0] === '(panel)' ? 'panel' : 'customer';

  useEffect(() => startConnectivityMonitor(), []);
  usePendingLink(hasAccess);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppThemeProvider side={side}>
            <StatusBar style="auto" />
            {/* Sheets and dialogs open in this host, below the toast. */}
            <Portal.Host>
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
            </Portal.Host>
            <ToastHost />
          </AppThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
