import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function BookingScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="BookingScreen" />
    </Screen>
  );
}
