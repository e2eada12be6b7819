import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export function CustomerLayout(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
