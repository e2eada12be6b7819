import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function ReportsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="ReportsScreen" />
    </Screen>
  );
}
