import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function CustomersScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="CustomersScreen" />
    </Screen>
  );
}
