import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function DiscoverScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="DiscoverScreen" />
    </Screen>
  );
}
