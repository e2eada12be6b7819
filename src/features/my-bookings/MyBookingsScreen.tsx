import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function MyBookingsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="MyBookingsScreen" />
    </Screen>
  );
}
