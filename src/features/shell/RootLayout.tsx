import { QueryClientProvider } from '@tanstack/react-query';
import { Stack, useSegments } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { ConfirmationHost } from '@/components/ConfirmationHost';
import { ToastHost } from '@/components/ToastHost';
import { queryClient } from '@/services/api/query-client';
import {
  useCurrentUser,
  useIsSignedIn,
} from '@/services/session/session-store';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { SessionEffects } from './SessionEffects';

export function RootLayout(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const hasName = useCurrentUser().name !== '';
  const side = useSegments()[0] === '(panel)' ? 'panel' : 'customer';

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppThemeProvider side={side}>
            <StatusBar style="auto" />
            {/* Sheets and dialogs open in this host, below the toast. */}
            <Portal.Host>
              <Stack screenOptions={{ headerShown: false }}>
                <Stack.Protected guard={isSignedIn && hasName}>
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
              <ConfirmationHost />
            </Portal.Host>
            <ToastHost />
          </AppThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
