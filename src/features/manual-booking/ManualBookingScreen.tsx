import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function ManualBookingScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="ManualBookingScreen" />
    </Screen>
  );
}
