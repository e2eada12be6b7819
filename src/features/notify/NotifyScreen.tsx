import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function NotifyScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="NotifyScreen" />
    </Screen>
  );
}
